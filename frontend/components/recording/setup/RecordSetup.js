import { useNavigation } from "@react-navigation/native";
import PenLine from "lucide-react-native/icons/pen-line";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { detailsKind } from "../../../../shared/recording/details.js";
import { isAccurate } from "../../../../shared/recording/gpsFilter.js";
import { SPORTS } from "../../../../shared/sports.js";
import useLocationAccess from "../../../hooks/recording/useLocationAccess.js";
import useRecordChoices from "../../../hooks/recording/useRecordChoices.js";
import useWarmUpFix from "../../../hooks/recording/useWarmUpFix.js";
import useAction from "../../../hooks/useAction.js";
import { keepSensorsConnected } from "../../../logic/recording/sensorLinks.js";
import startRecording from "../../../logic/recording/startRecording.js";
import { space } from "../../../theme/index.js";
import placeOptions from "../../activities/placeOptions.js";
import Band from "../../common/Band.js";
import LinkRow from "../../common/LinkRow.js";
import Screen from "../../common/Screen.js";
import SegmentedControl from "../../common/SegmentedControl.js";
import RoutePicker from "../../routes/RoutePicker.js";
import PoolPicker from "../details/PoolPicker.js";
import RecordingOptions from "../RecordingOptions.js";
import SignalTag from "../SignalTag.js";
import CourseRow from "./CourseRow.js";
import SportGrid from "./SportGrid.js";
import StartDock from "./StartDock.js";
import WorkoutPicker from "./WorkoutPicker.js";

export default function RecordSetup({ routeId, planId, templateId }) {
    const navigation = useNavigation();
    const [choices, choose] = useRecordChoices({ routeId, planId, templateId });
    const { sport, indoor, workout } = choices;
    const kind = detailsKind(sport, indoor);
    const location = useLocationAccess();
    const locating = !indoor && ["foreground", "background"].includes(location.access);
    const fix = useWarmUpFix(locating);
    const start = useAction(() => startRecording(choices));
    useEffect(() => keepSensorsConnected(), []);

    return (
        <Screen
            title="Record"
            back="close"
            footer={
                <>
                    {locating && (
                        <View style={styles.signal}>
                            <SignalTag signal={fix && isAccurate(fix) ? "good" : "searching"} />
                        </View>
                    )}
                    <StartDock
                        sport={sport}
                        indoor={indoor}
                        workout={workout}
                        location={location}
                        onStart={start.run}
                    />
                </>
            }
        >
            <View style={styles.sport}>
                <SportGrid value={sport} onChange={(next) => choose({ sport: next })} />
                {SPORTS[sport].places.length > 1 && (
                    <SegmentedControl
                        label="Place"
                        options={placeOptions(sport)}
                        value={indoor}
                        onChange={(next) => choose({ indoor: next })}
                    />
                )}
                {kind === "pool" && <PoolPicker value={choices.pool} onChange={(pool) => choose({ pool })} />}
            </View>
            <Band flush>
                <WorkoutPicker value={workout} onChange={(next) => choose({ workout: next })} />
                {kind === "stations" && !workout && (
                    <CourseRow stations={choices.stations} onChange={(stations) => choose({ stations })} />
                )}
                {!indoor && <RoutePicker value={choices.route} onChange={(route) => choose({ route })} />}
                <RecordingOptions
                    sport={sport}
                    indoor={indoor}
                    hasWorkout={Boolean(workout)}
                    options={choices}
                    onChange={choose}
                />
            </Band>
            <Band flush>
                <LinkRow
                    icon={PenLine}
                    title="Add a past activity"
                    subtitle="Type in a session that you did not record"
                    onPress={() => navigation.replace("ManualEntry", { sport })}
                />
            </Band>
        </Screen>
    );
}

const styles = StyleSheet.create({
    sport: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.lg, gap: space.md },
    signal: { alignSelf: "center" },
});
