import { athletePath } from "../../../shared/account/paths.js";
import { planPath } from "../../../shared/coaching/plans.js";
import { withOwnTargets } from "../../../shared/coaching/targets.js";
import { workoutSchema } from "../../../shared/coaching/workoutSchema.js";
import writeFitWorkout from "../../../shared/files/fit/writeFitWorkout.js";
import accountExists from "../common/accountExists.js";
import readDocument from "../common/readDocument.js";
import removeWorkout from "../watch/removeWorkout.js";
import sendWorkout from "../watch/sendWorkout.js";

/** Notes how the sync of this version stands. Resolves to false if the plan has changed or gone since. */
function noteSync(db, path, { editedAt }, syncStatus, syncFailure = null) {
    return db.runTransaction(async (transaction) => {
        const isCurrent = (await readDocument(db, path, transaction))?.editedAt === editedAt;
        if (isCurrent) transaction.update(db.doc(path), { syncStatus, syncFailure, syncedEdit: editedAt });
        return isCurrent;
    });
}

async function send(context, uid, plan) {
    const workout = workoutSchema.safeParse(plan).data;
    const athlete = await readDocument(context.db, athletePath(uid));
    if (!workout || !athlete) return { failure: "unreadable" };
    // A watch has zones and an FTP of its own, which need not be the ones that the athlete keeps here.
    const bytes = writeFitWorkout(withOwnTargets(workout, athlete), context.clock.now());
    return sendWorkout(context, { uid, workoutId: plan.id, day: plan.date, name: workout.name, bytes });
}

/** A removal that cannot be made now is owed until the watch is connected again. */
async function remove(context, uid, planId) {
    const { db, clock } = context;
    const { failure } = await removeWorkout(context, { uid, workoutId: planId });
    const owed = db.doc(`users/${uid}/owedRemovals/${planId}`);
    await db.runTransaction(async (transaction) => {
        const isOwed = ["expired", "platform"].includes(failure) && (await accountExists(db, uid, transaction));
        if (isOwed) transaction.set(owed, { since: clock.now() });
        else transaction.delete(owed);
    });
    return { failure };
}

/**
 * Makes the watch hold the plan as it is stored now, or nothing if it is gone. The watch keeps a workout under the
 * plan's id, so running this again replaces it. A send that an edit overtook may have landed last, and is done over.
 */
export default async function syncPlan(context, uid, planId) {
    const { db } = context;
    const path = planPath(uid, planId);
    for (;;) {
        const plan = await readDocument(db, path);
        if (!plan) return remove(context, uid, planId);
        if (!(await noteSync(db, path, plan, "pending"))) continue;
        const { failure } = await send(context, uid, plan);
        if (await noteSync(db, path, plan, failure ? "failed" : "sent", failure)) return { failure };
    }
}
