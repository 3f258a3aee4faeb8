import { useMemo } from "react";
import useQuery from "../data/useQuery.js";
import useLatestRows from "../health/useLatestRows.js";

/**
 * The latest rows, joined by those of a range of days when the latest don't reach back that far.
 * `isWhole(day)` says whether `data` holds every row of a day.
 */
export default function useRowsBetween(latestQuery, rangeQuery, { uid, fromDay, toDay }) {
    const { data: latestRows, status, retry, wholeFrom } = useLatestRows(latestQuery({ uid }));
    const needsRange = fromDay < wholeFrom;
    const range = useQuery(needsRange ? rangeQuery({ uid, fromDay, toDay }) : null);

    return useMemo(() => {
        const hasRange = needsRange && range.status === "ready";
        return {
            ...(needsRange ? range : { status, retry }),
            data: [...new Map([...range.data, ...latestRows].map((row) => [row.id, row])).values()],
            isWhole: (day) => day >= wholeFrom || (hasRange && day >= fromDay && day <= toDay),
        };
    }, [latestRows, status, retry, wholeFrom, needsRange, range, fromDay, toDay]);
}
