import { useEffect, useMemo } from "react";
import { readablePlans } from "../../../shared/coaching/plans.js";
import { latestPlans, latestPrivateResults } from "../../../shared/queries/coaching.js";
import usePagedQuery from "../data/usePagedQuery.js";
import useQuery from "../data/useQuery.js";
import useAthlete from "../session/useAthlete.js";
import useToday from "../session/useToday.js";

/** The athlete's plans, latest first: all from today on, and earlier ones a page at a time. */
export default function useOwnPlans() {
    const uid = useAthlete().id;
    const today = useToday();
    const spec = latestPlans({ uid });
    const pages = usePagedQuery(spec);
    const limit = Math.ceil(pages.data.length / spec.limit) * spec.limit;
    const withheld = useQuery(limit > 0 ? latestPrivateResults({ uid, limit }) : null);

    const lacksToday = pages.hasMore && pages.data.at(-1).date >= today;
    useEffect(() => {
        if (lacksToday) pages.loadMore();
    }, [lacksToday, pages]);

    const data = useMemo(() => readablePlans(pages.data, withheld.data), [pages.data, withheld.data]);
    return { ...pages, data };
}
