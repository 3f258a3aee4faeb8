import readRows from "../../functions/src/common/readRows.js";
import { startFollow } from "../../functions/src/social/ties/follows.js";
import { followedActivitiesByStart } from "../../shared/queries/social.js";
import { CHALLENGE, CLUB } from "../../shared/social/groups.js";
import { addDays, DAY_MS, instantAt, MINUTE_MS } from "../../shared/time/days.js";
import addActivity from "./addActivity.js";
import { DEMO_HOME, demoDraft } from "./demoDrafts.js";
import { addComment, addGroup, follow, giveKudos, likeComment } from "./socialActions.js";

// In the order of `demo.friends`. An activity is [days ago, hour, kind, title, notes].
const FRIENDS = [
    {
        bio: "Chasing a faster 10 km, one early alarm at a time.",
        activities: [
            [1, 18, "intervalRun", "Track night", "The last two hurt, but the splits held."],
            [3, 7, "easyRun", "Easy miles before work"],
            [6, 9, "longRun", "Long one by the river"],
        ],
    },
    {
        bio: "Hills first, coffee after.",
        activities: [
            [1, 10, "longRide", "The long way round", "Headwind out, tailwind home."],
            [4, 17, "intervalRide", "Threshold repeats"],
            [5, 12, "easyRun", "A cyclist goes running"],
        ],
    },
    {
        bio: "Happiest in cold water.",
        activities: [
            [2, 7, "poolSwim", "Early lengths"],
            [5, 8, "openWaterSwim", "Round the buoys"],
        ],
    },
    {
        bio: "Three sports, one laundry basket.",
        activities: [
            [2, 17, "tempoRun", "Tempo on tired legs"],
            [4, 8, "triathlon", "Practice triathlon", "Finally a clean first transition."],
            [8, 18, "strength", "Legs and core"],
        ],
    },
];

// Across town, so that no friend's track points at the demo athlete's door.
const MEETING_POINT = { lat: DEMO_HOME.lat + 0.03, lng: DEMO_HOME.lng - 0.05 };

const at = (context, instant) => ({ ...context, clock: { now: () => Math.min(instant, context.clock.now()) } });

const minutesAfter = (context, { startAt, elapsedSec }, minutes) =>
    at(context, startAt + elapsedSec * 1000 + minutes * MINUTE_MS);

async function addFriend(context, athlete, { bio, activities }, today) {
    await context.db.doc(`profiles/${athlete.id}`).update({ bio });
    const added = [];
    for (const [daysAgo, hour, kind, title, notes = ""] of activities) {
        const startAt = instantAt(addDays(today, -daysAgo), hour * 60 + 7 * daysAgo, athlete.timeZone);
        const draft = demoDraft(kind, { startAt, seed: hour + daysAgo, home: MEETING_POINT });
        const visibility = added.length === 0 ? "public" : "followers";
        added.push(await addActivity(context, { draft, athlete, fields: { title, notes, visibility } }));
    }
    return added;
}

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
            { name: "Demo Multisport Club", sport: null },
            "Every session counts.",
            [triathlete, athlete, runner, cyclist, swimmer],
        ],
        [CLUB, { name: "Demo Hill Riders", sport: "cycling" }, "Up first, coffee later.", [cyclist, triathlete]],
        [
            CHALLENGE,
            { title: "Demo Running Month", sport: "running", metric: "distance", target: 150_000, ...dates },
            "Thirty days of steady running.",
            [runner, athlete, cyclist, triathlete],
        ],
        [
            CHALLENGE,
            { title: "Demo Twenty Sessions", sport: null, metric: "count", target: 20, ...dates },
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
    const { athlete, coach, friends, today } = demo;
    const [runner, cyclist, swimmer, triathlete] = friends;
    const circle = [athlete, coach, runner, cyclist, triathlete];

    const theirs = await Promise.all(friends.map((friend, index) => addFriend(context, friend, FRIENDS[index], today)));
    const own = await readRows(context.db, followedActivitiesByStart({ ownerIds: [athlete.id], sinceAt: 0, limit: 2 }));
    await addFollows(context, circle, swimmer);

    const liked = [...own, ...theirs.flat().filter(({ ownerId }) => ownerId !== swimmer.id)];
    await Promise.all(liked.map((activity, index) => addKudos(context, circle, activity, [2, 1, 3, 1, 4][index % 5])));
    await addTalk(context, theirs[0][0], [
        [triathlete, "Those splits are so even. What was the recovery?", runner],
        [runner, `Two minutes of jogging. @${athlete.handle} are you in next week?`, triathlete, cyclist],
    ]);
    if (own.length > 0) await addTalk(context, own[0], [[cyclist, "You made that look easy.", runner]]);
    await addGroups(context, demo);
}
