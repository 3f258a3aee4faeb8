import { totalsByDay, yearsBetween } from "../../../shared/progress/periods.js";
import readRows from "../common/readRows.js";

/** `{ [day]: total }` from one of the collections of year documents. */
export default async function readDayTotals(db, yearsQuery, { uid, fromDay, toDay }) {
    const years = await readRows(db, yearsQuery({ uid, ...yearsBetween(fromDay, toDay) }));
    return totalsByDay(years, fromDay, toDay);
}
