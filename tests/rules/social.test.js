import assert from "node:assert/strict";
import { test } from "node:test";
import { doc, getDocFromServer, getDocsFromServer, setDoc, updateDoc } from "firebase/firestore";
import buildQuery from "../../backend/data/buildQuery.js";
import { clubMembershipsOf, publicActivitiesByStart } from "../../shared/queries/social.js";
import feedQueries from "../../shared/social/feedQueries.js";
import { assertFails, assertSucceeds, openRules } from "../support/rules.js";
import { CLUB_DATA, commentBy, memberOf, reactionBy, SHARED_RUN } from "./matrix/social.js";

const { as, put, reset } = await openRules();

const write = (uid, path, data) => setDoc(doc(as(uid), path), data);
const list = (uid, spec) => getDocsFromServer(buildQuery(as(uid), spec));
const activityOf = (ownerId, visibility) => ({
    ownerId,
    visibility,
    listed: visibility !== "private",
    startAt: 1,
    reactionCount: 0,
});

test("a Feed query over 30 owners is allowed only while the viewer follows every one of them", async () => {
    const following = Array.from({ length: 30 }, (_, index) => `athlete${index}`);
    await reset({
        "circles/follower": { following },
        "activities/athlete7_run": activityOf("athlete7", "followers"),
        "activities/athlete7_secret": activityOf("athlete7", "private"),
    });
    const queries = ["newest", "reactions"].map(
        (sort) => feedQueries({ uid: "follower", following, sort, sinceAt: 0 })[1],
    );
    for (const query of queries) {
        assert.deepEqual(
            (await list("follower", query)).docs.map(({ id }) => id),
            ["athlete7_run"],
        );
    }
    await put({ "circles/follower": { following: following.slice(1), requested: ["athlete0"] } });
    for (const query of queries) await assertFails(list("follower", query));
});

test("a circle that has only some of its lists still lets its athlete see and react", async () => {
    await reset({
        "circles/stranger": { requested: ["owner"] },
        "activities/owner_run": activityOf("owner", "public"),
    });
    await assertSucceeds(list("stranger", publicActivitiesByStart({ uid: "owner", sinceAt: 0 })));
    await assertSucceeds(write("stranger", "activities/owner_run/kudos/stranger", reactionBy("stranger")));
});

test("a block stops reading, kudos, comments and likes in both directions, on public activities too", async () => {
    for (const [one, other] of [
        ["owner", "blocked"],
        ["blocked", "owner"],
    ]) {
        const [theirs, elsewhere] = [`activities/${other}_run`, `activities/stranger_run/comments/${other}_hi`];
        await reset({
            [theirs]: activityOf(other, "public"),
            "activities/stranger_run": activityOf("stranger", "public"),
            [elsewhere]: commentBy(other),
        });
        for (const [uid, expectation] of [
            [one, assertFails],
            ["stranger", assertSucceeds],
        ]) {
            await expectation(getDocFromServer(doc(as(uid), theirs)));
            await expectation(write(uid, `${theirs}/kudos/${uid}`, reactionBy(uid, other)));
            await expectation(write(uid, `${theirs}/comments/${uid}_hi`, { ...commentBy(uid), recipientId: other }));
            await expectation(write(uid, `${elsewhere}/likes/${uid}`, reactionBy(uid, other)));
        }
    }
});

test("a blocked member cannot fetch the blocker's membership, standing or progress, and still has their own", async () => {
    const pathsOf = (uid) => [
        `clubs/dawn/members/${uid}`,
        `clubs/dawn/standings/week-2027-01-04_${uid}`,
        `challenges/month/entries/${uid}`,
    ];
    await reset(
        Object.fromEntries(["owner", "blocked"].flatMap((userId) => pathsOf(userId).map((path) => [path, { userId }]))),
    );
    for (const path of pathsOf("owner")) await assertFails(getDocFromServer(doc(as("blocked"), path)));
    for (const path of pathsOf("blocked")) await assertSucceeds(getDocFromServer(doc(as("blocked"), path)));
});

test("a comment may have 1,000 characters of any script, and no more", async () => {
    await reset(SHARED_RUN);
    const post = (id, text) =>
        write("follower", `activities/owner_run/comments/follower_${id}`, commentBy("follower", text));
    await assertSucceeds(post("letters", "語".repeat(1000)));
    await assertSucceeds(post("emoji", "🎉".repeat(500)));
    await assertFails(post("long", "a".repeat(1001)));
});

test("a deleted comment can be neither posted again nor liked", async () => {
    await reset({ ...SHARED_RUN, "users/follower/tombstones/follower_gone": { deletedAt: 1 } });
    const path = "activities/owner_run/comments/follower_gone";
    await assertFails(write("follower", path, commentBy("follower")));
    await assertFails(write("owner", `${path}/likes/owner`, reactionBy("owner", "follower")));
});

test("a club needs its creator as a member, keeps its sport, and lists memberships only to their holder", async () => {
    await reset();
    await assertFails(write("owner", "clubs/dawn", CLUB_DATA));
    await assertFails(write("owner", "clubs/dawn/members/owner", memberOf("owner")));
    await put({ "clubs/dawn": CLUB_DATA, "clubs/dawn/members/owner": memberOf("owner") });
    await assertFails(updateDoc(doc(as("owner"), "clubs/dawn"), { sport: "cycling", editedAt: 6 }));
    assert.equal((await list("owner", clubMembershipsOf({ uid: "owner" }))).size, 1);
    await assertFails(list("stranger", clubMembershipsOf({ uid: "owner" })));
});
