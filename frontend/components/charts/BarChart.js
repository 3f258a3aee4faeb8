import { BarChart as KitBarChart } from "react-native-chart-kit/v2";
import { sum } from "../../../shared/arithmetic.js";
import { formatNumber } from "../../../shared/units/format.js";
import { colorOf } from "../../theme/index.js";
import { slotAxis, valueAxis } from "./axes.js";
import ChartFrame from "./ChartFrame.js";

const KIT_PADDING = { top: 18, right: 14, bottom: 34, left: 10 };

/** A bar for each row, its series stacked or, with `grouped`, side by side. The props are those of LineChart. */
export default function BarChart({
    data,
    series,
    formatX = String,
    formatY = formatNumber,
    clockY = false,
    grouped = false,
    ...frameProps
}) {
    if (data.length === 0) return null;

    function endsOf(row) {
        const values = series.map(({ key }) => row[key] ?? 0);
        const stackedBy = (side) => sum(values, (value) => side(value, 0));
        return grouped ? values : [stackedBy(Math.min), stackedBy(Math.max)];
    }

    const slots = data.map((row) => row.x);
    const yAxis = valueAxis(data.flatMap(endsOf).concat(0), { format: formatY, isClock: clockY });

    return (
        <ChartFrame
            data={data}
            series={series}
            xAxis={slotAxis(slots, { format: formatX })}
            yAxis={yAxis}
            formatTitle={formatX}
            formatValue={formatY}
            kitPadding={KIT_PADDING}
            {...frameProps}
        >
            {(kitProps) => (
                <KitBarChart
                    {...kitProps}
                    data={data}
                    series={series.map(({ key, color }) => ({ yKey: key, color: colorOf(color) }))}
                    mode={grouped ? "grouped" : "stacked"}
                    yDomain={[yAxis.low, yAxis.high]}
                    barRadius={3}
                />
            )}
        </ChartFrame>
    );
}
