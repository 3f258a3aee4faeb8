import { clamp } from "../arithmetic.js";
import { cursorOf } from "../data/querySpec.js";

export const PAGE_SIZE = 20;
// Shared among the queries for their first rows.
const OPENING_READS = 72;
// How many rows more than it lacks a page may read, to save round trips.
const SPARE_READS = 10;

/** Compares two cursors of an order that descends in every field. */
export function comparePlaces(a, b) {
    const index = a.findIndex((value, position) => value !== b[position]);
    if (index === -1) return 0;
    return a[index] > b[index] ? -1 : 1;
}

/**
 * Listens to several queries of one descending order as if they were one, a page at a time.
 *
 * Each query is read in small live batches. A row can be shown once every query has been read as far as that row, so
 * only the query that has been read least far is ever asked for more.
 */
export default function watchMerged(queries, { watch, onPage, onError }) {
    const streams = queries.map((spec) => ({ spec, batches: [] }));
    const batchSize = clamp(Math.floor(OPENING_READS / streams.length), 1, PAGE_SIZE);
    let wanted = PAGE_SIZE;
    let allowance = null;

    // The place up to which a stream has been read, or null when it has no more rows.
    const reach = (stream) => stream.batches.at(-1).end;

    function readBatch(stream, limit) {
        const after = stream.batches.at(-1)?.end;
        const batch = { entries: null, end: null };
        stream.batches.push(batch);

        function receive(rows) {
            batch.entries = rows.map((row) => ({ row, place: cursorOf(stream.spec, row) }));
            const end = rows.length === limit ? batch.entries.at(-1).place : null;
            // Later batches began at the old end, so they would now leave a gap or overlap.
            if (String(end) !== String(batch.end)) {
                stream.batches.splice(stream.batches.indexOf(batch) + 1).forEach((later) => later.stop());
            }
            batch.end = end;
            advance();
        }

        const fail = (error) => (error.code === "permission-denied" ? receive([]) : onError(error));
        batch.stop = watch({ ...stream.spec, limit, after }, receive, fail);
    }

    function advance() {
        const batches = streams.flatMap((stream) => stream.batches);
        if (batches.some(({ entries }) => entries === null)) return;

        const [shortest] = streams.filter(reach).sort((a, b) => comparePlaces(reach(a), reach(b)));
        const byId = new Map(batches.flatMap(({ entries }) => entries).map((entry) => [entry.row.id, entry]));
        const certain = [...byId.values()]
            .filter(({ place }) => !shortest || comparePlaces(place, reach(shortest)) <= 0)
            .sort((a, b) => comparePlaces(a.place, b.place));

        const lacking = wanted - certain.length;
        if (shortest && lacking > 0) {
            allowance ??= lacking + SPARE_READS;
            // A batch makes at least one more row certain, so one read is kept back for each of the others.
            const limit = clamp(allowance - (lacking - 1), 1, batchSize);
            allowance -= limit;
            readBatch(shortest, limit);
        } else {
            allowance = null;
            onPage({ rows: certain.slice(0, wanted).map(({ row }) => row), hasMore: Boolean(shortest) || lacking < 0 });
        }
    }

    streams.forEach((stream) => readBatch(stream, batchSize));
    return {
        /** Asks for a page beyond the `shownCount` rows that the caller has. Asking twice adds nothing. */
        showMore(shownCount) {
            wanted = Math.max(wanted, shownCount + PAGE_SIZE);
            advance();
        },
        stop: () => streams.forEach((stream) => stream.batches.forEach((batch) => batch.stop())),
    };
}
