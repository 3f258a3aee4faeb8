import { randomUUID } from "node:crypto";
import { acceptCoach, inviteAthlete, setCoachMode } from "../../functions/src/coaching/links.js";
import { planPath } from "../../shared/coaching/plans.js";

export async function linkCoach(context, coach, athlete, { sharesHealth = false } = {}) {
    await setCoachMode(context, coach.id, true);
    await inviteAthlete(context, coach.id, athlete.id);
    await acceptCoach(context, coach.id, athlete.id, sharesHealth);
}

/** Stores a plan as the app would, and returns it with its `id`. Without a `coach` it is the athlete's own. */
export async function addPlan({ db, clock }, { workout, athlete, coach, date }) {
    const id = randomUUID();
    const plan = { ...workout, athleteId: athlete.id, coachId: coach?.id ?? null, date, editedAt: clock.now() };
    await db.doc(planPath(athlete.id, id)).set(plan);
    return { ...plan, id };
}
