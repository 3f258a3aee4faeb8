import { roundTo } from "../units/conversions.js";
import { plannedTotals } from "./profile.js";

// A jog to the shop is not the day's long run.
const LEAST_SHARE = 0.25;

/** How much of the plan was done: by the measure that it was given in, or else by the kinder of the two estimates. */
export function shareDone(plan, { movingSec, distanceM }) {
    const planned = plannedTotals(plan);
    if (planned.durationSec === 0) return 1;
    const byTime = movingSec / planned.durationSec;
    if (planned.isTimeExact || !distanceM || !planned.distanceM) return roundTo(byTime, 2);
    const byDistance = distanceM / planned.distanceM;
    return roundTo(planned.isDistanceExact ? byDistance : Math.max(byTime, byDistance), 2);
}

/** How badly the two fit, or null if they cannot belong together. What the athlete said comes first. */
function misfitOf(plan, activity) {
    const share = shareDone(plan, activity);
    const gap = 1 - Math.min(share, 1 / share);
    if (activity.planId) return activity.planId === plan.id ? gap - 2 : null;
    return activity.day === plan.date && activity.sport === plan.sport && share >= LEAST_SHARE ? gap : null;
}

/** Plan id → the activity that carried it out. Each activity serves one plan, and the order of either list is no matter. */
export default function matchPlans(plans, activities) {
    const pairs = plans
        .flatMap((plan) => activities.map((activity) => ({ plan, activity, misfit: misfitOf(plan, activity) })))
        .filter(({ activity, misfit }) => !activity.duplicateOf && misfit !== null)
        .sort((a, b) => a.misfit - b.misfit || (a.plan.id + a.activity.id < b.plan.id + b.activity.id ? -1 : 1));
    const matches = new Map();
    const taken = new Set();
    for (const { plan, activity } of pairs) {
        if (matches.has(plan.id) || taken.has(activity.id)) continue;
        matches.set(plan.id, activity);
        taken.add(activity.id);
    }
    return matches;
}
