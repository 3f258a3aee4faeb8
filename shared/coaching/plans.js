// A plan is a workout on a day: { athleteId, coachId (null if the athlete's own), date, name, sport, notes, steps,
// editedAt }. The server adds syncStatus, syncFailure, syncedEdit (the editedAt that they are about) and result.
import { addDays } from "../time/days.js";
import { stepsSchema } from "./workoutSchema.js";

/** As an activity's `planId`: the athlete says that it was none of their workouts. */
export const UNPLANNED = "none";

const ENOUGH_SHARE = 0.8;

export const planPath = (uid, planId) => `users/${uid}/workoutPlans/${planId}`;

export const privateResultPath = (uid, planId) => `users/${uid}/privateResults/${planId}`;

export const templatePath = (uid, templateId) => `users/${uid}/workoutTemplates/${templateId}`;

export const authorOf = (plan) => plan.coachId ?? plan.athleteId;

/**
 * Stored plans made ready for use. Rules cannot look into a list, so steps that make no sense become none. The athlete
 * also gets the results that are kept from their coach.
 */
export const readablePlans = (plans, privateResults = []) =>
    plans.map((plan) => ({
        ...plan,
        steps: stepsSchema.safeParse(plan.steps).data ?? [],
        result: plan.result ?? privateResults.find(({ id }) => id === plan.id)?.result ?? null,
    }));

/** "pending", "sent" or "failed". What the server said of an earlier version no longer counts. */
export const syncStatusOf = (plan) => (plan.syncedEdit === plan.editedAt ? plan.syncStatus : "pending");

/** "done", "partial", "missed" or "planned". */
export function outcomeOf({ date, result }, today) {
    if (result) return result.share >= ENOUGH_SHARE ? "done" : "partial";
    return date < today ? "missed" : "planned";
}

/** A week's plans seven days later, without those that the `nextWeek` has on that day already. */
export const copiesForNextWeek = (plans, nextWeek) =>
    plans
        .map((plan) => ({ ...plan, date: addDays(plan.date, 7) }))
        .filter((copy) => !nextWeek.some((plan) => ["date", "sport", "name"].every((key) => plan[key] === copy[key])));
