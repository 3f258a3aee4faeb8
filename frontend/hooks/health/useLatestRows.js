import { useStore } from "zustand";
import { keyOf, liveSources } from "../../../backend/data/liveSources.js";
import { FIRST_DAY } from "../../../shared/health/loggableDay.js";
import { addDays } from "../../../shared/time/days.js";
import useQuery from "../data/useQuery.js";

/** A limited query ordered by day, newest first, with `wholeFrom`: the first day of which it holds every row. */
export default function useLatestRows(spec) {
    const result = useQuery(spec);
    // A deletion that waits in the outbox shortens the list without bringing an older row into it.
    const storedCount = useStore(liveSources, (all) => all[keyOf(spec)]?.data?.length ?? 0);
    const isCutOff = result.data.length > 0 && Math.max(storedCount, result.data.length) >= spec.limit;
    const [[dayField]] = spec.orderBy;
    return { ...result, wholeFrom: isCutOff ? addDays(result.data.at(-1)[dayField], 1) : FIRST_DAY };
}
