import { useNavigation } from "@react-navigation/native";
import Gauge from "lucide-react-native/icons/gauge";
import { StyleSheet, View } from "react-native";
import { ORDINARY_SCORE } from "../../../shared/health/readiness.js";
import { countOf } from "../../../shared/text/plurals.js";
import { formatNumber } from "../../../shared/units/format.js";
import { colors, sizes, space } from "../../theme/index.js";
import Ring from "../charts/Ring.js";
import AppText from "../common/AppText.js";
import Band from "../common/Band.js";
import EmptyState from "../common/EmptyState.js";
import ReadinessFactor from "./ReadinessFactor.js";
import { READINESS_LOOKS } from "./readinessLooks.js";

function whatIsMissing(morningsNeeded) {
    if (morningsNeeded === null) {
        return "A score needs the morning's HRV, or its resting heart rate and sleep. Sync a watch or add them yourself.";
    }
    const mornings = countOf(morningsNeeded, "more morning");
    return `Tercet is learning what is normal for you. Your score comes after ${mornings} of readings.`;
}

export default function ReadinessBand({ report: { readiness, cards } }) {
    const navigation = useNavigation();
    const { score, level, factors, morningsNeeded } = readiness;
    if (score === null) {
        const syncWatch = { label: "Sync a watch", onPress: () => navigation.navigate("WatchSync") };
        return (
            <Band title="Readiness" term="readiness">
                <EmptyState
                    compact
                    icon={Gauge}
                    title="Not enough data yet"
                    message={whatIsMissing(morningsNeeded)}
                    action={morningsNeeded === null && syncWatch}
                />
            </Band>
        );
    }

    const { label, advice, color } = READINESS_LOOKS[level];
    const { range } = cards.readiness;
    return (
        <Band title="Readiness" term="readiness">
            <View style={styles.verdict}>
                <Ring share={score / 100} color={color} size={116} label={`Readiness ${score} of 100`}>
                    <AppText variant="figureLarge">{score}</AppText>
                    <AppText variant="tiny" color="secondary">
                        of 100
                    </AppText>
                </Ring>
                <View style={styles.words}>
                    <AppText variant="title" color={color}>
                        {label}
                    </AppText>
                    <AppText>{advice}</AppText>
                    {range && (
                        <AppText variant="caption" color="secondary">
                            {`Your normal ${formatNumber(range.low)} – ${formatNumber(range.high)}`}
                        </AppText>
                    )}
                </View>
            </View>
            <AppText variant="overline" color="muted" style={styles.rule}>
                {`What moved it from ${ORDINARY_SCORE}`}
            </AppText>
            <View role="list" style={styles.factors}>
                {factors.map((factor) => (
                    <ReadinessFactor key={factor.name} factor={factor} />
                ))}
            </View>
        </Band>
    );
}

const styles = StyleSheet.create({
    verdict: { flexDirection: "row", alignItems: "center", gap: space.gutter },
    words: { flex: 1, gap: space.xs },
    rule: { paddingTop: space.md, borderTopWidth: sizes.hairline, borderColor: colors.grid },
    factors: { gap: space.sm },
});
