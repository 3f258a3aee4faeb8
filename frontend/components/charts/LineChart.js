import { LineChart as KitLineChart } from "react-native-chart-kit/v2";
import { Circle } from "react-native-svg";
import { mean } from "../../../shared/arithmetic.js";
import { formatNumber } from "../../../shared/units/format.js";
import { colorOf } from "../../theme/index.js";
import { formatDay } from "../../utils/formatDates.js";
import { dayAxis, numberAxis, valueAxis } from "./axes.js";
import ChartFrame from "./ChartFrame.js";

const KIT_PADDING = { top: 16, right: 18, bottom: 12, left: 10 };
const DENSE_ROWS = 120;

const kitSeriesOf = ({ key, color, area = false, line = true, dashed = false, thin = false }, isDense) => ({
    yKey: key,
    color: colorOf(color),
    area,
    strokeWidth: thin || isDense ? 2 : 3,
    strokeOpacity: line ? 1 : 0,
    strokeDasharray: dashed ? [4, 6] : undefined,
});

/**
 * `data` is rows of `{ x, [key]: number | null }` in rising `x`, a number or a day; null leaves a gap unless
 * `connectGaps` is set. `series` are `{ key, label, color, area?, dots?, line?, dashed?, thin?, format? }`.
 * `formatX` and `formatY` label the axes, `formatTitle` and `formatValue` the bubble. `clockX` and `clockY` step an
 * axis of seconds by round times; `inverted` puts low values on top, for pace. `band` (`{ low, high, color? }`) shades
 * a range, and the y axis covers at least `leastSpan`. `onScrub` gets the row under the finger, then null.
 * Also: `label`, `height`, `legend`, `fromZero`, `xTicks`.
 */
export default function LineChart({
    data,
    series,
    formatX,
    formatY = formatNumber,
    inverted = false,
    clockX = false,
    clockY = inverted,
    xTicks,
    band,
    fromZero = false,
    leastSpan = 0,
    connectGaps = false,
    ...frameProps
}) {
    if (data.length === 0) return null;

    const byDay = typeof data[0].x === "string";
    const xAxis = byDay
        ? dayAxis(data[0].x, data.at(-1).x, { format: formatX })
        : numberAxis(data[0].x, data.at(-1).x, { format: formatX ?? formatNumber, isClock: clockX, ticks: xTicks });
    const values = series.flatMap(({ key }) => data.map((row) => row[key])).filter(Number.isFinite);
    const margins = leastSpan > 0 ? [-0.5, 0.5].map((side) => mean(values) + side * leastSpan) : [];
    const spanned = values.concat(margins, band?.low, band?.high, fromZero ? 0 : null).filter(Number.isFinite);
    const yAxis = valueAxis(spanned, { format: formatY, isClock: clockY, inverted });

    const isDense = data.length > DENSE_ROWS;
    const heightOf = (value) => (Number.isFinite(value) ? yAxis.shareOf(value) : null);
    const shares = data.map((row) => ({
        ...Object.fromEntries(series.map(({ key }) => [key, heightOf(row[key])])),
        x: xAxis.shareOf(row.x),
    }));

    function renderDot({ seriesKey, dataIndex, x, y, color }) {
        const { dots, line = true } = series.find(({ key }) => key === seriesKey);
        // A reading between two gaps has no line that could show it.
        const isAlone = [-1, 1].every((side) => !Number.isFinite(data[dataIndex + side]?.[seriesKey]));
        if (!dots && (connectGaps || !isAlone)) return null;
        return <Circle cx={x} cy={y} r={isDense ? 2 : 3} fill={color} opacity={line ? 1 : 0.6} />;
    }

    return (
        <ChartFrame
            data={data}
            series={series}
            xAxis={xAxis}
            yAxis={yAxis}
            formatTitle={byDay ? formatDay : (formatX ?? formatNumber)}
            formatValue={formatY}
            kitPadding={KIT_PADDING}
            marksValues
            {...frameProps}
        >
            {(kitProps) => (
                <KitLineChart
                    {...kitProps}
                    data={shares}
                    series={series.map((one) => kitSeriesOf(one, isDense))}
                    yDomain={[0, 1]}
                    curve={isDense ? "linear" : "monotone"}
                    connectNulls={connectGaps}
                    areaFill={{ fromOpacity: 0.3, toOpacity: 0.04 }}
                    renderDot={renderDot}
                    referenceBands={
                        band && [
                            {
                                y1: heightOf(band.low),
                                y2: heightOf(band.high),
                                color: colorOf(band.color ?? "success"),
                            },
                        ]
                    }
                />
            )}
        </ChartFrame>
    );
}
