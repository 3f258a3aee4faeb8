import { formatDurationWords, formatQuantity } from "../../../shared/units/format.js";
import LineChart from "./LineChart.js";

const TICKS = [1, 10, 60, 300, 1200, 3600, 14_400].map(Math.log);

const formatLogSec = (logSec) => formatDurationWords(Math.exp(logSec));
const formatWatts = (watts) => formatQuantity(watts, "W");

/** Best power by duration, on a log scale of time. `curves` are `{ label, color, powerW: { [seconds]: watts } }`. */
export default function PowerCurveChart({ curves, ...chartProps }) {
    const durations = [...new Set(curves.flatMap((curve) => Object.keys(curve.powerW)))].sort((a, b) => a - b);
    const series = curves.map((curve, index) => ({
        ...curve,
        key: `curve${index}`,
        area: index === 0,
        dashed: index > 0,
    }));
    const data = durations.map((seconds) => ({
        x: Math.log(seconds),
        ...Object.fromEntries(series.map(({ key, powerW }) => [key, powerW[seconds] ?? null])),
    }));

    return (
        <LineChart
            label="Power curve"
            data={data}
            series={series}
            xTicks={TICKS}
            formatX={formatLogSec}
            formatValue={formatWatts}
            {...chartProps}
        />
    );
}
