import assert from "node:assert/strict";
import { test } from "node:test";
import { readCircle } from "../../functions/src/social/ties/circles.js";
import { MOST_FOLLOWED, tieWith } from "../../shared/social/circle.js";
import { dumpDatabase, newAthlete } from "../support/server.js";
import { addComment, addRun, follow, giveKudos, openCommunity } from "../support/social.js";

const ENDINGS = ["unfollowAthlete", "removeFollower", "unblockAthlete"];

async function openPair() {
    const community = await openCommunity(2);
    const { context, athletes, read } = community;
    return {
        ...community,
        ana: athletes[0],
        ben: athletes[1],
        tie: async (one, other) => tieWith(await readCircle(context.db, one.id), other.id),
        async counts({ id }) {
            const { followerCount, followingCount } = await read(`profiles/${id}`);
            return [followerCount, followingCount];
        },
    };
}

test("a follow waits for approval, and repeated calls count it once", async () => {
    const { ana, ben, call, tie, counts, newsOf } = await openPair();
    assert.deepEqual(await call(ana, "followAthlete", ben), { status: "requested" });
    await call(ana, "followAthlete", ben);
    assert.deepEqual(
        [await tie(ana, ben), await counts(ben), await newsOf(ben)],
        ["requested", [0, 0], ["followRequest"]],
    );
    await assert.rejects(call(ana, "approveFollower", ben), /withdrawn/);

    await Promise.all([call(ben, "approveFollower", ana), call(ben, "approveFollower", ana)]);
    assert.deepEqual([await tie(ana, ben), await counts(ana), await counts(ben)], ["following", [0, 1], [1, 0]]);
    assert.deepEqual([await newsOf(ana), await newsOf(ben)], [["followApproved"], ["follow"]]);

    await call(ben, "removeFollower", ana);
    await call(ana, "unfollowAthlete", ben);
    assert.deepEqual([await tie(ana, ben), await counts(ana), await counts(ben)], [null, [0, 0], [0, 0]]);
    assert.deepEqual([await newsOf(ana), await newsOf(ben)], [[], []]);
});

test("with approval off a follow starts at once", async () => {
    const { context, ana, ben, call, counts } = await openPair();
    await context.db.doc(`profiles/${ben.id}`).update({ approvesFollowers: false });
    assert.deepEqual(await call(ana, "followAthlete", ben), { status: "active" });
    assert.deepEqual(await counts(ben), [1, 0]);
});

test("following oneself, nobody, a path or one too many is refused", async () => {
    const { context, ana, ben, call } = await openPair();
    await assert.rejects(call(ana, "followAthlete", ana), /your own account/);
    await assert.rejects(call(ana, "followAthlete", { id: "nobody" }), /no longer on Tercet/);
    await assert.rejects(call(ana, "followAthlete", { id: "a/inbox/b" }), /not a valid id/);
    const following = Array.from({ length: MOST_FOLLOWED }, (_, index) => `athlete${index}`);
    await context.db.doc(`circles/${ana.id}`).set({ following });
    await assert.rejects(call(ana, "followAthlete", ben), /at most 1,000 athletes/);
});

test("a block ends follows, deletes what the two exchanged, and bars follows both ways until it is lifted", async () => {
    const { context, ana, ben, call, read, tie, counts, newsOf } = await openPair();
    await follow(context, ana, ben);
    await follow(context, ben, ana);
    const [anasRun, bensRun] = [await addRun(context, ana), await addRun(context, ben)];
    await giveKudos(context, ana, bensRun);
    const comment = await addComment(context, ben, anasRun, "Slow");

    await call(ana, "blockAthlete", ben);
    await call(ben, "unblockAthlete", ana);
    assert.deepEqual([await tie(ana, ben), await tie(ben, ana)], ["blocked", "blockedBy"]);
    assert.deepEqual(
        [await counts(ana), await counts(ben), await newsOf(ana), await newsOf(ben)],
        [[0, 0], [0, 0], [], []],
    );
    assert.deepEqual([await read(comment.path), await read(`activities/${bensRun.id}/kudos/${ana.id}`)], [null, null]);
    await assert.rejects(call(ana, "followAthlete", ben), /can't follow/);
    await assert.rejects(call(ben, "followAthlete", ana), /can't follow/);

    await call(ana, "unblockAthlete", ben);
    assert.deepEqual(await call(ben, "followAthlete", ana), { status: "requested" });
});

test("a third athlete can neither answer, end nor lift what is between two others", async () => {
    const { context, ana, ben, call, tie } = await openPair();
    const outsider = await newAthlete(context);

    async function assertUntouchable() {
        const before = await dumpDatabase(context.db);
        for (const athlete of [ana, ben]) {
            await assert.rejects(call(outsider, "approveFollower", athlete), { code: "not-found" });
            for (const name of ENDINGS) await call(outsider, name, athlete);
        }
        for (const name of [...ENDINGS, "followAthlete", "approveFollower", "blockAthlete"]) {
            await assert.rejects(call(outsider, name, ben, { uid: ana.id }), { code: "invalid-argument" });
            await assert.rejects(call({ id: "deleted" }, name, ben), { code: "permission-denied" });
        }
        assert.deepEqual(await dumpDatabase(context.db), before);
    }

    await follow(context, ana, ben);
    await call(ben, "followAthlete", ana);
    await assertUntouchable();
    await call(outsider, "blockAthlete", ben);
    assert.deepEqual([await tie(ana, ben), await tie(ben, ana)], ["following", "requested"]);
    await call(ana, "blockAthlete", ben);
    await call(outsider, "unblockAthlete", ben);
    await assertUntouchable();
    assert.equal(await tie(ben, ana), "blockedBy");
});

test("a report keeps the reported words, must name their real author, and is only for those who can see them", async () => {
    const { context, ana, ben, call, read } = await openPair();
    const { id: commentId, activityId, path } = await addComment(context, ben, await addRun(context, ana), "Buy now");
    const report = { comment: { activityId, commentId }, reason: "spam", note: " Again " };
    await call(ana, "reportAthlete", ben, report);
    const { athleteId, subject, reportedText, note } = await read(`reports/${ana.id}_${commentId}`);
    assert.deepEqual([athleteId, subject, reportedText, note], [ben.id, path, "Buy now", "Again"]);
    const outsider = await newAthlete(context);
    await assert.rejects(call(outsider, "reportAthlete", ben, report), { code: "permission-denied" });
    await assert.rejects(call(ana, "reportAthlete", outsider, report), /comment is gone/);
    await assert.rejects(call(ana, "reportAthlete", ben, { reason: "rude", note: "" }), /Choose a reason/);
});
