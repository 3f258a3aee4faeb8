import { useEffect, useMemo } from "react";

import logWeeks from "../../../shared/activities/logWeeks.js";
import { logMatching, logOfAll, logOfDays, logOfSport } from "../../../shared/queries/activities.js";
import { matchesSearch, queryTerm } from "../../../shared/text/searchTerms.js";
import usePagedQuery from "../data/usePagedQuery.js";
import useAthlete from "../session/useAthlete.js";
import useBodyFigures from "./useBodyFigures.js";

function queryFor({ uid, sport, search, days }) {
    // A search for marks alone can match no word, and neither does this term.
    if (search) return logMatching({ uid, term: queryTerm(search) ?? "" });
    if (days) return logOfDays({ uid, fromDay: days[0], toDay: days.at(-1) });
    return sport ? logOfSport({ uid, sport }) : logOfAll({ uid });
}

/**
 * The athlete's activities as weeks (`data`), a page at a time: those that match a `search`, or else those on some
 * `days`, or else all. A query can look into only one list, so the rest of the filtering is done here.
 */
export default function useLog({ sport, search, days }) {
    const pages = usePagedQuery(queryFor({ uid: useAthlete().id, sport, search, days }));
    const endsMidWeek = !search && (pages.hasMore || pages.loadingMore);

    const [totalled, onlyListed] = useMemo(() => {
        const wanted = ({ sports, title }) => (!sport || sports.includes(sport)) && matchesSearch(title, search);
        const rows = pages.data.filter(wanted);
        const isTotalled = ({ duplicateOf }) => !search && !duplicateOf;
        return [rows.filter(isTotalled), rows.filter((row) => !isTotalled(row))];
    }, [pages.data, sport, search]);
    const { data: withLoads } = useBodyFigures(totalled);

    const weeks = useMemo(() => {
        const asStored = new Map(totalled.map((row) => [row.id, row]));
        const all = logWeeks([...withLoads, ...onlyListed], sport).map((week) => ({
            ...week,
            activities: week.activities.map((row) => asStored.get(row.id) ?? row),
        }));
        // The oldest week's totals would be short until the next page is here.
        return endsMidWeek ? all.slice(0, -1) : all;
    }, [totalled, withLoads, onlyListed, sport, endsMidWeek]);

    const isStarved = endsMidWeek && weeks.length === 0;
    useEffect(() => {
        if (isStarved) pages.loadMore();
    }, [isStarved, pages]);

    return { ...pages, data: weeks, status: isStarved ? "loading" : pages.status };
}
