import { inviteAthlete } from "../../functions/src/coaching/links.js";
import { settleResults } from "../../functions/src/coaching/settleResults.js";
import syncPlan from "../../functions/src/coaching/syncPlan.js";
import tellAthlete from "../../functions/src/coaching/tellAthlete.js";
import readRows from "../../functions/src/common/readRows.js";
import { combineLaps } from "../../shared/analysis/laps.js";
import { roundToStep } from "../../shared/arithmetic.js";
import { lapsOf, logOfDays } from "../../shared/queries/activities.js";
import { SPORTS } from "../../shared/sports.js";
import { addDays, instantAt } from "../../shared/time/days.js";
import addActivity from "./addActivity.js";
import { addPlan, linkCoach } from "./coachingActions.js";
import { demoDraft } from "./demoDrafts.js";
import { raceWarmUp, steady, swimSet, tempoRun, thresholdRide, trackRepeats } from "./demoWorkouts.js";

const EASY_RUN = steady("Easy run", "running", 45);
const LONG_RIDE = steady("Long ride", "cycling", 180);

/** A workout that the activity could have been the answer to. */
function workoutBehind({ sport, movingSec }, laps) {
    const work = laps.filter(({ zone }) => zone === "interval");
    if (work.length === 0)
        return steady(`Steady ${SPORTS[sport].noun.toLowerCase()}`, sport, roundToStep(movingSec / 60, 5));
    if (sport === "cycling") return thresholdRide({ times: work.length, minutes: work[0].durationSec / 60 });
    const { speedMps, distanceM } = combineLaps(work);
    const paceSec = roundToStep(1000 / speedMps, 5);
    return work.length > 1 ? trackRepeats({ paceSec }) : tempoRun({ paceSec, distanceM: roundToStep(distanceM, 1000) });
}

async function plansBehind({ db }, uid, today) {
    const activities = await readRows(db, logOfDays({ uid, fromDay: addDays(today, -9), toDay: addDays(today, -1) }));
    const planOf = async (activity) => ({
        date: activity.day,
        workout: workoutBehind(activity, await readRows(db, lapsOf({ activityId: activity.id }))),
    });
    return Promise.all(activities.filter(({ sport }) => ["running", "cycling"].includes(sport)).map(planOf));
}

/** Plans the athlete's last days after the fact, and `others` as `[days from today, workout]`. Returns the last plan. */
async function fillCalendar(context, { coach, today }, athlete, others) {
    const wanted = [
        ...(await plansBehind(context, athlete.id, today)),
        ...others.map(([days, workout]) => ({ date: addDays(today, days), workout })),
    ];
    const plans = await Promise.all(wanted.map((plan) => addPlan(context, { ...plan, athlete, coach })));
    await Promise.all(plans.map(({ id }) => syncPlan(context, athlete.id, id)));
    for (const { date } of plans.filter((plan) => plan.date < today)) await settleResults(context, athlete.id, date);
    return plans.at(-1);
}

function addTemplates({ db, clock }, { id: uid }, workouts) {
    const templates = db.collection(`users/${uid}/workoutTemplates`);
    return Promise.all(
        workouts.map((workout, age) => templates.add({ ...workout, importId: null, editedAt: clock.now() - age })),
    );
}

export default async function seed(context, demo) {
    const { athlete, coach, friends, today } = demo;
    const [runner, cyclist, swimmer, triathlete] = friends;

    // The cyclist needs attention: one workout missed, and one done in private, which looks the same to the coach.
    const draft = demoDraft("ride", { startAt: instantAt(addDays(today, -3), 18 * 60, cyclist.timeZone) });
    await addActivity(context, { draft, athlete: cyclist, fields: { title: "Just for me", visibility: "private" } });

    const [latest] = await Promise.all([
        fillCalendar(context, demo, athlete, [
            [0, raceWarmUp()],
            [1, swimSet()],
            [2, LONG_RIDE],
            [4, thresholdRide()],
        ]),
        fillCalendar(context, demo, runner, [
            [1, EASY_RUN],
            [3, tempoRun()],
        ]),
        fillCalendar(context, demo, cyclist, [
            [-2, thresholdRide()],
            [1, LONG_RIDE],
        ]),
        fillCalendar(context, demo, triathlete, [
            [0, swimSet()],
            [2, thresholdRide()],
        ]),
        addTemplates(context, coach, [trackRepeats(), thresholdRide(), tempoRun(), swimSet(), EASY_RUN, LONG_RIDE]),
        addTemplates(context, athlete, [tempoRun(), EASY_RUN]),
    ]);
    for (const coached of [athlete, runner, cyclist, triathlete]) {
        await linkCoach(context, coach, coached, { sharesHealth: coached !== triathlete });
    }
    await inviteAthlete(context, coach.id, swimmer.id);
    await tellAthlete(context, latest.id, null, latest);
}
