import { StyleSheet, View } from "react-native";
import { LAP_ZONES } from "../../../../shared/analysis/laps.js";
import { lengthText, targetText } from "../../../../shared/coaching/describe.js";
import { withOwnTarget } from "../../../../shared/coaching/targets.js";
import useUnits from "../../../hooks/session/useUnits.js";
import { lapZoneColors, radius, sizes, space } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";

/** A step's kind, target and length. With the athlete's `limits`, a relative target also shows their own figures. */
export default function StepLine({ step, sport, limits }) {
    const units = useUnits();
    const targets = [step, limits ? withOwnTarget(step, limits) : step].map((each) => targetText(each, sport, units));
    const target = [...new Set(targets)].join(" · ");
    return (
        <View style={styles.line}>
            <View style={[styles.mark, { backgroundColor: lapZoneColors[step.kind] }]} />
            <View style={styles.words}>
                <AppText variant="subheading">{LAP_ZONES[step.kind]}</AppText>
                {Boolean(target) && (
                    <AppText variant="cell" color="secondary">
                        {target}
                    </AppText>
                )}
            </View>
            <AppText variant="figureSmall">{lengthText(step, sport, units) ?? "Lap button"}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    line: {
        minHeight: sizes.control,
        flexDirection: "row",
        alignItems: "center",
        gap: space.md,
        paddingVertical: space.xs,
    },
    mark: { width: 4, alignSelf: "stretch", borderRadius: radius.pill },
    words: { flex: 1 },
});
