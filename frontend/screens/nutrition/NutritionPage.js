import { useDeferredValue } from "react";
import { MEALS } from "../../../shared/nutrition/foods.js";
import { addDays } from "../../../shared/time/days.js";
import Page from "../../components/common/Page.js";
import Skeleton from "../../components/common/Skeleton.js";
import DaySwipe from "../../components/health/DaySwipe.js";
import DaySwitcher from "../../components/health/DaySwitcher.js";
import LoadNotice from "../../components/health/LoadNotice.js";
import IntakeBand from "../../components/nutrition/IntakeBand.js";
import MealBand from "../../components/nutrition/MealBand.js";
import WeekBalance from "../../components/nutrition/WeekBalance.js";
import useChosenDay from "../../hooks/health/useChosenDay.js";
import useNutritionWeek from "../../hooks/nutrition/useNutritionWeek.js";

export default function NutritionPage() {
    const choice = useChosenDay();
    const { day, today } = choice;
    const { week, food, results } = useNutritionWeek(day, today);
    // A logged food shows first; the chart at the foot follows.
    const chartWeek = useDeferredValue(week);

    const entriesAt = (date, meal) =>
        food.data.filter((entry) => entry.date === date && entry.meal === meal).sort((a, b) => a.loggedAt - b.loggedAt);

    return (
        <>
            <DaySwitcher {...choice} />
            <Page>
                <LoadNotice results={results} />
                {food.status === "loading" ? (
                    <Skeleton />
                ) : (
                    <>
                        <DaySwipe {...choice}>
                            <IntakeBand energy={week.at(-1)} />
                        </DaySwipe>
                        {Object.keys(MEALS).map((meal) => (
                            <MealBand
                                key={meal}
                                meal={meal}
                                day={day}
                                isToday={day === today}
                                entries={entriesAt(day, meal)}
                                earlier={entriesAt(addDays(day, -1), meal)}
                            />
                        ))}
                        <WeekBalance week={chartWeek} today={today} />
                    </>
                )}
            </Page>
        </>
    );
}
