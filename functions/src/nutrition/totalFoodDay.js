import { FieldValue } from "firebase-admin/firestore";
import { foodMonthPath, foodTotals } from "../../../shared/nutrition/foods.js";
import { foodBetween } from "../../../shared/queries/nutrition.js";
import { monthOf } from "../../../shared/time/months.js";
import accountExists from "../common/accountExists.js";
import readRows from "../common/readRows.js";

/** Adds up a day's entries afresh, so the total is right however often and in whatever order triggers arrive. */
export default function totalFoodDay({ db }, uid, day) {
    return db.runTransaction(async (transaction) => {
        if (!(await accountExists(db, uid, transaction))) return;
        const entries = await readRows(db, foodBetween({ uid, fromDay: day, toDay: day }), transaction);
        const month = monthOf(day);
        const days = { [day]: foodTotals(entries) ?? FieldValue.delete() };
        transaction.set(db.doc(foodMonthPath(uid, month)), { month, days }, { merge: true });
    });
}
