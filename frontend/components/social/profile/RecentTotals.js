import { StyleSheet, View } from "react-native";
import { sumOf } from "../../../../shared/analysis/numbers.js";
import { addDays, instantAt } from "../../../../shared/time/days.js";
import { distanceParts, formatNumber } from "../../../../shared/units/format.js";
import useQuery from "../../../hooks/data/useQuery.js";
import useAthlete from "../../../hooks/session/useAthlete.js";
import useToday from "../../../hooks/session/useToday.js";
import useUnits from "../../../hooks/session/useUnits.js";
import { colors, radius, space, tint } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import Stat from "../../common/Stat.js";

const DAYS = 28;
const MOST_ACTIVITIES = 200;

/** Totals of the last four weeks, from the activities that `queryFrom({ sinceAt, limit })` lets the viewer see. */
export default function RecentTotals({ queryFrom }) {
    const units = useUnits();
    const sinceAt = instantAt(addDays(useToday(), 1 - DAYS), 0, useAthlete().timeZone);
    const { data, status } = useQuery(queryFrom({ sinceAt, limit: MOST_ACTIVITIES }));
    const activities = data.filter(({ duplicateOf }) => !duplicateOf);
    const distance = distanceParts(sumOf(activities, "distanceM") ?? 0, units, null, 0);
    const hours = formatNumber((sumOf(activities, "movingSec") ?? 0) / 3600, 1);
    const tiles = [
        { label: "Activities", term: "activityCount", color: colors.blue, value: formatNumber(activities.length) },
        { label: "Distance", term: "distance", color: colors.pink, ...distance },
        { label: "Time", term: "movingTime", color: colors.amber, value: hours, unit: "h" },
    ];

    return (
        <View role="region" aria-label="Last 4 weeks" style={styles.totals}>
            <AppText variant="overline" color="secondary">
                Last 4 weeks
            </AppText>
            <View style={styles.tiles}>
                {tiles.map((tile) => (
                    <Stat
                        key={tile.label}
                        {...tile}
                        value={status === "ready" ? tile.value : null}
                        align="center"
                        style={[styles.tile, { backgroundColor: tint(tile.color, 0.16) }]}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    totals: { gap: space.sm },
    tiles: { flexDirection: "row", gap: space.sm },
    tile: { flex: 1, paddingVertical: space.md, borderRadius: radius.md },
});
