import { addDays, instantAt } from "../../shared/time/days.js";
import addActivity from "./addActivity.js";
import { DEMO_HOME, demoDraft } from "./demoDrafts.js";

// `demo.friends`, then the coach. An activity is [days ago, hour, kind, title, notes]; `usual` fills the weeks before.
const COMPANIONS = [
    {
        bio: "Chasing a faster 10 km, one early alarm at a time.",
        usual: ["longRun", "intervalRun", "longRun", "tempoRun"],
        activities: [
            [1, 18, "intervalRun", "Evening 800s", "The last two hurt, but the splits held."],
            [3, 7, "easyRun", "Easy miles before work"],
            [6, 9, "longRun", "Long one by the river"],
        ],
    },
    {
        bio: "Hills first, coffee after.",
        usual: ["longRide"],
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
        usual: ["longRide", "longRun", "longRide"],
        activities: [
            [2, 17, "tempoRun", "Tempo on tired legs"],
            [4, 8, "triathlon", "Practice triathlon", "Finally a clean first transition."],
            [8, 18, "strength", "Legs and core"],
        ],
    },
    {
        bio: "Endurance coach. Easy days easy, hard days hard.",
        usual: ["easyRun", "ride", "tempoRun"],
        activities: [
            [3, 12, "easyRun", "Practising what I preach"],
            [6, 10, "ride", "Café ride"],
        ],
    },
];

// Across town, so that no friend's track points at the demo athlete's door.
const MEETING_POINT = { lat: DEMO_HOME.lat + 0.03, lng: DEMO_HOME.lng - 0.05 };

// Enough weeks for a training load to have a baseline, and for a record to mean something.
const EARLIER_DAYS = [40, 37, 34, 30, 27, 23, 20, 16, 13, 10];

async function addCompanion(context, athlete, { bio, usual, activities }, today) {
    function add(daysAgo, hour, kind, fields) {
        const startAt = instantAt(addDays(today, -daysAgo), hour * 60 + ((7 * daysAgo) % 60), athlete.timeZone);
        const fitness = 1 - daysAgo / 4000;
        const seed = daysAgo * bio.length;
        const draft = demoDraft(kind, { startAt, fitness, seed, home: MEETING_POINT, inTown: true });
        return addActivity(context, { draft, athlete, fields });
    }

    await context.db.doc(`profiles/${athlete.id}`).update({ bio });
    for (const [turn, daysAgo] of (usual ? EARLIER_DAYS : []).entries()) {
        await add(daysAgo, 9, usual[turn % usual.length], { isHistory: true });
    }
    const added = [];
    for (const session of activities.toReversed()) {
        const [daysAgo, hour, kind, title, notes = ""] = session;
        const visibility = session === activities[0] ? "public" : "followers";
        added.unshift(await add(daysAgo, hour, kind, { title, notes, visibility }));
    }
    return added;
}

/** The training of the demo athlete's friends and coach. Returns the last days' activities of each, newest first. */
export default function addCompanions(context, { friends, coach, today }) {
    return Promise.all([...friends, coach].map((one, index) => addCompanion(context, one, COMPANIONS[index], today)));
}
