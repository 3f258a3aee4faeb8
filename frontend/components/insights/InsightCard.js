import X from "lucide-react-native/icons/x";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import rateInsight from "../../../backend/insights/rateInsight.js";
import { figureParts } from "../../../shared/insights/figures.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useToday from "../../hooks/session/useToday.js";
import useAction from "../../hooks/useAction.js";
import { colorOf, sizes, space } from "../../theme/index.js";
import { formatInstant } from "../../utils/formatDates.js";
import { notifyDone } from "../../utils/notify.js";
import AppText from "../common/AppText.js";
import Band from "../common/Band.js";
import IconButton from "../common/IconButton.js";
import IconDisc from "../common/IconDisc.js";
import StatGrid from "../common/StatGrid.js";
import Tag from "../common/Tag.js";
import CardActions from "./CardActions.js";
import EvidenceChart from "./EvidenceChart.js";
import { KIND_LOOKS } from "./insightLooks.js";

function InsightCard({ card }) {
    const { timeZone, units } = useAthlete();
    const shownAt = formatInstant(card.showFrom, timeZone, useToday());
    const { label, icon, color } = KIND_LOOKS[card.kind];
    const stats = card.figures.map((shown) => ({ label: shown.label, term: shown.term, ...figureParts(shown, units) }));

    const rate = useAction((status) => rateInsight(card, status));
    const dismiss = useAction(async () => {
        await rateInsight(card, "dismissed");
        const undo = () => rate.run(card.status === "helpful" ? "helpful" : "read");
        notifyDone("You will see fewer like this.", { action: { label: "Undo", onPress: undo } });
    });

    return (
        <Band role="article" aria-label={card.title}>
            <View style={styles.head}>
                <IconDisc icon={icon} color={color} />
                <View style={styles.origin}>
                    <AppText variant="label" color={color}>
                        {label}
                    </AppText>
                    <AppText variant="caption" color="secondary">
                        {card.isAiWorded ? `${shownAt} · Worded by AI` : shownAt}
                    </AppText>
                </View>
                {card.status === "new" && <Tag label="New" color="accent" />}
                <IconButton
                    icon={X}
                    label="Dismiss"
                    color="muted"
                    size={sizes.icon}
                    style={styles.dismiss}
                    onPress={dismiss.run}
                />
            </View>
            <View style={styles.words}>
                <AppText role="heading" variant="title">
                    {card.title}
                </AppText>
                <AppText color="secondary">{card.body}</AppText>
            </View>
            <StatGrid stats={stats} columns={Math.max(2, stats.length)} />
            {card.chart && <EvidenceChart chart={card.chart} color={color} />}
            <View style={[styles.words, styles.next, { borderColor: colorOf(color) }]}>
                <AppText variant="overline" color={color}>
                    What to do
                </AppText>
                <AppText>{card.next}</AppText>
            </View>
            <CardActions card={card} onRate={rate.run} />
        </Band>
    );
}

export default memo(InsightCard);

const styles = StyleSheet.create({
    head: { flexDirection: "row", alignItems: "center", gap: space.md },
    origin: { flex: 1 },
    dismiss: { marginHorizontal: -space.md },
    words: { gap: space.xs },
    next: { borderLeftWidth: 3, paddingLeft: space.md },
});
