import assert from "node:assert/strict";
import { test } from "node:test";
import social from "../../functions/src/social/index.js";
import triggers from "../../functions/src/social/triggers.js";
import { kudosPath } from "../../shared/social/reactionPaths.js";
import { dumpDatabase, eventually } from "../support/server.js";
import { addComment, addRun, follow, giveKudos, likeComment, openCommunity } from "../support/social.js";

const ARRIVED = { before: null, after: {} };
const LEFT = { before: {}, after: null };
const PATIENCE_MS = 180_000;

const kudosEvent = (context, activityId, uid, change) =>
    triggers.kudosWritten.run(context, { params: { activityId, uid }, ...change });

test("the count is exact after 200 concurrent kudos, 25 removals and events that repeat or come late", async () => {
    const { context, athletes, read } = await openCommunity(1);
    const { id } = await addRun(context, athletes[0]);

    async function giveAndMaybeTakeBack(_, index) {
        const uid = `fan${index}`;
        const kudos = context.db.doc(kudosPath(id, uid));
        // So many at once can time out on a lock. The platform then delivers the event again, and a phone its write.
        const deliver = (change) => eventually(() => kudosEvent(context, id, uid, change), PATIENCE_MS);
        const takeBack = () => eventually(() => kudos.delete(), PATIENCE_MS);
        await kudos.set({ userId: uid });
        const takesBack = index % 8 === 0;
        await Promise.all([deliver(ARRIVED), index % 3 === 0 && deliver(ARRIVED), takesBack && takeBack()]);
        if (takesBack) await Promise.all([deliver(LEFT), deliver(LEFT), deliver(ARRIVED)]);
    }

    await Promise.all(Array.from({ length: 200 }, giveAndMaybeTakeBack));
    assert.equal((await read(`activities/${id}`)).reactionCount, 175);
});

test("kudos reach the owner's inbox once, and leave it when taken back", async () => {
    const {
        context,
        athletes: [owner, fan],
        inboxOf,
    } = await openCommunity(2);
    const run = await addRun(context, owner, { title: "Hill loop" });
    await giveKudos(context, owner, run);
    await giveKudos(context, fan, run);
    await kudosEvent(context, run.id, fan.id, ARRIVED);
    const route = { name: "ActivityDetail", params: { activityId: run.id, show: "kudos" } };
    assert.deepEqual(
        (await inboxOf(owner)).map((item) => [item.actorId, item.text, item.route]),
        [[fan.id, "gave you kudos for Hill loop", route]],
    );

    await context.db.doc(kudosPath(run.id, fan.id)).delete();
    await kudosEvent(context, run.id, fan.id, LEFT);
    assert.deepEqual(await inboxOf(owner), []);
});

test("kudos for an activity that is gone revive nothing and are cleared away", async () => {
    const {
        context,
        athletes: [fan],
    } = await openCommunity(1);
    await giveKudos(context, fan, { id: "someone_gone", ownerId: "someone" });
    assert.doesNotMatch(JSON.stringify(await dumpDatabase(context.db)), /someone_gone/);
});

test("a mention must be an athlete who is not blocked, and tells only those who may see the activity", async () => {
    const { context, athletes, call, read, newsOf } = await openCommunity(5);
    const [owner, author, follower, stranger, blocker] = athletes;
    for (const athlete of [author, follower, blocker]) await follow(context, athlete, owner);
    await call(blocker, "blockAthlete", author);
    const run = await addRun(context, owner);

    const text = `@${follower.handle.toUpperCase()} @${stranger.handle} @${blocker.handle} @nobody_at_all`;
    const { mentions } = await read((await addComment(context, author, run, text)).path);
    assert.deepEqual(mentions.sort(), [follower.id, stranger.id].sort());
    const isTold = async (athlete) => (await newsOf(athlete)).includes("mention");
    assert.deepEqual(await Promise.all([follower, stranger, blocker].map(isTold)), [true, false, false]);
    assert.ok((await newsOf(owner)).includes("comment"));

    const secret = await addRun(context, owner, { startAt: run.startAt - 86_400_000, visibility: "private" });
    await addComment(context, owner, secret, `@${author.handle}`);
    assert.equal(await isTold(author), false);
});

test("a mention leaves the inbox of whoever loses sight of the activity", async () => {
    const { context, athletes, call, newsOf } = await openCommunity(5);
    const [owner, author, follower, stranger, blocked] = athletes;
    await follow(context, follower, owner);
    let run = await addRun(context, owner, { visibility: "public" });
    const named = [owner, follower, stranger, blocked];
    await addComment(context, author, run, named.map(({ handle }) => `@${handle}`).join(" "));
    const told = () => Promise.all(named.map(async (athlete) => (await newsOf(athlete)).includes("mention")));

    async function narrow(changes) {
        const before = run;
        run = { ...before, ...changes };
        await context.db.doc(`activities/${run.id}`).update(changes);
        await social.onActivity(context, { activityId: run.id, ownerId: owner.id, before, after: run });
        return told();
    }

    await call(owner, "blockAthlete", blocked);
    assert.deepEqual(await told(), [true, true, true, false]);
    assert.deepEqual(await narrow({ visibility: "followers" }), [true, true, false, false]);
    assert.deepEqual(await narrow({ visibility: "private", listed: false }), [true, false, false, false]);
});

test("a follower who is removed loses the news of what they can no longer see, and gets no more", async () => {
    const { context, athletes, call, inboxOf } = await openCommunity(2);
    const [owner, follower] = athletes;
    await follow(context, follower, owner);
    const open = await addRun(context, owner, { title: "Open", visibility: "public" });
    const close = await addRun(context, owner, { title: "Close" });
    for (const run of [open, close]) await addComment(context, owner, run, `@${follower.handle} meet at my door`);
    const reply = await addComment(context, follower, close, "Will do");
    const texts = async () => (await inboxOf(follower)).map(({ text }) => text);

    await call(owner, "removeFollower", follower);
    assert.deepEqual(await texts(), ["mentioned you on Open"]);
    await likeComment(context, owner, reply);
    assert.deepEqual(await texts(), ["mentioned you on Open"]);
});

test("a like under an activity that has turned private is not told to the comment's author", async () => {
    const { context, athletes, newsOf } = await openCommunity(2);
    const [owner, author] = athletes;
    const run = await addRun(context, owner, { visibility: "public" });
    const comment = await addComment(context, author, run, "Nice");
    await context.db.doc(`activities/${run.id}`).update({ visibility: "private", listed: false });
    await likeComment(context, owner, comment);
    assert.deepEqual(await newsOf(author), []);
});

test("the server honours only the first 10 mentions", async () => {
    const {
        context,
        athletes: [owner, ...others],
        read,
    } = await openCommunity(12);
    const text = others.map(({ handle }) => `@${handle}`).join(" ");
    const { mentions } = await read((await addComment(context, owner, await addRun(context, owner), text)).path);
    assert.deepEqual(
        mentions.sort(),
        others
            .slice(0, 10)
            .map(({ id }) => id)
            .sort(),
    );
});

test("only the activity's owner removes another's comment, and its likes, count and news go with it", async () => {
    const {
        context,
        athletes: [owner, author, fan],
        call,
        read,
        newsOf,
    } = await openCommunity(3);
    const run = await addRun(context, owner, { visibility: "public" });
    const comment = await addComment(context, author, run, "First");
    await likeComment(context, fan, comment);
    assert.deepEqual([(await read(`activities/${run.id}`)).commentCount, (await read(comment.path)).likeCount], [1, 1]);
    assert.deepEqual(await newsOf(author), ["like"]);

    const params = { activityId: run.id, commentId: comment.id };
    await assert.rejects(call(fan, "removeComment", null, params), /only from your own activities/);
    await call(owner, "removeComment", null, params);
    await triggers.commentWritten.run(context, { params, ...LEFT });
    await triggers.likeWritten.run(context, { params: { ...params, uid: fan.id }, ...LEFT });
    assert.equal((await read(`activities/${run.id}`)).commentCount, 0);
    const traces = Object.entries(await dumpDatabase(context.db)).filter((entry) =>
        JSON.stringify(entry).includes(comment.id),
    );
    assert.deepEqual(
        traces.map(([path]) => path),
        [`users/${author.id}/tombstones/${comment.id}`],
    );
});
