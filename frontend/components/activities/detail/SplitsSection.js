import { StyleSheet, View } from "react-native";

import { speedOf } from "../../../../shared/analysis/numbers.js";
import { distanceUnit, elevationUnit, inUnit, paceUnit, roundTo } from "../../../../shared/units/conversions.js";
import { formatDuration, formatNumber, formatSigned, tempoParts } from "../../../../shared/units/format.js";
import useUnits from "../../../hooks/session/useUnits.js";
import { radius, sportColors, tint } from "../../../theme/index.js";
import Band from "../../common/Band.js";
import FoldedTable from "./FoldedTable.js";

const SHORTEST_BAR = 0.4;

export default function SplitsSection({ sport, splits }) {
    const units = useUnits();
    const { lengthM, rows } = splits[units];
    const unit = distanceUnit(units, sport);
    const tempo = tempoParts(sport, null, units);
    const speeds = rows.map((row) => speedOf(row.distanceM, row.movingSec));
    const [slowest, fastest] = [Math.min(...speeds), Math.max(...speeds)];
    // Splits that hardly differ must not look far apart.
    const spread = Math.max(fastest - slowest, fastest / 5) || 1;

    const isTimeThePace = tempo.term === "pace" && lengthM === paceUnit(units, sport).size;
    const columns = [
        { key: "mark", label: unit.label, flex: 0.9 },
        !isTimeThePace && { key: "time", label: "Time", align: "left" },
        { key: "tempo", label: tempo.label, align: "left" },
        { key: "bar", label: "", align: "left", flex: 2 },
        rows.some((row) => row.elevChangeM !== null) && {
            key: "climb",
            label: `± ${elevationUnit(units).label}`,
            flex: 0.8,
        },
        rows.some((row) => row.avgHr) && { key: "avgHr", label: "bpm", flex: 0.8 },
    ].filter(Boolean);

    const shown = rows.map((row, index) => {
        const mark = roundTo(inUnit(index * lengthM + row.distanceM, unit), unit.digits);
        const share = 1 - ((1 - SHORTEST_BAR) * (fastest - speeds[index])) / spread;
        const backgroundColor = tint(sportColors[sport], speeds[index] === fastest ? 1 : 0.5);
        return {
            mark: unit.digits === 0 ? formatNumber(mark) : String(mark),
            time: formatDuration(row.movingSec),
            tempo: tempoParts(sport, speeds[index], units).value,
            bar: <View style={[styles.bar, { width: `${100 * share}%`, backgroundColor }]} />,
            climb: formatSigned(inUnit(row.elevChangeM, elevationUnit(units))),
            avgHr: row.avgHr,
        };
    });

    return (
        <Band
            title="Splits"
            term="splits"
            subtitle={`Fastest ${tempoParts(sport, fastest, units).value} ${tempo.unit}`}
        >
            <FoldedTable label="Splits" columns={columns} rows={shown} />
        </Band>
    );
}

const styles = StyleSheet.create({
    bar: { height: 10, borderRadius: radius.pill },
});
