import { SPORTS } from "../../../../shared/sports.js";
import { countOf } from "../../../../shared/text/plurals.js";
import { daysBetween } from "../../../../shared/time/days.js";
import { formatDistance, formatDurationWords } from "../../../../shared/units/format.js";

export const sportLabel = (sport) => (sport ? SPORTS[sport].label : "All sports");

export function formatScore(score, { metric, sport }, units) {
    if (metric === "distance") return formatDistance(score, units, sport, 1);
    return metric === "time" ? formatDurationWords(score) : countOf(score, "activity", "activities");
}

export const formatTarget = (challenge, units) => formatScore(challenge.target, challenge, units).replace(".0 ", " ");

export function challengeTiming({ startDate, endDate }, today) {
    if (today > endDate) return "Ended";
    if (today < startDate) return `Starts in ${countOf(daysBetween(today, startDate), "day")}`;
    return today === endDate ? "Last day" : `${countOf(daysBetween(today, endDate) + 1, "day")} left`;
}
