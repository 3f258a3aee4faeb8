import { useMemo } from "react";
import { weightOn } from "../../../shared/health/weight.js";
import { energyBalance } from "../../../shared/nutrition/balance.js";
import { foodTotals } from "../../../shared/nutrition/foods.js";
import { burnsBetween, foodMonthsBetween, latestBurns, latestFoodMonths } from "../../../shared/queries/nutrition.js";
import { addDays, dayRange } from "../../../shared/time/days.js";
import { monthOf } from "../../../shared/time/months.js";
import useBodyFigures from "../activities/useBodyFigures.js";
import useQuery from "../data/useQuery.js";
import useHealthDays from "../health/useHealthDays.js";
import useAthlete from "../session/useAthlete.js";
import useFoodEntries from "./useFoodEntries.js";
import useRowsBetween from "./useRowsBetween.js";

/** The seven days up to `toDay`, each with its balance, weight and food `totals`; the `food` read; and all `results`. */
export default function useNutritionWeek(toDay, today) {
    const athlete = useAthlete();
    const { id: uid, weightKg: profileWeightKg } = athlete;
    const fromDay = addDays(toDay, -6);
    const food = useFoodEntries(toDay);
    const activities = useRowsBetween(latestBurns, burnsBetween, { uid, fromDay, toDay });
    const counted = useMemo(
        () => activities.data.filter(({ day, duplicateOf }) => day >= fromDay && day <= toDay && !duplicateOf),
        [activities.data, fromDay, toDay],
    );
    const burns = useBodyFigures(counted);
    const { days } = useHealthDays(toDay);

    const [fromMonth, toMonth] = [monthOf(fromDay), monthOf(toDay)];
    const months = useQuery(latestFoodMonths({ uid }));
    const olderMonths = useQuery(
        fromMonth < months.data.at(-1)?.month ? foodMonthsBetween({ uid, fromMonth, toMonth }) : null,
    );

    const weighedDays = useMemo(
        () =>
            dayRange(fromDay, toDay).map((day) => ({ day, weightKg: weightOn({ days, day, today, profileWeightKg }) })),
        [days, fromDay, toDay, today, profileWeightKg],
    );

    const week = useMemo(() => {
        const keptTotals = Object.assign({}, ...[...olderMonths.data, ...months.data].map((month) => month.days));
        return weighedDays.map(({ day, weightKg }) => {
            const entries = food.data.filter((entry) => entry.date === day);
            const totals = food.isWhole(day) ? foodTotals(entries) : keptTotals[day];
            const eatenKcal = totals?.kcal ?? null;
            return {
                ...energyBalance({ athlete, day, weightKg, activities: burns.data, eatenKcal }),
                totals,
                weightKg,
            };
        });
    }, [athlete, weighedDays, food, burns.data, months.data, olderMonths.data]);

    return { week, food, results: [food, activities, burns, months] };
}
