import { useState } from "react";
import { StyleSheet } from "react-native";
import { clubRankingByCount, clubRankingByDistance, clubRankingByTime } from "../../../../shared/queries/social.js";
import { BOARD_METRICS } from "../../../../shared/social/boardTotals.js";
import { standingPath } from "../../../../shared/social/groups.js";
import { leaderboardPeriods } from "../../../../shared/social/periods.js";
import useToday from "../../../hooks/session/useToday.js";
import useUnits from "../../../hooks/session/useUnits.js";
import { space } from "../../../theme/index.js";
import { formatDayRange } from "../../../utils/formatDates.js";
import ChipRow from "../../common/ChipRow.js";
import Heading from "../../common/Heading.js";
import SegmentedControl from "../../common/SegmentedControl.js";
import { formatScore } from "./groupWords.js";
import metricOptions from "./metricOptions.js";
import Ranking from "./Ranking.js";

const RANKINGS = { distance: clubRankingByDistance, time: clubRankingByTime, count: clubRankingByCount };

export default function ClubLeaderboard({ club, membership }) {
    const units = useUnits();
    const today = useToday();
    const metrics = metricOptions(club.sport);
    // Kilometres of different sports do not compare, so a club of all sports opens on time.
    const [metric, setMetric] = useState(club.sport ? metrics[0].value : "time");
    const [periodIndex, setPeriodIndex] = useState(0);
    const periods = leaderboardPeriods(today);
    const period = periods[periodIndex];
    const isMember = membership && !membership.pending;
    const scoreField = BOARD_METRICS[metric].total;

    return (
        <>
            <Heading
                inset
                title="Leaderboard"
                term="leaderboard"
                subtitle={formatDayRange(period.fromDay, period.toDay, today)}
            />
            {isMember && (
                <>
                    <SegmentedControl
                        label="Ranked by"
                        options={metrics}
                        value={metric}
                        onChange={setMetric}
                        style={styles.metrics}
                    />
                    <ChipRow
                        inset
                        label="Period"
                        options={periods.map(({ label }, value) => ({ value, label }))}
                        value={periodIndex}
                        onChange={setPeriodIndex}
                    />
                </>
            )}
            <Ranking
                membership={membership}
                query={RANKINGS[metric]({ clubId: club.id, period: period.id })}
                scoreField={scoreField}
                ownPath={membership && standingPath(club.id, period.id, membership.userId)}
                format={(score) => formatScore(score, { metric, sport: club.sport }, units)}
            />
        </>
    );
}

const styles = StyleSheet.create({
    metrics: { marginHorizontal: space.gutter, marginBottom: space.sm },
});
