import { MEASURE_NAMES } from "./measures.js";
import { resolveDay } from "./resolveDay.js";
import { byDate } from "./summary.js";

// Without the day's document it is unknown which values were typed, so a waiting import only fills gaps.
function withWaiting(known, waiting) {
    const day = resolveDay(waiting);
    for (const measure of MEASURE_NAMES.filter((name) => !waiting.manual?.[name] && Number.isFinite(known?.[name]))) {
        day[measure] = known[measure];
        if (measure === "hrvMs") day.hrvMethod = known.hrvMethod;
        delete day.sources[measure];
    }
    return day;
}

/** Summarised days brought up to date by documents, of which the last for a date counts. Oldest first. */
export function currentDays(summarised, documents) {
    const days = new Map(summarised.map((day) => [day.date, day]));
    for (const [date, document] of new Map(documents.map((row) => [row.date, row]))) {
        // Every stored document has `isHistory`; one without it holds only what waits in the outbox.
        days.set(date, "isHistory" in document ? resolveDay(document) : withWaiting(days.get(date), document));
    }
    return [...days.values()].sort(byDate);
}
