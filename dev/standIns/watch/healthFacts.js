import { DAY_MS } from "../../../shared/time/days.js";
import { finishedWorkout, sleptNight } from "../../seed/wornDays.js";

/** What the athlete can allow or refuse, one by one. */
export const GROUPS = [
    "Workouts",
    "Routes",
    "Heart rate",
    "Power",
    "Distance",
    "Sleep",
    "HRV",
    "Resting heart rate",
    "Weight",
    "Body fat",
];

function workoutFacts({ origin, ...options }) {
    const draft = finishedWorkout(options);
    const { startAt: from, samples, totals } = draft;
    const spanOf = ({ startSec, durationSec }) => ({
        from: from + startSec * 1000,
        to: from + (startSec + durationSec) * 1000,
    });
    const points = Array.from(samples.timeSec, (second, row) => ({
        at: from + second * 1000,
        ...Object.fromEntries(Object.entries(samples).map(([name, column]) => [name, column[row]])),
    }));
    const withA = (name) => points.filter((point) => Number.isFinite(point[name]));
    const span = { from, to: from + totals.elapsedSec * 1000, sport: draft.sport };
    const distanceM = samples.distanceM?.at(-1);
    const legs = draft.segments.map((segment) => ({ ...spanOf(segment), sport: segment.sport }));
    return [
        {
            group: "Workouts",
            ...span,
            indoor: draft.indoor,
            legs,
            laps: draft.laps.map(spanOf),
            distanceM,
            route: withA("lat"),
        },
        { group: "Heart rate", ...span, series: withA("hr").map(({ at, hr }) => ({ at, value: hr })) },
        { group: "Power", ...span, series: withA("powerW").map(({ at, powerW }) => ({ at, value: powerW })) },
        { group: "Distance", ...span, value: distanceM },
    ].filter(({ group, series, value }) => group === "Workouts" || series?.length > 0 || value);
}

function nightFacts(options) {
    const { stages, wokeAt, hrvMs, restingHr, weightKg, bodyFatPct } = sleptNight(options);
    const moment = (group, at, value) => (value ? [{ group, from: at, to: at, value }] : []);
    return [
        { group: "Sleep", from: stages[0].from, to: wokeAt, stages },
        ...[-4, 0, 4].flatMap((change, index) => moment("HRV", stages[5 * (index + 1)].from, hrvMs + change)),
        ...moment("Resting heart rate", wokeAt, restingHr),
        ...moment("Weight", wokeAt, weightKg),
        ...moment("Body fat", wokeAt, bodyFatPct),
    ];
}

const FACTS = { workout: workoutFacts, night: nightFacts };

/** An entry as it can be kept: with what was left to the moment filled in. */
export function settledEntry(type, options) {
    const now = Date.now();
    if (type === "night") return { type, wokeAt: now, ...options };
    const seed = options?.seed ?? now % DAY_MS;
    return { type, ...options, seed, startAt: finishedWorkout({ ...options, seed }).startAt };
}

/** What a phone's store holds after `entries` were written, in that order and in no library's shape yet. */
export function factsOf(entries) {
    return entries
        .flatMap(({ type, ...options }) => FACTS[type](options).map((fact) => ({ ...fact, origin: options.origin })))
        .map((fact, index) => ({ ...fact, id: `${fact.from}-${index}`, origin: fact.origin ?? "example.watch" }));
}
