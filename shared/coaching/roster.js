// An active link carries a `summary`, { timeZone, lastActivity, loads, plans }, so that a coach's list needs no query
// for each athlete. It holds nothing of private activities.
import { profilePath } from "../account/paths.js";
import { sum } from "../arithmetic.js";
import { readinessOn } from "../health/readiness.js";
import { recentHealthPath, summaryDays } from "../health/summary.js";
import { loadOn } from "../progress/trainingLoad.js";
import { addDays, daysBetween, localDay, weekStart } from "../time/days.js";
import { outcomeOf, syncStatusOf } from "./plans.js";

export const SUMMARY_DAYS = { loads: 120, plans: 14 };

const MISSED_WITHIN_DAYS = 7;
const QUIET_DAYS = 5;

/** What a summary keeps of a plan. */
export const planDigest = (plan) => ({
    date: plan.date,
    sport: plan.sport,
    syncFailure: syncStatusOf(plan) === "failed" ? plan.syncFailure : null,
    result: plan.result ? { share: plan.result.share } : null,
});

function concernsOf({ today, plans, load, readiness, lastActivity }) {
    const recent = plans.filter(({ date }) => date >= addDays(today, -MISSED_WITHIN_DAYS));
    const missed = recent.filter(({ outcome }) => outcome === "missed").length;
    // Many athletes have no watch, and train with the phone.
    const unsent = recent.filter(
        ({ outcome, syncFailure }) => outcome === "planned" && syncFailure && syncFailure !== "notConnected",
    ).length;
    const quietDays = lastActivity ? daysBetween(lastActivity.day, today) : 0;
    return [
        readiness?.level === "low" && { kind: "readiness", weight: 5 },
        load.balance === "spike" && { kind: "spike", weight: 4 },
        missed > 0 && { kind: "missed", count: missed, weight: 1 + missed },
        quietDays >= QUIET_DAYS && { kind: "quiet", count: quietDays, weight: 2 },
        unsent > 0 && { kind: "unsent", count: unsent, weight: 1 },
    ].filter(Boolean);
}

/** How an athlete stands at the instant `now`, from their link and, if they share it, their recent health. */
export function standingOf({ athleteId, sharesHealth, summary }, health, now) {
    const { timeZone, lastActivity, loads } = summary;
    const today = localDay(now, timeZone);
    const plans = Object.values(summary.plans).map((plan) => ({ ...plan, outcome: outcomeOf(plan, today) }));
    const load = loadOn(loads, today);
    const days = sharesHealth ? summaryDays(health) : [];
    const readiness = sharesHealth ? readinessOn({ days, loads, day: today }) : null;
    return {
        athleteId,
        today,
        lastActivity,
        loads,
        load,
        readiness,
        morning: days.find(({ date }) => date === today) ?? null,
        week: plans.filter(({ date }) => weekStart(date) === weekStart(today)),
        concerns: concernsOf({ today, plans, load, readiness, lastActivity }),
    };
}

const urgencyOf = ({ concerns }) => sum(concerns, ({ weight }) => weight);

/** Orders standings that have a `name`: the most pressing first. */
export const byAttention = (a, b) => urgencyOf(b) - urgencyOf(a) || a.name.localeCompare(b.name);

/** All that a coach's list reads beside the links themselves. */
export const rosterPaths = (links) =>
    links.flatMap(({ athleteId, sharesHealth }) => [
        profilePath(athleteId),
        ...(sharesHealth ? [recentHealthPath(athleteId)] : []),
    ]);
