import { recentHealthPath, summaryDays } from "../../../shared/health/summary.js";
import readDocument from "../common/readDocument.js";

/** An athlete's resolved days of the latest nine weeks with data, oldest first, for one read. */
export default async function readRecentHealth(db, uid) {
    return summaryDays(await readDocument(db, recentHealthPath(uid)));
}
