// A change of zones has shut every shared track. They are cut again newest first, a page to a trigger: each step
// writes its place in the job document, and that write starts the next.
import { isDeepStrictEqual } from "node:util";
import { cursorOf } from "../../../shared/data/querySpec.js";
import { zonesPath } from "../../../shared/privacy/zones.js";
import { trackedActivities } from "../../../shared/queries/privacy.js";
import accountExists from "../common/accountExists.js";
import readDocument from "../common/readDocument.js";
import readRows from "../common/readRows.js";
import cutActivity from "./cutActivity.js";

export const recutPath = (uid) => `users/${uid}/jobs/recut`;

export function startRecut({ db }, uid) {
    return db.runTransaction(async (transaction) => {
        const [zones, job] = await Promise.all(
            [zonesPath(uid), recutPath(uid)].map((path) => readDocument(db, path, transaction)),
        );
        if (!zones || job?.revision === zones.revision || !(await accountExists(db, uid, transaction))) return;
        transaction.set(db.doc(recutPath(uid)), { revision: zones.revision, after: null, isDone: false });
    });
}

export async function continueRecut(context, uid) {
    const { db } = context;
    const job = await readDocument(db, recutPath(uid));
    if (!job || job.isDone) return;

    const page = trackedActivities({ uid, after: job.after });
    const activities = await readRows(db, page);
    for (const { id } of activities) await cutActivity(context, { activityId: id, ownerId: uid });

    const isDone = activities.length < page.limit;
    await db.runTransaction(async (transaction) => {
        // A newer change or a repeated event may have moved the job meanwhile.
        if (!isDeepStrictEqual(await readDocument(db, recutPath(uid), transaction), job)) return;
        transaction.update(db.doc(recutPath(uid)), {
            after: isDone ? null : cursorOf(page, activities.at(-1)),
            isDone,
        });
    });
}
