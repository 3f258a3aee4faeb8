import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { overlayRows } from "../../../shared/data/overlayWrites.js";
import feedQueries from "../../../shared/social/feedQueries.js";
import watchMerged from "../../../shared/social/watchMerged.js";

const activity = (id, owner, startAt, reactionCount = 0) => ({
    id: `a${id}`,
    ownerId: `u${owner}`,
    listed: true,
    startAt,
    reactionCount,
});

const rowsFor = (spec, activities) => overlayRows(spec, activities, [{ path: "activities/none", remove: true }]);

/** The Feed of u0, who follows u1 to u`followed`, over activities in memory. */
function openFeed(stored, { followed, sort = "newest", refuses = () => false }) {
    const following = Array.from({ length: followed }, (_, index) => `u${index + 1}`);
    const queries = feedQueries({ uid: "u0", following, sort, sinceAt: 0 });
    const listeners = new Set();
    const feed = { activities: stored, listeners };

    function watch(spec, onData, onError) {
        const listener = { spec, onData, onError };
        listeners.add(listener);
        return () => listeners.delete(listener);
    }

    // Tells each listener, new ones included, what has changed for it, and returns the reads that this cost.
    feed.deliver = () => {
        let reads = 0;
        for (const listener of listeners) {
            const rows = rowsFor(listener.spec, feed.activities);
            if (JSON.stringify(rows) === listener.sent) continue;
            listener.sent = JSON.stringify(rows);
            reads += Math.max(1, rows.length);
            if (refuses(listener.spec)) listener.onError({ code: "permission-denied" });
            else listener.onData(rows);
        }
        return reads;
    };
    feed.expected = (limit) => rowsFor({ from: "activities", orderBy: queries[0].orderBy, limit }, feed.activities);
    return Object.assign(feed, watchMerged(queries, { watch, onPage: (page) => Object.assign(feed, page) }));
}

const worlds = (followed) =>
    fc
        .array(fc.tuple(fc.oneof(fc.nat(followed), fc.nat(1)), fc.nat(60), fc.nat(4)), { maxLength: 300, size: "max" })
        .map((rows) => rows.map((row, index) => activity(index, ...row)));
const sorts = fc.constantFrom("newest", "reactions");

test("following 500, pages are in order and complete, and read at most 120 activities at first and 30 later", () => {
    const pagesAreRight = (activities, sort) => {
        const feed = openFeed(activities, { followed: 500, sort });
        assert.ok(feed.deliver() <= 120);
        for (let shown = 20; feed.hasMore; shown += 20) {
            assert.deepEqual(feed.rows, feed.expected(shown));
            feed.showMore(shown);
            feed.showMore(shown);
            assert.ok(feed.deliver() <= 30);
        }
        assert.deepEqual(feed.rows, feed.expected());
    };
    fc.assert(fc.property(worlds(500), sorts, pagesAreRight), { numRuns: 25, seed: 7 });
});

test("open pages follow additions, removals and changed counts without a gap or a double", () => {
    const changesShow = (before, after, sort) => {
        const feed = openFeed(before, { followed: 100, sort });
        feed.deliver();
        feed.showMore(20);
        feed.deliver();
        feed.activities = after.map((row, index) => (index % 3 === 0 ? row : (before[index] ?? row)));
        feed.deliver();
        assert.deepEqual(feed.rows, feed.expected(40));
    };
    fc.assert(fc.property(worlds(100), worlds(100), sorts, changesShow), { numRuns: 100, seed: 7 });
});

test("a refused query leaves the rest of the Feed standing, and stopping closes every listener", () => {
    const refuses = (spec) => spec.where[0][1] === "in";
    const feed = openFeed([activity(1, 0, 5), activity(2, 1, 9)], { followed: 1, refuses });
    feed.deliver();
    assert.deepEqual(feed.rows, [activity(1, 0, 5)]);
    feed.stop();
    assert.equal(feed.listeners.size, 0);
});
