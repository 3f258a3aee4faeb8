import { FieldValue } from "firebase-admin/firestore";
import { bodyOf, holdsBodyFigures, withBodyFigures } from "../../../shared/activities/bodyFigures.js";
import { activityPath, ownAnalysisPath } from "../../../shared/activities/paths.js";
import { cursorOf } from "../../../shared/data/querySpec.js";
import { activitiesHoldingLoad } from "../../../shared/queries/activities.js";
import readDocument from "../common/readDocument.js";
import readRows from "../common/readRows.js";

const GONE = FieldValue.delete();

const withoutBodyFigures = ({ kcal, load, loadSource, vo2max, ...leg }) => leg;

/** Takes the calories, load and VO₂ max that version 0.1.0 wrote on an activity to where only its owner reads them. */
export async function moveBodyFigures({ db }, { activityId, after }) {
    if (after?.load === undefined) return;
    const paths = [activityPath(activityId), ownAnalysisPath(activityId)];
    await db.runTransaction(async (transaction) => {
        const [activity, own] = await Promise.all(paths.map((path) => readDocument(db, path, transaction)));
        if (!activity) return;
        const [activityRef, ownRef] = paths.map((path) => db.doc(path));
        const legs = activity.legs.map(withoutBodyFigures);
        transaction.update(activityRef, { legs, kcal: GONE, load: GONE, loadSource: GONE });
        if (own && holdsBodyFigures(activity)) {
            transaction.update(ownRef, { body: bodyOf(withBodyFigures(activity, own), own.limits) });
        }
    });
}

/** Does so for every athlete's activities, and resolves with how many there were. */
export async function moveAllBodyFigures(context) {
    let moved = 0;
    for (let after = null; ;) {
        const page = activitiesHoldingLoad({ after });
        const activities = await readRows(context.db, page);
        await Promise.all(activities.map((row) => moveBodyFigures(context, { activityId: row.id, after: row })));
        moved += activities.length;
        if (activities.length < page.limit) return moved;
        after = cursorOf(page, activities.at(-1));
    }
}
