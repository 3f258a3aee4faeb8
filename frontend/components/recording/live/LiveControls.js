import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Plus from "lucide-react-native/icons/plus";
import SkipForward from "lucide-react-native/icons/skip-forward";
import Square from "lucide-react-native/icons/square";
import TimerReset from "lucide-react-native/icons/timer-reset";
import { StyleSheet, View } from "react-native";

import { DETAIL_LIMITS } from "../../../../shared/recording/details.js";
import { logEvent } from "../../../logic/recording/recorder.js";
import { radius, space } from "../../../theme/index.js";
import Button from "../../common/Button.js";
import BigButton from "../BigButton.js";
import RestBar from "./RestBar.js";
import StageButtons from "./StageButtons.js";

function addLengths(pool) {
    const lengths = Math.min((pool.lengths || 0) + 2, DETAIL_LIMITS.lengths);
    logEvent("details", { details: { pool: { ...pool, lengths } } });
}

export default function LiveControls({ recording, figures: { status, stage }, hasLaps, isLed }) {
    const paused = status === "paused";
    const pool = recording.details?.pool;
    const press = (type) => ({
        haptic: "heavy",
        variant: "secondary",
        style: styles.control,
        onPress: () => logEvent(type),
    });
    return (
        <>
            {recording.restUntilAt !== null && <RestBar key={recording.restUntilAt} untilAt={recording.restUntilAt} />}
            {stage && <StageButtons recording={recording} stage={stage} paused={paused} />}
            {pool && <BigButton label="Add 2 lengths" icon={Plus} onPress={() => addLengths(pool)} />}
            <View style={styles.row}>
                {isLed && <Button {...press("lap")} label="Next" icon={SkipForward} disabled={paused} />}
                {hasLaps && !isLed && <Button {...press("lap")} label="Lap" icon={TimerReset} disabled={paused} />}
                {paused ? (
                    <Button {...press("resume")} label="Resume" icon={Play} variant="light" />
                ) : (
                    <Button
                        {...press("pause")}
                        label="Pause"
                        icon={Pause}
                        variant={stage || pool ? "secondary" : "primary"}
                    />
                )}
                <Button {...press("finish")} label="Finish" icon={Square} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: space.sm },
    control: { flex: 1, minHeight: 56, paddingHorizontal: space.sm, borderRadius: radius.pill },
});
