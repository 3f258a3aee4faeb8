import Wind from "lucide-react-native/icons/wind";
import { useMemo } from "react";
import vo2maxTrend from "../../../shared/progress/vo2maxTrend.js";
import { addDays } from "../../../shared/time/days.js";
import { formatNumber, formatSigned } from "../../../shared/units/format.js";
import useDailyVolume from "../../hooks/progress/useDailyVolume.js";
import useSportChoice from "../../hooks/progress/useSportChoice.js";
import useToday from "../../hooks/session/useToday.js";
import { formatDay } from "../../utils/formatDates.js";
import ChartCard from "../charts/ChartCard.js";
import LineChart from "../charts/LineChart.js";
import WaitingSection from "./WaitingSection.js";

const SECTION = { title: "Estimated VO₂ max", term: "vo2max" };
const ADVICE = "Run 20 minutes with heart rate, run 3 km hard, or ride five minutes all-out with a power meter.";
const SHOWN_DAYS = 365;
const COMPARED_DAYS = 90;

const SERIES = [
    { key: "estimate", label: "Session", color: "muted", line: false, dots: true },
    { key: "trend", label: "Trend", color: "success", area: true },
];

function changeOf(points, today) {
    const latest = points.at(-1);
    const earlier = points.find(({ day }) => day >= addDays(latest.day, -COMPARED_DAYS));
    if (earlier === latest) return null;
    const gain = latest.trend - earlier.trend;
    const tone = Math.abs(gain) < 0.5 ? undefined : gain > 0 ? "good" : "bad";
    return { text: `${formatSigned(gain, 1)} since ${formatDay(earlier.day, today)}`, tone };
}

export default function Vo2maxCard() {
    const today = useToday();
    const days = useDailyVolume();
    const trends = useMemo(() => {
        const fromDay = addDays(today, -SHOWN_DAYS);
        const trendOf = (sport) => vo2maxTrend(days.data, sport).filter(({ day }) => day >= fromDay);
        return { running: trendOf("running"), cycling: trendOf("cycling") };
    }, [days.data, today]);
    const { sport, chips } = useSportChoice((id) => trends[id]?.length > 0);
    if (!sport) return <WaitingSection {...SECTION} result={days} icon={Wind} advice={ADVICE} />;

    const points = trends[sport];
    return (
        <ChartCard
            {...SECTION}
            figure={formatNumber(points.at(-1).trend, 1)}
            unit="ml/kg/min"
            change={changeOf(points, today)}
            caption={`Last estimated on ${formatDay(points.at(-1).day, today)}`}
            chips={chips}
        >
            {points.length > 1 && (
                <LineChart
                    label="VO₂ max"
                    data={points.map((point) => ({ ...point, x: point.day }))}
                    series={SERIES}
                    formatValue={(value) => formatNumber(value, 1)}
                    height={170}
                />
            )}
        </ChartCard>
    );
}
