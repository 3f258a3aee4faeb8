import assert from "node:assert/strict";
import { test } from "node:test";
import { profilePath } from "../../../shared/account/paths.js";
import { activityPath } from "../../../shared/activities/paths.js";
import { planPath } from "../../../shared/coaching/plans.js";
import { accessTo, askedForBy } from "../../../shared/data/access.js";
import { recentHealthPath } from "../../../shared/health/summary.js";
import { mediaPath } from "../../../shared/media/attachments.js";
import { lapsOf } from "../../../shared/queries/activities.js";
import * as coaching from "../../../shared/queries/coaching.js";
import * as social from "../../../shared/queries/social.js";

const ABOUT_ANA = {
    uid: "ana",
    ownerIds: ["ana"],
    activityId: "ana_1",
    commentId: "bo_2",
    coachId: "me",
    mediaId: "p",
};
const keysOf = (...queries) => queries.map((query) => JSON.stringify(query(ABOUT_ANA)));

test("each path and query for another athlete's data is known for what it asks", () => {
    const parts = {
        activities: [
            activityPath("ana_1"),
            mediaPath(ABOUT_ANA),
            ...keysOf(lapsOf, social.commentsOn, social.kudosOn, social.likesOn),
            ...keysOf(social.followedActivitiesByStart, social.publicActivitiesByStart, social.listedActivitiesBetween),
        ],
        training: [planPath("ana", "plan"), ...keysOf(coaching.assignedPlansBetween, coaching.assignedPlansDoneIn)],
        health: [recentHealthPath("ana")],
    };
    for (const [part, keys] of Object.entries(parts)) {
        for (const key of keys) assert.deepEqual(askedForBy(key), { ownerId: "ana", part }, key);
    }
    for (const key of [profilePath("ana"), ...keysOf(social.clubsOwnedBy, coaching.openLinksAsCoach)]) {
        assert.equal(askedForBy(key), null, key);
    }
});

test("a follow grants activities, a link training too, and only the athlete's switch their health", () => {
    const accessWith = (circle, link) => {
        const ties = { uid: "me", circle, coachLinks: link ? [{ athleteId: "ana", ...link }] : [] };
        return ["activities", "training", "health"].map((part) => accessTo({ ownerId: "ana", part }, ties)).join(" ");
    };
    assert.equal(accessWith(null), "public barred barred");
    assert.equal(accessWith({ requested: ["ana"] }, { status: "invited" }), "public barred barred");
    assert.equal(accessWith({ blockedBy: ["ana"] }), "barred barred barred");
    assert.equal(accessWith({ following: ["ana"] }), "granted barred barred");
    assert.equal(accessWith(null, { status: "active", sharesHealth: false }), "granted granted barred");
    assert.equal(accessWith(null, { status: "active", sharesHealth: true }), "granted granted granted");
});
