import CloudOff from "lucide-react-native/icons/cloud-off";
import EyeOff from "lucide-react-native/icons/eye-off";
import Hourglass from "lucide-react-native/icons/hourglass";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";

import { mapColors } from "../../theme/mapLook.js";
import EmptyState from "../common/EmptyState.js";
import Spinner from "../common/Spinner.js";

const NOTICES = {
    hidden: { icon: EyeOff, title: "Map hidden", message: "The athlete keeps this map private." },
    notReady: { icon: Hourglass, title: "Map not ready", message: "It will appear here by itself." },
    offline: { icon: CloudOff, title: "Map not on this phone", message: "It loads when you are back online." },
    none: { icon: MapPinOff, title: "No map", message: "No positions were recorded." },
    error: { icon: TriangleAlert, title: "Map did not load", message: "Tercet keeps trying." },
};

/** Stands where a track would, for any other `status` of useActivityTrack. `brief` suits a card. */
export default function TrackNotice({ status, brief = false, style }) {
    const { message, ...notice } = NOTICES[status] ?? NOTICES.error;
    return (
        <View style={[styles.ground, style]}>
            {status === "loading" ? (
                !brief && <Spinner label="Loading the map" />
            ) : (
                <EmptyState compact color="secondary" message={brief ? null : message} {...notice} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    ground: { flexGrow: 1, alignSelf: "stretch", justifyContent: "center", backgroundColor: mapColors.ground },
});
