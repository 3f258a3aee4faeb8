import { DAY_MS, localDay } from "../../../shared/time/days.js";
import { finishedWorkout, sleptNight } from "../../seed/wornDays.js";
import { addChange } from "./accounts.js";
import { activityFile, sleepFile } from "./fitFiles.js";

// By how many days ago they were. The first lies beyond the history that Tercet asks for.
const PAST_WORKOUTS = [
    [120, "ride"],
    [40, "longRun"],
    [12, "tempoRun"],
    [9, "poolSwim"],
    [6, "intervalRun"],
    [4, "ride"],
    [2, "easyRun"],
];
const PAST_NIGHTS = 14;

/** Resolves with the file's id. */
export function addWorkout(account, { timeZone = "UTC", ...options }) {
    const draft = finishedWorkout(options);
    return addChange(account, { at: draft.startAt, bytes: activityFile(draft, timeZone) });
}

/** The sleep comes as a FIT file, and the other figures as the day's summary. */
export function addNight(account, { timeZone = "UTC", ...options }) {
    const { wokeAt, stages, sleepMin, ...figures } = sleptNight(options);
    const summary = {
        date: localDay(wokeAt, timeZone),
        updatedAt: new Date(wokeAt).toISOString(),
        stress: 24,
        ...figures,
    };
    addChange(account, { at: wokeAt, bytes: sleepFile(stages) });
    addChange(account, { at: wokeAt, summary });
}

export function addPast(account) {
    const morning = (daysAgo) => (Math.floor(Date.now() / DAY_MS) - daysAgo + 0.3) * DAY_MS;
    for (const [seed, kind] of PAST_WORKOUTS)
        addWorkout(account, { kind, seed, startAt: Math.round(morning(seed - 0.1)) });
    for (let daysAgo = PAST_NIGHTS; daysAgo > 0; daysAgo--) addNight(account, { wokeAt: Math.round(morning(daysAgo)) });
}
