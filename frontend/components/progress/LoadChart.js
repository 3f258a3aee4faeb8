import { useMemo } from "react";
import { loadSeries } from "../../../shared/progress/trainingLoad.js";
import LineChart from "../charts/LineChart.js";

const MOST_POINTS = 370;

const SERIES = [
    { key: "acute", label: "Acute", color: "pink", thin: true },
    { key: "chronic", label: "Chronic", color: "blue", area: true },
];

/** Acute and chronic load from `{ [day]: load }`. Other props go to the LineChart. */
export default function LoadChart({ loads, fromDay, toDay, ...chartProps }) {
    const data = useMemo(() => {
        const days = loadSeries(loads, fromDay, toDay);
        const every = Math.ceil(days.length / MOST_POINTS);
        return days
            .filter((_, index) => (days.length - 1 - index) % every === 0)
            .map((row) => ({ ...row, x: row.day }));
    }, [loads, fromDay, toDay]);

    return <LineChart label="Training load" data={data} series={SERIES} fromZero {...chartProps} />;
}
