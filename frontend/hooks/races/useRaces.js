import { useEffect } from "react";
import { latestRaces } from "../../../shared/queries/progress.js";
import usePagedQuery from "../data/usePagedQuery.js";
import useAthlete from "../session/useAthlete.js";
import useToday from "../session/useToday.js";

/** The paged races, also split into all that are `upcoming` (nearest first) and the `past` ones loaded so far. */
export default function useRaces() {
    const today = useToday();
    const races = usePagedQuery(latestRaces({ uid: useAthlete().id }));
    const past = races.data.filter(({ date }) => date < today);

    useEffect(() => {
        if (races.hasMore && past.length === 0) races.loadMore();
    });

    return { ...races, past, upcoming: races.data.filter(({ date }) => date >= today).reverse() };
}
