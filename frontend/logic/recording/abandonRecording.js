import { cancelPlan } from "../../../backend/coaching/plans.js";
import { discardRecording } from "./recorder.js";

/** A plan that was made only for this recording goes with it, or it would stay on the watch and count as missed. */
export default async function abandonRecording({ setup: { ownsPlan, planId, ownerId, workout } }) {
    await discardRecording();
    if (ownsPlan) await cancelPlan({ athleteId: ownerId, id: planId, name: workout.name });
}
