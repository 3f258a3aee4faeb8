import { memo, useMemo } from "react";
import { MEASURES } from "../../../shared/health/measures.js";
import { trendOf } from "../../../shared/health/trend.js";
import { inUnit, roundTo, weightUnit } from "../../../shared/units/conversions.js";
import useUnits from "../../hooks/session/useUnits.js";
import { formatDay, formatDayTitle, formatShortDay } from "../../utils/formatDates.js";
import ChartCard from "../charts/ChartCard.js";
import LineChart from "../charts/LineChart.js";
import Band from "../common/Band.js";
import { MEASURE_LOOKS, formatMeasure, measureParts } from "./measureLooks.js";

// Drawn in the unit that is shown, so that the axis has round figures.
const axisUnitOf = (measure, units) =>
    ({ weightKg: weightUnit(units), sleepMin: { size: 60, suffix: " h" } })[measure] ?? { size: 1 };

function changeOf(measure, change, units) {
    if (change === null) return null;
    if (roundTo(change, Math.min(1, MEASURES[measure].digits)) === 0) return { text: "Steady trend" };
    const { worse } = MEASURE_LOOKS[measure];
    const tone = worse && (change > 0 === (worse === "high") ? "bad" : "good");
    return { text: `Trend ${change > 0 ? "+" : ""}${formatMeasure(measure, change, units)}`, tone };
}

function TrendCard({ measure, days, today, spanDays }) {
    const units = useUnits();
    const trend = useMemo(() => trendOf(days, measure, today, spanDays), [days, measure, today, spanDays]);
    const title = `${MEASURES[measure].label} trend`;
    if (!trend)
        return <Band title={title} term={measure} subtitle="No readings in this period. Add one to start the chart." />;

    const { points, stepDays, latest, change } = trend;
    const { color } = MEASURE_LOOKS[measure];
    const axisUnit = axisUnitOf(measure, units);
    const figure = measureParts(measure, latest.value, units);
    return (
        <ChartCard
            title={title}
            term={measure}
            figure={figure.value}
            unit={figure.unit}
            change={changeOf(measure, change, units)}
            caption={`Last reading: ${formatDayTitle(latest.date, today)}`}
        >
            <LineChart
                label={title}
                height={170}
                data={points.map(({ x, value, smooth }) => ({
                    x,
                    value: inUnit(value, axisUnit),
                    smooth: inUnit(smooth, axisUnit),
                }))}
                series={[
                    {
                        key: "value",
                        label: stepDays > 1 ? `${stepDays}-day mean` : "Reading",
                        color: "muted",
                        dots: true,
                        line: false,
                    },
                    { key: "smooth", label: "Smoothed", color },
                ]}
                formatX={spanDays === null ? (day) => formatDay(day, today) : formatShortDay}
                formatY={(value) => `${roundTo(value, 1)}${axisUnit.suffix ?? ""}`}
                formatValue={(value) => formatMeasure(measure, value * axisUnit.size, units)}
            />
        </ChartCard>
    );
}

export default memo(TrendCard);
