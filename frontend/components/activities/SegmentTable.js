import { StyleSheet, View } from "react-native";

import legLabels from "../../../shared/activities/legLabels.js";
import { speedOf } from "../../../shared/analysis/numbers.js";
import { SPORTS } from "../../../shared/sports.js";
import { formatDistance, formatDuration, formatQuantity, formatTempo } from "../../../shared/units/format.js";
import useUnits from "../../hooks/session/useUnits.js";
import { sizes, space } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import DataTable from "../common/DataTable.js";
import SportIcon from "../common/SportIcon.js";

const COLUMNS = [
    { key: "name", label: "Segment" },
    { key: "time", label: "Time", flex: 0.9 },
    { key: "distance", label: "Distance", flex: 1.1 },
    { key: "tempo", label: "Pace", flex: 1.2 },
];
const TERMS = { time: "elapsedTime", distance: "distance", tempo: "pace" };
const EXPLAINED_COLUMNS = COLUMNS.map((column) => ({ ...column, term: TERMS[column.key] }));

function TwoLines({ first, second }) {
    return (
        <View style={styles.lines}>
            <AppText variant="cell">{first}</AppText>
            {Boolean(second) && (
                <AppText variant="caption" color="secondary">
                    {second}
                </AppText>
            )}
        </View>
    );
}

/** A row for each segment of a multisport activity. With `onOpen(order)`, rows also show heart rate and power. */
export default function SegmentTable({ legs, onOpen }) {
    const units = useUnits();
    const labels = legLabels(legs);
    const sensor = (value, unit) => onOpen && value && formatQuantity(value, unit);

    const rows = legs.map(({ sport, durationSec, movingSec, distanceM, avgHr, avgPowerW }, order) => {
        const speedMps = SPORTS[sport].tempo && speedOf(distanceM, movingSec);
        return {
            name: (
                <View style={styles.name}>
                    <SportIcon sport={sport} size={sizes.iconSmall} />
                    <AppText variant="label" color={onOpen ? "accent" : "text"} style={styles.label}>
                        {labels[order]}
                    </AppText>
                </View>
            ),
            time: <TwoLines first={formatDuration(durationSec)} second={sensor(avgHr, "bpm")} />,
            distance: formatDistance(distanceM, units, sport),
            tempo: <TwoLines first={formatTempo(sport, speedMps, units)} second={sensor(avgPowerW, "W")} />,
            onPress: onOpen && (() => onOpen(order)),
        };
    });
    return <DataTable label="Segments" columns={onOpen ? EXPLAINED_COLUMNS : COLUMNS} rows={rows} />;
}

const styles = StyleSheet.create({
    name: { flexDirection: "row", alignItems: "center", gap: space.sm, maxWidth: "100%" },
    label: { flexShrink: 1 },
    lines: { alignItems: "flex-end" },
});
