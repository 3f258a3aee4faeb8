import { foodMonthsBetween } from "../../../shared/queries/nutrition.js";
import { monthOf } from "../../../shared/time/months.js";
import readRows from "../common/readRows.js";

/** { [day]: { kcal, carbsG, proteinG, fatG, entryCount, mealCount } } for the days with food logged, for a read a month. */
export default async function readFoodTotals(db, { uid, fromDay, toDay }) {
    const months = await readRows(db, foodMonthsBetween({ uid, fromMonth: monthOf(fromDay), toMonth: monthOf(toDay) }));
    const days = months.flatMap((month) => Object.entries(month.days ?? {}));
    return Object.fromEntries(days.filter(([day]) => day >= fromDay && day <= toDay));
}
