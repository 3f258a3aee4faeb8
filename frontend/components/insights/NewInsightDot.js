import { StyleSheet, View } from "react-native";
import { COACH_MODES } from "../../../shared/insights/modes.js";
import { unreadInsights } from "../../../shared/queries/insights.js";
import useCoachMode from "../../hooks/insights/useCoachMode.js";
import useLiveCards from "../../hooks/insights/useLiveCards.js";
import { colors, radius, space } from "../../theme/index.js";

/** On the footer's Coach tab, while the coach has said something that the athlete has not seen. */
export default function NewInsightDot() {
    const { mode } = useCoachMode();
    const unread = useLiveCards(unreadInsights).data;
    if (mode === COACH_MODES.off || unread.length === 0) return null;
    return <View role="img" aria-label="New insight" style={styles.dot} />;
}

const styles = StyleSheet.create({
    dot: {
        position: "absolute",
        top: space.xxs,
        right: space.sm,
        width: 9,
        height: 9,
        borderRadius: radius.pill,
        backgroundColor: colors.primary,
    },
});
