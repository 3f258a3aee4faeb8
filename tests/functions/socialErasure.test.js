import assert from "node:assert/strict";
import { test } from "node:test";
import { TRIGGERS } from "../../functions/src/createFunctions.js";
import scoreActivity from "../../functions/src/social/groups/scoreActivity.js";
import settleReaction from "../../functions/src/social/reactions/settleReaction.js";
import { CHALLENGE, CLUB, groupPath } from "../../shared/social/groups.js";
import { dumpDatabase } from "../support/server.js";
import { addComment, addGroup, addRun, follow, giveKudos, likeComment, openCommunity } from "../support/social.js";

test("a deleted account is found nowhere in others' documents, and their counts and groups are put right", async () => {
    const { context, athletes, call, read } = await openCommunity(5);
    const [leaver, friend, fan, blocked, blocker] = athletes;
    await follow(context, leaver, friend);
    await follow(context, friend, leaver);
    await call(fan, "followAthlete", leaver);
    await call(leaver, "blockAthlete", blocked);
    await call(blocker, "blockAthlete", leaver);
    await call(leaver, "reportAthlete", blocked, { reason: "spam", note: "" });
    await call(blocker, "reportAthlete", leaver, { reason: "other", note: "" });

    const own = await addRun(context, leaver, { visibility: "public" });
    const friends = await addRun(context, friend, { visibility: "public" });
    await giveKudos(context, friend, own);
    const remark = await addComment(context, friend, own, `Look, @${fan.handle}`);
    await likeComment(context, fan, remark);
    const comment = { activityId: own.id, commentId: remark.path.split("/").at(-1) };
    await call(fan, "reportAthlete", friend, { reason: "spam", note: "", comment });
    await giveKudos(context, leaver, friends);
    await giveKudos(context, fan, friends);
    await likeComment(context, fan, await addComment(context, leaver, friends, `Hello @${fan.handle}`));
    const reply = await addComment(context, fan, friends, `Hello @${leaver.handle} and @${friend.handle}`);
    await likeComment(context, leaver, reply);

    const about = { description: "", sport: null };
    const terms = { title: "Today", metric: "count", target: 1, startDate: own.day, endDate: own.day };
    const club = await addGroup(context, CLUB, { ...about, name: "Shared" }, [leaver, friend]);
    const challenge = await addGroup(context, CHALLENGE, { ...about, ...terms }, [leaver, friend]);
    const lonely = await addGroup(context, CLUB, { ...about, name: "Alone" }, [leaver]);

    await call(leaver, "deleteAccount");
    const erase = () => TRIGGERS.erasureRequested.run(context, { params: { uid: leaver.id }, after: {} });
    await erase();
    await erase();
    await settleReaction(context, reply.path);
    await scoreActivity(context, { activityId: own.id, ownerId: leaver.id, before: null, after: own });

    const traces = Object.entries(await dumpDatabase(context.db)).filter((entry) =>
        JSON.stringify(entry).includes(leaver.id),
    );
    assert.deepEqual(traces, []);

    const fieldsOf = async (path, ...names) => {
        const stored = await read(path);
        return names.map((name) => stored[name]);
    };
    assert.deepEqual(await fieldsOf(`profiles/${friend.id}`, "followerCount", "followingCount"), [0, 0]);
    assert.deepEqual(await fieldsOf(`activities/${friends.id}`, "reactionCount", "commentCount"), [1, 1]);
    assert.deepEqual(await fieldsOf(reply.path, "likeCount", "mentions", "mentionHandles"), [
        0,
        [friend.id],
        [friend.handle],
    ]);
    assert.deepEqual(await fieldsOf(groupPath(CLUB, club.id), "ownerId", "memberCount"), [friend.id, 1]);
    assert.deepEqual(await fieldsOf(groupPath(CHALLENGE, challenge.id), "ownerId", "memberCount"), [friend.id, 1]);
    assert.equal(await read(groupPath(CLUB, lonely.id)), null);
});
