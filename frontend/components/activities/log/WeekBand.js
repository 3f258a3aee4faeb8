import { StyleSheet, View } from "react-native";

import { SPORTS } from "../../../../shared/sports.js";
import { addDays, daysBetween, weekStart } from "../../../../shared/time/days.js";
import { formatDistance, formatDurationWords, formatNumber } from "../../../../shared/units/format.js";
import useToday from "../../../hooks/session/useToday.js";
import useUnits from "../../../hooks/session/useUnits.js";
import { radius, sizes, space, sportColors } from "../../../theme/index.js";
import { formatDayRange } from "../../../utils/formatDates.js";
import AppText from "../../common/AppText.js";
import Band from "../../common/Band.js";
import SportIcon from "../../common/SportIcon.js";
import TermLabel from "../../common/TermLabel.js";
import LogRow from "./LogRow.js";

const NEAR_WEEKS = { 0: "This week", 7: "Last week" };

function SportTotals({ sports }) {
    const units = useUnits();
    return (
        <View role="list" aria-label="Totals by sport" style={styles.totals}>
            <View aria-hidden style={styles.shares}>
                {sports.map(({ sport, movingSec }) => (
                    <View key={sport} style={{ flex: movingSec, backgroundColor: sportColors[sport] }} />
                ))}
            </View>
            {sports.map(({ sport, movingSec, distanceM }) => (
                <View key={sport} accessible role="listitem" style={styles.total}>
                    <SportIcon sport={sport} size={sizes.iconSmall} />
                    <AppText variant="label" color="secondary" numberOfLines={1} style={styles.sport}>
                        {SPORTS[sport].label}
                    </AppText>
                    {distanceM > 0 && <AppText variant="cell">{formatDistance(distanceM, units, sport, 1)}</AppText>}
                    <AppText variant="cell" align="right" style={styles.time}>
                        {formatDurationWords(movingSec)}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

/** One week of the log. Search results leave out the totals, which would cover only the matches. */
export default function WeekBand({ week: { start, activities, totals }, withTotals }) {
    const today = useToday();
    const title = NEAR_WEEKS[daysBetween(start, weekStart(today))] ?? formatDayRange(start, addDays(start, 6), today);
    return (
        <Band
            title={title}
            subtitle={withTotals && formatDurationWords(totals.movingSec)}
            action={
                withTotals &&
                totals.load !== null && <TermLabel label={`Load ${formatNumber(totals.load)}`} term="load" />
            }
            style={styles.band}
        >
            {withTotals && <SportTotals sports={totals.sports} />}
            <View>
                {activities.map((activity) => (
                    <LogRow key={activity.id} activity={activity} />
                ))}
            </View>
        </Band>
    );
}

const styles = StyleSheet.create({
    band: { paddingBottom: space.xs },
    totals: { gap: space.sm },
    shares: { flexDirection: "row", gap: space.xxs, height: 6, borderRadius: radius.pill, overflow: "hidden" },
    total: { flexDirection: "row", alignItems: "center", gap: space.sm },
    sport: { flex: 1 },
    time: { minWidth: 84 },
});
