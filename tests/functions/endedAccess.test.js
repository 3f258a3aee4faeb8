import assert from "node:assert/strict";
import { afterEach, beforeEach, test } from "node:test";
import { closeAllSources, keyOf, liveSources, openSource } from "../../backend/data/liveSources.js";
import { untilCopiesStored } from "../../backend/data/storedCopies.js";
import { loadMediaFile, loadMediaRecord } from "../../backend/media/loadMedia.js";
import followAccess from "../../backend/offline/followAccess.js";
import watchFeed from "../../backend/social/watchFeed.js";
import addMedia from "../../dev/seed/addMedia.js";
import { acceptCoach, endLink } from "../../functions/src/coaching/links.js";
import { activityPath } from "../../shared/activities/paths.js";
import { recentHealthPath } from "../../shared/health/summary.js";
import { assignedPlansBetween, openLinksAsCoach } from "../../shared/queries/coaching.js";
import { followedActivitiesByStart } from "../../shared/queries/social.js";
import { circlePath } from "../../shared/social/circle.js";
import { addPlan, linkCoach, TWO_REPEATS } from "../support/coaching.js";
import openMediaPhone from "../support/mediaPhone.js";
import { callAs, eventually, isolatedContext, newAthlete } from "../support/server.js";
import { addRun, follow } from "../support/social.js";

const context = isolatedContext();
const DAY = "2026-06-01";
const MARKS = { activity: "Secret session", plan: TWO_REPEATS.name, health: "Secret night", photo: "Secret photo" };
let viewer;
let athlete;
let phone;
let stopFollowing;

beforeEach(async () => {
    [viewer, athlete] = await Promise.all([newAthlete(context), newAthlete(context)]);
    phone = await openMediaPhone(context, viewer);
});
afterEach(() => {
    stopFollowing();
    closeAllSources();
    phone.close();
});

const statusesOf = (sources) => sources.map((source) => liveSources.getState()[keyOf(source)]?.status);
const untilAll = (sources, status) => eventually(() => assert.deepEqual([...new Set(statusesOf(sources))], [status]));

/** Waits until files and open screens hold just these kinds of the athlete's data. */
const untilHeld = (...kinds) =>
    eventually(async () => {
        await untilCopiesStored();
        const held = [...phone.device.disk.texts.values(), JSON.stringify(liveSources.getState())].join();
        const isHeld = (mark) => held.includes(mark) || held.includes(btoa(mark));
        assert.deepEqual(
            Object.keys(MARKS).filter((kind) => isHeld(MARKS[kind])),
            kinds,
        );
    });

function startApp() {
    stopFollowing = followAccess();
    return untilAll([circlePath(viewer.id), openLinksAsCoach({ uid: viewer.id })], "ready");
}

/** Makes the viewer the athlete's coach, and opens everything that a coach sees. */
async function openAsCoach() {
    const { id: activityId } = await addRun(context, athlete, { title: MARKS.activity, visibility: "followers" });
    const attachment = await addMedia(context, activityId, { file: Buffer.from(MARKS.photo) });
    await linkCoach(context, viewer, athlete, { sharesHealth: true });
    await addPlan(context, { workout: TWO_REPEATS, athlete, coach: viewer, date: DAY });
    await context.db.doc(recentHealthPath(athlete.id)).set({ mark: MARKS.health });

    const sources = [
        activityPath(activityId),
        followedActivitiesByStart({ ownerIds: [athlete.id], sinceAt: 0 }),
        assignedPlansBetween({ uid: athlete.id, coachId: viewer.id, fromDay: DAY, toDay: DAY }),
        recentHealthPath(athlete.id),
    ];
    for (const source of sources) openSource(source);
    const options = { signal: new AbortController().signal, onProgress() {} };
    await loadMediaFile(attachment, await loadMediaRecord(attachment), options);
    await untilAll(sources, "ready");
    await untilHeld("activity", "plan", "health", "photo");
    return sources;
}

test("health leaves a coach's phone with the athlete's switch, and the rest, photos too, with the link", async () => {
    const sources = await openAsCoach();
    await startApp();
    await acceptCoach(context, viewer.id, athlete.id, false);
    await untilHeld("activity", "plan", "photo");
    await endLink(context, viewer.id, athlete.id);
    await untilAll(sources, "denied");
    await untilHeld();
});

test("it all leaves a phone that was killed before it had heard of the link", async () => {
    await openAsCoach();
    closeAllSources();
    await endLink(context, viewer.id, athlete.id);
    await startApp();
    await untilHeld();
});

test("a former coach who follows keeps only activities, until they are removed as a follower", async () => {
    await follow(context, viewer, athlete);
    await openAsCoach();
    const selection = { view: "newest-all", uid: viewer.id, sort: "newest", sinceAt: 0, following: [athlete.id] };
    const pages = [];
    const feed = watchFeed(selection, { onCopy() {}, onAnswer: ({ rows }) => pages.push(rows) });
    await eventually(() => assert.equal(pages.at(-1)?.[0].title, MARKS.activity));
    feed.stop();
    await startApp();
    await endLink(context, viewer.id, athlete.id);
    await untilHeld("activity", "photo");

    stopFollowing();
    closeAllSources();
    await callAs(context, athlete.id, "removeFollower", { athleteId: viewer.id });
    await startApp();
    await untilHeld();
});
