import { StyleSheet, View } from "react-native";

import useUnits from "../../../hooks/session/useUnits.js";
import { space } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import DataTable from "../../common/DataTable.js";
import StatGrid from "../../common/StatGrid.js";
import summaries from "./summaries.js";

/** An activity's sets, climbs, stations or pool lengths. `compact` is for a Feed card. */
export default function DetailsSummary({ details, compact = false }) {
    const units = useUnits();
    const kind = Object.keys(summaries).find((key) => details?.[key]);
    if (!kind) return null;

    const { stats, table, cardRows = 0 } = summaries[kind](details[kind], { units, compact });
    const rows = table?.rows.slice(0, compact ? cardRows : undefined) ?? [];
    return (
        <View style={styles.summary}>
            <StatGrid stats={stats} columns={3} />
            {rows.length > 0 && <DataTable {...table} rows={rows} />}
            {rows.length > 0 && rows.length < table.rows.length && (
                <AppText variant="caption" color="secondary">{`and ${table.rows.length - rows.length} more`}</AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { gap: space.md },
});
