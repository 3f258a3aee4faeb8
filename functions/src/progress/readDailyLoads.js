import { loadYears, sharedLoadYears } from "../../../shared/queries/progress.js";
import readDayTotals from "./readDayTotals.js";

/** `{ [day]: load }`. What is shown `forCoach` leaves private activities out. */
export default function readDailyLoads(db, uid, fromDay, toDay, { forCoach = false } = {}) {
    return readDayTotals(db, forCoach ? sharedLoadYears : loadYears, { uid, fromDay, toDay });
}
