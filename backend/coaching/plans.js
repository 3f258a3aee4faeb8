import { planPath } from "../../shared/coaching/plans.js";
import { workoutOf } from "../../shared/coaching/workoutSchema.js";
import { connection } from "../connection.js";
import callFunction from "../data/callFunction.js";
import newId from "../data/newId.js";
import { nextEditedAt, tombstoneWrite } from "../outbox/logEntryWrites.js";
import { enqueue } from "../outbox/outbox.js";
import updateDocument from "../outbox/updateDocument.js";

/** Puts a copy of the workout into an athlete's calendar. */
export async function planWorkout(workout, athleteId, date, id = newId()) {
    const { uid, clock } = connection;
    const path = planPath(athleteId, id);
    const coachId = athleteId === uid ? null : uid;
    const plan = { ...workoutOf(workout), athleteId, coachId, date, editedAt: nextEditedAt(null, clock.now()) };
    await enqueue({ label: `Workout ${workout.name}`, subject: path, writes: [{ path, set: plan }] });
}

export const editPlan = ({ athleteId, id, name, editedAt }, changes) =>
    updateDocument(planPath(athleteId, id), { ...changes, editedAt }, `Changes to ${name}`, { perField: true });

export async function cancelPlan({ athleteId, id, name }) {
    const path = planPath(athleteId, id);
    const writes = [{ path, remove: true }, tombstoneWrite(connection.uid, id, connection.clock.now())];
    await enqueue({ label: `Cancelling ${name}`, subject: path, writes });
}

/** Resolves with `{ failure }`, which is null once the workout is on its way to the watch. */
export const retryPlanSync = ({ athleteId, id }) => callFunction("retryWorkoutSync", { athleteId, planId: id });
