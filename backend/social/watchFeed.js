import { cursorOf } from "../../shared/data/querySpec.js";
import feedQueries from "../../shared/social/feedQueries.js";
import watchMerged, { comparePlaces, PAGE_SIZE } from "../../shared/social/watchMerged.js";
import { connection } from "../connection.js";
import { forgetRows, readCopy, storeCopy } from "../data/storedCopies.js";
import watchSource from "../data/watchSource.js";

const copyKeyOf = (uid, view) => `users/${uid}/feed/${view}`;

/** Takes some athletes' activities out of the Feed's stored pages. */
export function forgetFeedRows(isOwner) {
    const anyView = copyKeyOf(connection.uid, "");
    return forgetRows(
        (key) => key.startsWith(anyView),
        ({ ownerId }) => isOwner(ownerId),
    );
}

/** Sorts by the kudos that each activity had when first seen, so that a card never jumps from under a thumb. */
function steadyOrder(spec) {
    const firstCounts = new Map();
    const placeOf = (row) => cursorOf(spec, { ...row, reactionCount: firstCounts.get(row.id) });
    return (rows) => {
        for (const { id, reactionCount } of rows) if (!firstCounts.has(id)) firstCounts.set(id, reactionCount);
        return [...rows].sort((a, b) => comparePlaces(placeOf(a), placeOf(b)));
    };
}

/**
 * Hands the Feed's stored first page to `onCopy`, and every answer of the server to `onAnswer`: `{ rows, hasMore }`, or
 * a `problem`, "offline" or "error". `view` names the sort and period, which have a copy each.
 */
export default function watchFeed({ view, ...selection }, { onCopy, onAnswer }) {
    const copyKey = copyKeyOf(selection.uid, view);
    const queries = feedQueries(selection);
    const inSteadyOrder = steadyOrder(queries[0]);
    let isStopped = false;

    readCopy(copyKey).then((rows) => !isStopped && onCopy(rows ?? null));
    const merged = watchMerged(queries, {
        watch: watchSource,
        onPage({ rows, hasMore }) {
            storeCopy(copyKey, rows.slice(0, PAGE_SIZE));
            onAnswer({ rows: inSteadyOrder(rows), hasMore, problem: null });
        },
        onError: ({ code }) => onAnswer({ problem: code === "unavailable" ? "offline" : "error" }),
    });

    return {
        showMore: merged.showMore,
        stop() {
            isStopped = true;
            merged.stop();
        },
    };
}
