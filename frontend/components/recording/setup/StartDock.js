import { useNavigation } from "@react-navigation/native";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Play from "lucide-react-native/icons/play";

import { getServices } from "../../../state/services.js";
import Banner from "../../common/Banner.js";
import Button from "../../common/Button.js";
import FieldRow from "../../forms/FieldRow.js";
import BigButton from "../BigButton.js";

const OBSTACLES = {
    denied: {
        title: "Tercet may not use your location",
        message:
            "Without it there is no track or distance. Allow it in the phone's settings, or enter the activity manually.",
    },
    approximate: {
        title: "Precise location is off",
        message:
            "A rough position is too coarse for a track. Turn on precise location for Tercet, or enter the activity manually.",
    },
    off: {
        title: "Location is switched off",
        message: "Turn it on in the phone's settings, or enter the activity manually.",
    },
};

/** The Start button, or whatever stands in its way. `location` is from useLocationAccess. */
export default function StartDock({ sport, indoor, workout, location, onStart }) {
    const navigation = useNavigation();
    const access = indoor ? "unneeded" : location.access;
    const enterManually = () => navigation.replace("ManualEntry", { sport });

    if (access === "unasked") {
        return (
            <>
                <Banner icon={MapPin} message="Tercet needs your location to draw your track and measure distance." />
                <FieldRow>
                    <Button label="Enter manually" variant="secondary" onPress={enterManually} />
                    <Button label="Allow location" onPress={location.askForForeground} />
                </FieldRow>
            </>
        );
    }
    if (OBSTACLES[access]) {
        // Android's quick settings can turn location on without the app ever leaving the screen.
        const recheck = access === "off" ? { label: "Check", onPress: location.check } : null;
        return (
            <>
                <Banner tone="warning" icon={MapPinOff} action={recheck} {...OBSTACLES[access]} />
                <FieldRow>
                    <Button
                        label="Open settings"
                        variant="secondary"
                        onPress={() => getServices().phoneSettings.open()}
                    />
                    <Button label="Enter manually" onPress={enterManually} />
                </FieldRow>
            </>
        );
    }
    const askFor = {
        unasked: location.askForForeground,
        foreground: location.askForBackground,
        denied: () => getServices().phoneSettings.open(),
    };
    return (
        <>
            {access === "foreground" && (
                <Banner
                    tone="warning"
                    title="Locking the screen stops the recording"
                    message="Allow location all the time to record from your pocket."
                    action={{ label: "Allow", onPress: location.askForBackground }}
                />
            )}
            {indoor && workout && ["unasked", "foreground", "denied"].includes(location.access) && (
                <Banner
                    title="Locking the screen can silence the steps"
                    message="Location access keeps Tercet awake. Indoors no position is kept."
                    action={{ label: "Allow", onPress: askFor[location.access] }}
                />
            )}
            <BigButton
                label="Start"
                hint={workout?.name}
                icon={Play}
                haptic="success"
                disabled={access === null}
                onPress={onStart}
            />
        </>
    );
}
