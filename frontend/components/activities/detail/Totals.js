import { StyleSheet } from "react-native";

import useUnits from "../../../hooks/session/useUnits.js";
import { colors, sizes, space } from "../../../theme/index.js";
import StatGrid from "../../common/StatGrid.js";
import { statsOf } from "../activityStats.js";

const LARGE_STATS = 4;

/** The totals of an activity or a leg: the first few large, the rest small. */
export default function Totals({ figures }) {
    const stats = statsOf(figures, useUnits());
    return (
        <>
            <StatGrid stats={stats.slice(0, LARGE_STATS)} />
            {stats.length > LARGE_STATS && (
                <StatGrid stats={stats.slice(LARGE_STATS)} columns={3} style={styles.rest} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    rest: { marginTop: space.xs, paddingTop: space.lg, borderTopWidth: sizes.hairline, borderColor: colors.divider },
});
