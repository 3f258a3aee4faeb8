import countedLegs from "../activities/countedLegs.js";
import { PREDICTED_RACES, predictedSec } from "../progress/predictions.js";
import { SPORTS } from "../sports.js";
import { nounFor } from "../text/plurals.js";
import { daysBetween } from "../time/days.js";
import { TRIATHLONS } from "./triathlons.js";

// Outside these, Riegel's formula is too far off to show.
const PREDICTABLE_M = { shortest: 1500, longest: 50_000 };
const RESULT_TOLERANCE = 0.2;

export const STANDARD_DISTANCES = { running: PREDICTED_RACES, triathlon: TRIATHLONS };

export const standardDistanceOf = ({ sport, distanceM }) =>
    STANDARD_DISTANCES[sport]?.find((standard) => Math.abs(distanceM / standard.distanceM - 1) < 0.002);

export function racePredictionSec({ sport, distanceM }, predictions) {
    const isPredictable = distanceM >= PREDICTABLE_M.shortest && distanceM <= PREDICTABLE_M.longest;
    return predictions && sport === "running" && isPredictable ? predictedSec(predictions.effort, distanceM) : null;
}

/** What the target asks for, as `[{ sport, distanceM, timeSec }]`: the race itself, or a standard triathlon's legs. */
export function targetLegs(race) {
    const { sport, distanceM, targetSec } = race;
    if (!targetSec || !distanceM) return [];
    if (SPORTS[sport].tempo) return [{ sport, distanceM, timeSec: targetSec }];
    const legs = standardDistanceOf(race)?.legs ?? [];
    return legs.map(({ timeShare, ...leg }) => ({ ...leg, timeSec: targetSec * timeShare }));
}

export const resultCandidates = (race, activitiesOfDay) =>
    activitiesOfDay.filter((activity) => activity.sport === race.sport && countedLegs(activity).length > 0);

/** The activity that the athlete chose, or else the one nearest the race's distance: a warm-up is not the race. */
export function raceResult(race, activitiesOfDay) {
    const candidates = resultCandidates(race, activitiesOfDay);
    const misfit = ({ distanceM, elapsedSec }) => (race.distanceM ? Math.abs(distanceM - race.distanceM) : -elapsedSec);
    const couldBeRace = (activity) => !activity.distanceM || misfit(activity) <= RESULT_TOLERANCE * race.distanceM;
    const [nearest = null] = candidates.filter(couldBeRace).sort((a, b) => misfit(a) - misfit(b));
    return candidates.find(({ id }) => id === race.activityId) ?? nearest;
}

export function countdown(date, today) {
    const days = daysBetween(today, date);
    return days === 0 ? { value: "Today", unit: "" } : { value: String(days), unit: nounFor(days, "day") };
}
