import ChartColumn from "lucide-react-native/icons/chart-column";
import { useMemo, useState } from "react";
import { sum } from "../../../shared/arithmetic.js";
import { weeklyVolume } from "../../../shared/progress/volume.js";
import { SPORTS } from "../../../shared/sports.js";
import { distanceUnit } from "../../../shared/units/conversions.js";
import { formatDistance, formatDurationWords, formatNumber } from "../../../shared/units/format.js";
import useDailyVolume from "../../hooks/progress/useDailyVolume.js";
import useToday from "../../hooks/session/useToday.js";
import useUnits from "../../hooks/session/useUnits.js";
import { sportColors } from "../../theme/index.js";
import { formatShortDay } from "../../utils/formatDates.js";
import BarChart from "../charts/BarChart.js";
import ChartCard from "../charts/ChartCard.js";
import { iconOfSport } from "../common/sportIcons.js";
import WaitingSection from "./WaitingSection.js";

const SECTION = { title: "Weekly volume", term: "weeklyVolume" };
const ADVICE = "Your last twelve weeks show here, by sport, as soon as they hold an activity.";
const WEEKS = 12;
const ALL_SPORTS = { value: null, label: "All sports" };

// The chart is drawn in the unit that is shown, `size` in SI, so that its ticks are round.
const TIME = {
    field: "movingSec",
    size: 1,
    format: formatDurationWords,
    axis: { clockY: true, formatY: (seconds) => (seconds ? formatDurationWords(seconds) : "0") },
};

const distanceIn = (units, sport) => ({
    field: "distanceM",
    size: distanceUnit(units, sport).size,
    format: (metres) => formatDistance(metres, units, sport, 1),
    axis: { formatY: formatNumber },
});

export default function WeeklyVolumeCard() {
    const units = useUnits();
    const today = useToday();
    const days = useDailyVolume();
    const weeks = useMemo(() => weeklyVolume(days.data, today, WEEKS), [days.data, today]);
    const [chosen, setChosen] = useState(null);

    const trained = Object.keys(SPORTS).filter((id) => weeks.some((week) => week.sports[id]));
    if (trained.length === 0) return <WaitingSection {...SECTION} result={days} icon={ChartColumn} advice={ADVICE} />;

    // Only time adds up across sports. One sport is shown by distance, where it has any.
    const sport = trained.includes(chosen) ? chosen : null;
    const hasDistance = SPORTS[sport]?.tempo && weeks.some((week) => week.sports[sport]?.distanceM > 0);
    const { field, size, format, axis } = hasDistance ? distanceIn(units, sport) : TIME;
    const shown = sport ? [sport] : trained;

    const totalOf = (week, of = field) => sum(shown, (id) => week.sports[id]?.[of] ?? 0);
    const fullWeeks = weeks.slice(
        weeks.findIndex((week) => totalOf(week) > 0),
        -1,
    );
    const average = sum(fullWeeks, (week) => totalOf(week) / fullWeeks.length);
    const barOf = ({ start, sports }) => ({
        x: start,
        ...Object.fromEntries(shown.map((id) => [id, sports[id] ? sports[id][field] / size : null])),
    });

    return (
        <ChartCard
            {...SECTION}
            figure={format(totalOf(weeks.at(-1)))}
            change={{
                text: hasDistance ? `this week, in ${TIME.format(totalOf(weeks.at(-1), TIME.field))}` : "this week",
            }}
            caption={average > 0 && `Your average week: ${format(average)}`}
            chips={{
                options: [
                    ALL_SPORTS,
                    ...trained.map((id) => ({ value: id, label: SPORTS[id].label, icon: iconOfSport(id) })),
                ],
                value: sport,
                onChange: setChosen,
            }}
        >
            <BarChart
                label="Weekly volume"
                data={weeks.map(barOf)}
                series={shown.map((id) => ({ key: id, label: SPORTS[id].label, color: sportColors[id] }))}
                formatX={formatShortDay}
                formatTitle={(start) => `Week of ${formatShortDay(start)}`}
                formatValue={(value) => format(value * size)}
                {...axis}
            />
        </ChartCard>
    );
}
