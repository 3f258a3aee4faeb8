import { goalAtRisk, missedWorkouts, underFuelling } from "./detectors/habits.js";
import { fadingFitness, fresh, loadSpike, monotony, noRestDay } from "./detectors/load.js";
import * as races from "./detectors/races.js";
import { lowHrv, raisedRestingHr, sleepDebt } from "./detectors/recovery.js";
import { betterPace, easyTooHard } from "./detectors/running.js";
import { restBeforePush } from "./liveCards.js";

const row = (detect, kind, weight, liveDays, repeatDays, topic) => ({
    detect,
    kind,
    weight,
    liveDays,
    repeatDays,
    topic,
});

// A card stays for `liveDays`, and its topic is not raised again for `repeatDays`.
const PATTERNS = {
    raceRecovery: row(races.raceRecovery, "rest", 95, 7, 14),
    loadSpike: row(loadSpike, "rest", 90, 3, 7),
    raisedRestingHr: row(raisedRestingHr, "rest", 85, 3, 7),
    lowHrv: row(lowHrv, "rest", 80, 3, 7),
    taper: row(races.taper, "race", 78, 7, 21),
    raceWeek: row(races.raceWeek, "race", 74, 7, 14),
    sleepDebt: row(sleepDebt, "rest", 72, 3, 7),
    noRestDay: row(noRestDay, "rest", 70, 3, 7, "sameness"),
    monotony: row(monotony, "rest", 68, 3, 7, "sameness"),
    underFuelling: row(underFuelling, "pattern", 66, 7, 21),
    neglectedDiscipline: row(races.neglectedDiscipline, "race", 64, 5, 14),
    shortLongRun: row(races.shortLongRun, "race", 62, 7, 14),
    fadingFitness: row(fadingFitness, "push", 58, 5, 14),
    easyTooHard: row(easyTooHard, "pattern", 56, 7, 21),
    behindTarget: row(races.behindTarget, "race", 54, 7, 21, "target"),
    fresh: row(fresh, "push", 52, 2, 7),
    missedWorkouts: row(missedWorkouts, "pattern", 50, 5, 14),
    goalAtRisk: row(goalAtRisk, "push", 48, 3, 7),
    betterPace: row(betterPace, "pattern", 46, 7, 28),
    onTarget: row(races.onTarget, "race", 44, 7, 21, "target"),
};

/**
 * What a history shows, most important first, or only what is of one `kind`. A finding has its pattern's row, a `key`
 * that its repeats share, its own wording (`title`, `body`, `next`), its evidence (`figures`, perhaps a `chart`), a
 * `link`, and perhaps the `lastDay` on which it holds. Nothing says "push" while anything says "rest".
 */
export default function findPatterns(history, kind) {
    const findings = Object.entries(PATTERNS)
        .filter(([, pattern]) => !kind || pattern.kind === kind)
        .flatMap(([pattern, { detect, topic = pattern, ...traits }]) => {
            const found = detect(history);
            return found ? { ...traits, ...found, pattern, key: `${topic}/${found.subject ?? ""}` } : [];
        });
    return restBeforePush(findings);
}
