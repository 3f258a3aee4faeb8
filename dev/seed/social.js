import readRows from "../../functions/src/common/readRows.js";
import { startFollow } from "../../functions/src/social/ties/follows.js";
import { profilePath } from "../../shared/account/paths.js";
import { followedActivitiesByStart } from "../../shared/queries/social.js";
import { CHALLENGE, CLUB } from "../../shared/social/groups.js";
import { addDays, DAY_MS, MINUTE_MS } from "../../shared/time/days.js";
import addCompanions from "./addCompanions.js";
import { addComment, addGroup, follow, giveKudos, likeComment } from "./socialActions.js";

const at = (context, instant) => ({ ...context, clock: { now: () => Math.min(instant, context.clock.now()) } });

const minutesAfter = (context, { startAt, elapsedSec }, minutes) =>
    at(context, startAt + elapsedSec * 1000 + minutes * MINUTE_MS);

/** Everyone in `circle` follows everyone else. The swimmer's request to the athlete is left to be answered. */
async function addFollows(context, circle, swimmer) {
    const weeksAgo = at(context, context.clock.now() - 20 * DAY_MS);
    for (const follower of circle) {
        for (const followee of circle.filter((other) => other !== follower)) await follow(weeksAgo, follower, followee);
    }
    await follow(weeksAgo, circle[0], swimmer);
    await Promise.all(circle.map(({ id }) => context.db.recursiveDelete(context.db.collection(`users/${id}/inbox`))));
    await startFollow(context, swimmer.id, circle[0].id);
}

async function addKudos(context, circle, activity, count) {
    const givers = circle.filter(({ id }) => id !== activity.ownerId).reverse();
    for (const [turn, giver] of givers.slice(0, count).entries()) {
        await giveKudos(minutesAfter(context, activity, 10 + 25 * turn), giver, activity);
    }
}

async function addTalk(context, activity, lines) {
    for (const [turn, [author, text, ...likers]] of lines.entries()) {
        const then = minutesAfter(context, activity, 20 + 15 * turn);
        const comment = await addComment(then, author, activity, text);
        for (const liker of likers) await likeComment(then, liker, comment);
    }
}

function addGroups(context, { athlete, friends, today }) {
    const [runner, cyclist, swimmer, triathlete] = friends;
    const dates = { startDate: addDays(today, -13), endDate: addDays(today, 16) };
    const groups = [
        [
            CLUB,
            { name: "Riverside Multisport", sport: null },
            "Every session counts.",
            [triathlete, athlete, runner, cyclist, swimmer],
        ],
        [CLUB, { name: "Sunday Hill Riders", sport: "cycling" }, "Up first, coffee later.", [cyclist, triathlete]],
        [
            CHALLENGE,
            { title: "Run the Month", sport: "running", metric: "distance", target: 150_000, ...dates },
            "Thirty days of steady running.",
            [runner, athlete, cyclist, triathlete],
        ],
        [
            CHALLENGE,
            { title: "Twenty Sessions", sport: null, metric: "count", target: 20, ...dates },
            "Just keep showing up.",
            [swimmer, runner],
        ],
    ];
    return Promise.all(
        groups.map(([kind, terms, description, members]) =>
            addGroup(context, kind, { ...terms, description }, members),
        ),
    );
}

export default async function seedSocial(context, demo) {
    const { athlete, coach, friends } = demo;
    const [runner, cyclist, swimmer, triathlete] = friends;
    const circle = [athlete, coach, runner, cyclist, triathlete];

    const theirs = await addCompanions(context, demo);
    const own = await readRows(context.db, followedActivitiesByStart({ ownerIds: [athlete.id], sinceAt: 0, limit: 5 }));
    await context.db.doc(profilePath(athlete.id)).update({ bio: "A runner, slowly turning into a triathlete." });
    await addFollows(context, circle, swimmer);

    const liked = [...own, ...theirs.flat().filter(({ ownerId }) => ownerId !== swimmer.id)];
    await Promise.all(liked.map((activity, index) => addKudos(context, circle, activity, [4, 2, 1, 3, 2][index % 5])));
    await addTalk(context, theirs[0][0], [
        [triathlete, "Those splits are so even. What was the recovery?", runner],
        [runner, `Two minutes of jogging. @${athlete.handle} are you in next week?`, triathlete, cyclist],
    ]);
    if (own.length > 0) await addTalk(context, own[0], [[cyclist, "You made that look easy.", runner]]);
    await addGroups(context, demo);
}
