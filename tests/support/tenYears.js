import { addDays, dayRange } from "../../shared/time/days.js";
import addHealthHistory from "./healthHistory.js";
import addHistory from "./progressHistory.js";

/** Puts nine and a half years of activities, mornings and meals before the demo athlete's half-year. */
export default async function extendToTenYears(context, { athlete, today }) {
    const lastDay = addDays(today, -215);
    await addHistory(context.db, athlete, 4750, lastDay);
    await addHealthHistory(context, athlete.id, dayRange(addDays(today, -3652), lastDay));
}
