import { memo, useState } from "react";

import { distanceUnit, inUnit, roundTo } from "../../../../shared/units/conversions.js";
import { formatDuration } from "../../../../shared/units/format.js";
import useUnits from "../../../hooks/session/useUnits.js";
import LineChart from "../../charts/LineChart.js";
import Band from "../../common/Band.js";
import ChipRow from "../../common/ChipRow.js";
import TermLabel from "../../common/TermLabel.js";
import chartMetrics from "./chartMetrics.js";

// Low enough for the map above to stay in view on a small phone.
const CHART_HEIGHT = 180;
// On a narrower axis an even pace would look wild.
const LEAST_PACE_SPAN_SEC = 30;

function alongOf({ distanceM, movingSec }, unit) {
    if (!distanceM) return { values: movingSec, clockX: true, formatX: formatDuration };
    const formatX = (shown) => `${roundTo(shown, unit.digits)} ${unit.label}`;
    return { values: distanceM.map((metres) => inUnit(metres, unit)), formatX };
}

/** One chart at a time of a leg's `series`. `onScrub` gets the place under the finger, or null. */
function ChartsSection({ sport, series, onScrub }) {
    const units = useUnits();
    const [chosen, setChosen] = useState(null);
    const metrics = chartMetrics(sport, series, units);
    const metric = metrics.find(({ key }) => key === chosen) ?? metrics[0];
    if (!metric || series.movingSec.length < 2) return null;

    const { values, ...along } = alongOf(series, distanceUnit(units, sport));
    const data = values.map((x, index) => ({ x, index, y: metric.convert(series[metric.key][index]) }));
    const readings = data.map(({ y }) => y).filter(Number.isFinite);
    const range = `${metric.format(Math.min(...readings))} to ${metric.format(Math.max(...readings))} ${metric.unit}`;

    function scrub(row) {
        const lat = series.lat?.[row?.index] ?? null;
        onScrub(lat === null ? null : { lat, lng: series.lng[row.index] });
    }

    return (
        <Band role="region" aria-label="Charts">
            <TermLabel color="text" label={`${metric.label} · ${range}`} term={metric.term} />
            <LineChart
                label={`${metric.label} chart`}
                height={CHART_HEIGHT}
                data={data}
                series={[{ key: "y", label: metric.label, color: metric.color, area: true }]}
                inverted={metric.inverted}
                leastSpan={metric.inverted ? LEAST_PACE_SPAN_SEC : 0}
                formatY={metric.inverted ? formatDuration : undefined}
                formatValue={(shown) => `${metric.format(shown)} ${metric.unit}`}
                onScrub={scrub}
                {...along}
            />
            {metrics.length > 1 && (
                <ChipRow
                    label="Chart"
                    options={metrics.map(({ key, label, color }) => ({ value: key, label, color }))}
                    value={metric.key}
                    onChange={setChosen}
                />
            )}
        </Band>
    );
}

// Its parent renders again at every step of a scrub, to move the marker.
export default memo(ChartsSection);
