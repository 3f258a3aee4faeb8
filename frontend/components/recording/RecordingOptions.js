import { useNavigation } from "@react-navigation/native";
import Bluetooth from "lucide-react-native/icons/bluetooth";
import CirclePause from "lucide-react-native/icons/circle-pause";
import Megaphone from "lucide-react-native/icons/megaphone";
import Sun from "lucide-react-native/icons/sun";
import Volume2 from "lucide-react-native/icons/volume-2";
import { StyleSheet } from "react-native";

import { SPORTS } from "../../../shared/sports.js";
import { formatDuration } from "../../../shared/units/format.js";
import useSensorReadings from "../../hooks/recording/useSensorReadings.js";
import { space } from "../../theme/index.js";
import LinkRow from "../common/LinkRow.js";
import SegmentedControl from "../common/SegmentedControl.js";
import SwitchRow from "../common/SwitchRow.js";
import FieldFrame from "../forms/FieldFrame.js";
import { sensorStatus } from "./sensors/sensorLooks.js";

const REST_OPTIONS = [0, 60, 90, 120, 180].map((value) => ({ value, label: value ? formatDuration(value) : "Off" }));

/** The rows that can be changed both before and during a recording. */
export default function RecordingOptions({ sport, indoor, hasWorkout, options, onChange }) {
    const switchOf = (name) => ({ value: options[name], onChange: (value) => onChange({ [name]: value }) });
    const hasSplits = !indoor && (SPORTS[sport].tempo !== null || sport === "triathlon");
    return (
        <>
            {sport === "strength" && (
                <FieldFrame label="Rest after each set" style={styles.rest}>
                    <SegmentedControl label="Rest after each set" options={REST_OPTIONS} {...switchOf("restSec")} />
                </FieldFrame>
            )}
            {!indoor && (
                <SwitchRow
                    icon={CirclePause}
                    title="Auto-pause"
                    subtitle="Stops the timer while you stand still"
                    {...switchOf("autoPause")}
                />
            )}
            <SensorsRow />
            {hasWorkout && <SwitchRow icon={Megaphone} title="Speak workout steps" {...switchOf("speakSteps")} />}
            {hasSplits && <SwitchRow icon={Volume2} title="Speak splits" {...switchOf("speakSplits")} />}
            <SwitchRow icon={Sun} title="Keep screen awake" {...switchOf("keepAwake")} />
        </>
    );
}

function SensorsRow() {
    const navigation = useNavigation();
    const paired = Object.values(useSensorReadings()).filter(({ device }) => device);
    const summary = paired.map((sensor) => `${sensor.device.name}: ${sensorStatus(sensor)}`).join("\n");
    return (
        <LinkRow
            icon={Bluetooth}
            title="Sensors"
            subtitle={summary || "Pair a heart-rate strap or power meter"}
            onPress={() => navigation.navigate("Sensors")}
        />
    );
}

const styles = StyleSheet.create({
    rest: { paddingHorizontal: space.gutter, paddingVertical: space.md },
});
