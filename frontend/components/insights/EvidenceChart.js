import { figureText } from "../../../shared/insights/figures.js";
import { paceSec, paceUnit } from "../../../shared/units/conversions.js";
import { formatDuration, formatDurationWords } from "../../../shared/units/format.js";
import useUnits from "../../hooks/session/useUnits.js";
import { formatShortDay } from "../../utils/formatDates.js";
import BarChart from "../charts/BarChart.js";
import LineChart from "../charts/LineChart.js";

const HEIGHT = 124;

function scaleOf({ rows, format, sport }, units) {
    if (format === "pace") {
        return {
            data: rows.map(({ x, value }) => ({ x, value: paceSec(value, units, sport) })),
            inverted: true,
            formatY: formatDuration,
            formatValue: (seconds) => `${formatDuration(seconds)} ${paceUnit(units, sport).label}`,
        };
    }
    return {
        data: rows,
        formatValue: (value) => figureText({ value, format, sport }, units),
        ...(format === "time" && { clockY: true, formatY: formatDurationWords }),
    };
}

export default function EvidenceChart({ chart, color }) {
    const { type, label, band } = chart;
    const series = [{ key: "value", label, color, dots: type === "dots", line: type !== "dots", thin: true }];
    const shared = { label, series, height: HEIGHT, legend: true, ...scaleOf(chart, useUnits()) };
    return type === "bars" ? <BarChart {...shared} formatX={formatShortDay} /> : <LineChart {...shared} band={band} />;
}
