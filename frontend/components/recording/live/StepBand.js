import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { lengthText, stepTitle, targetText } from "../../../../shared/coaching/describe.js";
import { stepProgress } from "../../../../shared/recording/guidedSteps.js";
import { distanceParts, formatDuration, formatNumber } from "../../../../shared/units/format.js";
import useUnits from "../../../hooks/session/useUnits.js";
import { lapZoneColors, space, tint } from "../../../theme/index.js";
import { effortText, VERDICT_LOOKS } from "../../coaching/plans/effortLooks.js";
import ProfileChart from "../../coaching/workouts/ProfileChart.js";
import AppText from "../../common/AppText.js";
import Banner from "../../common/Banner.js";
import Stat from "../../common/Stat.js";

const ADVICE = { easier: "Pick it up", on: "On target", harder: "Ease off" };

// The band is drawn every second, and the chart changes only with the step.
const StepsChart = memo(ProfileChart);

function countdownOf({ step, doneSec, leftSec, leftM }, sport, units) {
    if (leftSec !== null) return { label: "Left", value: formatDuration(leftSec) };
    if (leftM === null) {
        return {
            label: `${lengthText(step, sport, units) ?? "Open"}, then press Next`,
            value: formatDuration(doneSec),
        };
    }
    const isInMetres = lengthText(step, sport, units).endsWith(" m");
    return {
        label: "Left",
        ...(isInMetres ? { value: formatNumber(leftM), unit: "m" } : distanceParts(leftM, units, sport)),
    };
}

/** The step of a guided recording that is under way at `now`. */
export default function StepBand({ recording, now }) {
    const units = useUnits();
    const { workout, sport } = recording.setup;
    const progress = stepProgress(recording, now);
    if (!progress)
        return (
            <Banner
                inset
                tone="success"
                title="Workout complete"
                message="Still recording. Finish when you are ready."
            />
        );

    const { step, next, position, effort, verdict } = progress;
    const ink = lapZoneColors[step.kind];
    const target = targetText(step, sport, units);
    const upcoming = next && [stepTitle(next), lengthText(next, sport, units), targetText(next, sport, units)];
    return (
        <View role="region" aria-label="Workout step" style={[styles.band, { backgroundColor: tint(ink, 0.12) }]}>
            <AppText role="heading" variant="figure" color={ink}>
                {stepTitle(step)}
            </AppText>
            <View style={styles.row}>
                <Stat size="hero" term="stepLeft" {...countdownOf(progress, sport, units)} />
                {target && (
                    <View style={styles.target}>
                        <Stat label="Target" term="stepTarget" size="small" align="right" value={target} />
                        {verdict && (
                            <AppText variant="figureSmall" align="right" color={VERDICT_LOOKS[verdict].color}>
                                {`${ADVICE[verdict]}\n${effortText(step, effort, sport, units)}`}
                            </AppText>
                        )}
                    </View>
                )}
            </View>
            <StepsChart workout={workout} height={28} position={position} />
            <AppText variant="label" color="secondary" numberOfLines={1}>
                {upcoming ? `Next: ${upcoming.filter(Boolean).join(" · ")}` : "Last step"}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    band: { paddingHorizontal: space.gutter, paddingVertical: space.md, gap: space.xs },
    row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: space.md },
    target: { flexGrow: 1, gap: space.xs },
});
