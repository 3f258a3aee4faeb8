import { addDays, daysBetween, weekStart } from "../../shared/time/days.js";

const SEASON_DAYS = 182;
const FITNESS = { first: 0.94, last: 1.02 };

// Monday to Sunday: three weeks that build, and an easy one.
const WEEKS = [
    ["strength", "intervalRun", "poolSwim", "easyRun", null, "ride", "longRun"],
    [null, "tempoRun", "poolSwim", "intervalRide", null, "longRide", "longRun"],
    ["strength", "intervalRun", "poolSwim", "easyRun", null, "longRide", "longRun"],
    [null, "easyRun", "climbing", "intervalRide", null, "ride", "easyRun"],
];

/** The Sunday that ends a week, counted from today's. */
export const sundayOf = (today, week) => addDays(weekStart(today), 7 * week + 6);

export const PAST_RACES = [
    {
        week: -16,
        kind: "triathlon",
        name: "Lakeside Triathlon",
        sport: "triathlon",
        distanceM: 51_500,
        targetSec: 9000,
    },
    { week: -2, kind: "raceRun", name: "Riverside 10K", sport: "running", distanceM: 10_000, targetSec: 2520 },
];

// Sessions that take the place of the week's own, by days before today.
const ONE_OFFS = {
    ski: [6, 27, 41],
    paddle: [20, 132, 160],
    openWaterSwim: [118, 139],
    fitnessRace: [34, 146],
    walk: [10, 108, 76],
    other: [13, 90],
};

function sessionOn(daysAgo, day, today) {
    const race = PAST_RACES.find(({ week }) => sundayOf(today, week) === day);
    if (race) return { kind: race.kind, title: race.name, distanceM: race.distanceM };
    const weeksAgo = daysBetween(weekStart(day), weekStart(today)) / 7;
    const planned = WEEKS.at(-((weeksAgo + 2) % WEEKS.length))[daysBetween(weekStart(day), day)];
    return { kind: Object.keys(ONE_OFFS).find((kind) => ONE_OFFS[kind].includes(daysAgo)) ?? planned };
}

/** Half a year of growing fitness up to yesterday, oldest first: `{ kind, day, daysAgo, fitness, title?, distanceM? }`. */
export function demoSeason(today) {
    const sessions = Array.from({ length: SEASON_DAYS }, (_, index) => {
        const daysAgo = SEASON_DAYS - index;
        const day = addDays(today, -daysAgo);
        const fitness = FITNESS.first + ((FITNESS.last - FITNESS.first) * index) / SEASON_DAYS;
        return { ...sessionOn(daysAgo, day, today), day, daysAgo, fitness };
    });
    return sessions.filter(({ kind }) => kind);
}
