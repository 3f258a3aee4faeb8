// Each row changes a steady life so that it holds one pattern. The labels are model-labelled: a model wrote the rows.
import { predictedSec } from "../../../shared/progress/predictions.js";
import { addDays, dayRange, daysBetween, weekStart } from "../../../shared/time/days.js";
import historyOn, { speedOf } from "./historyOn.js";
import steadyLife, { sessionOf } from "./steadyLife.js";

const [HALF_M, MARATHON_M] = [21_097.5, 42_195];

const isWithin = (life, count) => (row) => daysBetween(row.day ?? row.date, life.today) < count;
const lastSessions = (life, dayCount) => life.sessions.filter(isWithin(life, dayCount));
const lastMornings = (life, dayCount) => life.mornings.filter(isWithin(life, dayCount));
const runsOf = (life) => life.sessions.filter(({ sport }) => sport === "running");

function drop(life, sessions) {
    life.sessions = life.sessions.filter((session) => !sessions.includes(session));
}

function addRace(life, daysAhead, fields) {
    const date = addDays(life.today, daysAhead);
    life.races.push({ id: "race", name: "Town Race", sport: "running", targetSec: null, ticks: {}, date, ...fields });
}

function addTargetRace(life, share) {
    const distanceM = life.random.pick([5000, 10_000, HALF_M]);
    const targetSec = Math.round(share * predictedSec(historyOn(life).predictions.effort, distanceM));
    addRace(life, life.random.whole(10, 56), { distanceM, targetSec });
}

function addRunningGoal(life, share) {
    const totalM = runsOf(life).reduce((sum, run) => sum + run.minutes * 60 * speedOf(life, run), 0);
    const target = Math.round((share * totalM * 7) / life.mornings.length);
    life.goals.push({ id: "goal", sport: "running", metric: "distance", target });
}

const workoutFor = ({ day, sport }, isDone) => ({ date: day, name: "Session", sport, isDone });

const PLANTS = {
    loadSpike(life, { between }) {
        const factor = between(1.9, 2.5);
        for (const session of lastSessions(life, 7)) session.minutes *= factor;
    },
    noRestDay(life, { whole }) {
        const days = dayRange(addDays(life.today, -whole(11, 16)), life.today);
        const free = days.filter((day) => !life.sessions.some((session) => session.day === day));
        life.sessions.push(...free.map((day) => sessionOf(life, "easy", day)));
    },
    monotony(life, { whole }) {
        const count = whole(8, 10);
        drop(life, lastSessions(life, count));
        const days = dayRange(addDays(life.today, 1 - count), life.today);
        life.sessions.push(...days.map((day) => sessionOf({ ...life, volume: life.volume * 1.6 }, "easy", day)));
    },
    lowHrv(life, { between, whole }) {
        const factor = between(0.7, 0.82);
        for (const morning of lastMornings(life, whole(5, 8))) morning.hrvMs *= factor;
    },
    raisedRestingHr(life, { between, whole }) {
        const beats = between(6, 10);
        for (const morning of lastMornings(life, whole(3, 5))) morning.restingHr += beats;
    },
    sleepDebt(life, { between, whole }) {
        const lostMin = between(75, 130);
        for (const morning of lastMornings(life, whole(5, 8))) morning.sleepMin -= lostMin;
    },
    easyTooHard(life, { between, bell }) {
        const share = between(0.76, 0.81);
        for (const run of runsOf(life).filter(isWithin(life, 24))) run.share = share + bell(0.025);
    },
    fresh(life, { between, whole }) {
        const factor = between(0.35, 0.6);
        for (const session of lastSessions(life, whole(6, 8))) session.minutes *= factor;
        for (const morning of lastMornings(life, 4)) {
            morning.hrvMs *= 1.12;
            morning.restingHr -= 2;
            morning.sleepMin += 20;
            morning.isWorn = true;
        }
    },
    fadingFitness(life, { chance, whole }) {
        const sessions = lastSessions(life, whole(18, 28));
        for (const session of sessions) session.minutes *= 0.6;
        drop(
            life,
            sessions.filter(() => chance(0.5)),
        );
    },
    betterPace(life, { between }) {
        const gain = between(0.06, 0.1);
        for (const run of runsOf(life)) {
            run.paceLuck *= 1 + gain * Math.max(0, 1 - daysBetween(run.day, life.today) / 56);
        }
    },
    neglectedDiscipline(life, { pick, whole }) {
        addRace(life, whole(21, 70), { sport: "triathlon", distanceM: pick([25_750, 51_500, 113_000]) });
        const neglected = pick(["swimming", "cycling", "running"]);
        drop(
            life,
            lastSessions(life, whole(16, 30)).filter(({ sport }) => sport === neglected),
        );
    },
    shortLongRun(life, { between, pick, whole }) {
        const distanceM = pick([HALF_M, MARATHON_M]);
        addRace(life, whole(22, 49), { distanceM });
        const longestM = distanceM * between(0.3, 0.45);
        for (const run of runsOf(life)) run.minutes = Math.min(run.minutes, longestM / speedOf(life, run) / 60);
    },
    taper(life, { pick, whole }) {
        const [distanceM, daysAhead] = pick([
            [HALF_M, whole(5, 9)],
            [MARATHON_M, whole(7, 14)],
        ]);
        addRace(life, daysAhead, { distanceM });
    },
    behindTarget: (life, { between }) => addTargetRace(life, between(0.86, 0.95)),
    onTarget: (life, { between }) => addTargetRace(life, between(1.01, 1.08)),
    raceWeek: (life, { pick, whole }) => addRace(life, whole(1, 6), { distanceM: pick([5000, 10_000, HALF_M]) }),
    raceRecovery(life, { pick, whole }) {
        const [daysAgo, distanceM] = [whole(1, 2), pick([10_000, HALF_M, MARATHON_M])];
        addRace(life, -daysAgo, { distanceM });
        drop(life, lastSessions(life, daysAgo + 1));
        const race = { ...sessionOf(life, "hard", addDays(life.today, -daysAgo)), share: 0.86 };
        life.sessions.push({ ...race, minutes: distanceM / speedOf(life, race) / 60 });
    },
    underFuelling(life, { between, bell }) {
        const share = between(0.58, 0.72);
        const { loads } = historyOn(life);
        const usualLoad = Object.values(loads).reduce((sum, load) => sum + load) / Object.keys(loads).length;
        for (const eaten of life.diet.filter(isWithin(life, 22))) {
            if (loads[eaten.day] >= 0.9 * usualLoad) eaten.eatenShare = share + bell(0.06);
        }
    },
    goalAtRisk(life, { between }) {
        addRunningGoal(life, between(1, 1.15));
        drop(
            life,
            runsOf(life).filter(({ day }) => day >= weekStart(life.today)),
        );
    },
    missedWorkouts(life, { whole }) {
        const assigned = lastSessions(life, 12).filter(({ day }) => day < life.today);
        const missed = assigned.slice(-Math.max(whole(2, 4), Math.ceil(assigned.length / 2)));
        life.workouts = assigned.map((session) => workoutFor(session, !missed.includes(session)));
        drop(life, missed);
    },
};

const NEEDS = {
    neglectedDiscipline: { programmes: ["triathlete", "keenTriathlete"] },
    underFuelling: { logsFood: true },
    goalAtRisk: { weekdays: [4, 5] },
};

export const PLANTED_PATTERNS = Object.keys(PLANTS);

export function plantedLife(pattern, seed) {
    const life = steadyLife(seed, NEEDS[pattern]);
    PLANTS[pattern](life, life.random);
    return life;
}

/** A steady life in which all is well: perhaps with a distant race, a goal that it usually meets, and a coach's plan. */
export function healthyLife(seed) {
    const life = steadyLife(seed);
    const { between, chance, whole } = life.random;
    if (chance(0.5)) addRace(life, whole(25, 150), { distanceM: 10_000 });
    if (chance(0.5)) addRunningGoal(life, between(0.7, 0.9));
    if (chance(0.3)) life.workouts = lastSessions(life, 45).map((session) => workoutFor(session, chance(0.92)));
    return life;
}
