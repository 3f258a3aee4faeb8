import { useEffect, useMemo, useRef, useState } from "react";
import { useStore } from "zustand";
import { outbox } from "../../../backend/outbox/outbox.js";
import watchFeed from "../../../backend/social/watchFeed.js";
import { overlayRows } from "../../../shared/data/overlayWrites.js";
import { cursorOf } from "../../../shared/data/querySpec.js";
import feedQueries from "../../../shared/social/feedQueries.js";
import { addDays, instantAt } from "../../../shared/time/days.js";
import useAthlete from "../session/useAthlete.js";
import useToday from "../session/useToday.js";
import useCircle from "./useCircle.js";

const UNANSWERED = { rows: null, copy: undefined, hasMore: false, problem: null };

/** Lays the outbox over the rows: a waiting edit or deletion shows where it is, and a waiting activity in its place. */
function withWaiting(rows, { spec, hasMore, writes }) {
    const until = hasMore ? cursorOf(spec, rows.at(-1)) : undefined;
    const where = spec.where.filter(([field]) => field !== "ownerId");
    return overlayRows({ ...spec, where, until }, rows, writes);
}

/**
 * The activities of the athlete and those they follow, as a query result with paging and `refresh`. `sort` is "newest"
 * or "reactions", and `days` how far back to look (null: all time).
 */
export default function useFeed({ sort, days }) {
    const { id: uid, timeZone } = useAthlete();
    const today = useToday();
    const circle = useCircle();
    const writes = useStore(outbox, (queued) => queued.writes);
    const [views, setViews] = useState({});
    const [refreshes, setRefreshes] = useState({ asked: 0, answered: 0 });
    const watcher = useRef(null);

    const view = `${sort}-${days ?? "all"}`;
    const sinceAt = days ? instantAt(addDays(today, 1 - days), 0, timeZone) : 0;
    // As text, so that the Feed is rebuilt only when the list itself changes.
    const followed = circle.status === "loading" ? null : JSON.stringify(circle.following);

    useEffect(() => {
        if (followed === null) return undefined;
        const change = (changes) => setViews((all) => ({ [view]: { ...all[view], ...changes } }));
        watcher.current = watchFeed(
            { view, uid, sort, sinceAt, following: JSON.parse(followed) },
            {
                onCopy: (copy) => change({ copy }),
                onAnswer(answer) {
                    change(answer);
                    setRefreshes(({ asked }) => ({ asked, answered: asked }));
                },
            },
        );
        return watcher.current.stop;
    }, [view, uid, sort, sinceAt, followed, refreshes.asked]);

    const { rows, copy, hasMore, problem } = { ...UNANSWERED, ...views[view] };
    const known = rows ?? copy;
    const data = useMemo(() => {
        const [spec] = feedQueries({ uid, following: [], sort, sinceAt });
        const owners = new Set([uid, ...circle.following]);
        return withWaiting(known ?? [], { spec, hasMore, writes }).filter(
            (activity) => owners.has(activity.ownerId) && !activity.duplicateOf,
        );
    }, [known, hasMore, writes, uid, sort, sinceAt, circle.following]);

    const statusWithoutRows = copy === null && problem ? problem : "loading";
    const refresh = () => setRefreshes(({ asked, answered }) => ({ asked: asked + 1, answered }));
    return {
        data,
        status: known || data.length > 0 ? "ready" : statusWithoutRows,
        hasMore: hasMore && !problem,
        loadMore: () => hasMore && watcher.current.showMore(rows.length),
        refreshing: refreshes.asked > refreshes.answered,
        refresh,
        retry: refresh,
    };
}
