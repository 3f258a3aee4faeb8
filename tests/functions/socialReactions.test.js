import assert from "node:assert/strict";
import { test } from "node:test";
import triggers from "../../functions/src/social/triggers.js";
import { kudosPath } from "../../shared/social/reactionPaths.js";
import { dumpDatabase } from "../support/server.js";
import { addComment, addRun, follow, giveKudos, likeComment, openCommunity } from "../support/social.js";

const ARRIVED = { before: null, after: {} };
const LEFT = { before: {}, after: null };

const kudosEvent = (context, activityId, uid, change) =>
    triggers.kudosWritten.run(context, { params: { activityId, uid }, ...change });

test("the count is exact after 200 concurrent kudos, 25 removals and events that repeat or come late", async () => {
    const { context, athletes, read } = await openCommunity(1);
    const { id } = await addRun(context, athletes[0]);

    async function giveAndMaybeTakeBack(_, index) {
        const uid = `fan${index}`;
        const kudos = context.db.doc(kudosPath(id, uid));
        const deliver = (change) => kudosEvent(context, id, uid, change);
        await kudos.set({ userId: uid });
        const takesBack = index % 8 === 0;
        await Promise.all([deliver(ARRIVED), index % 3 === 0 && deliver(ARRIVED), takesBack && kudos.delete()]);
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
