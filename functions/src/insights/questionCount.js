import { HttpsError } from "firebase-functions/v2/https";
import { askedPath } from "../../../shared/insights/paths.js";
import accountExists from "../common/accountExists.js";
import readDocument from "../common/readDocument.js";

export const QUESTIONS_A_DAY = 30;
// A question that got no answer is given back, but it may have cost the operator something, so tries have a limit too.
const TRIES_A_DAY = 3 * QUESTIONS_A_DAY;

function changeCount(db, uid, change) {
    return db.runTransaction(async (transaction) => {
        if (!(await accountExists(db, uid, transaction))) return;
        const { day = "", tries = 0, failures = 0 } = (await readDocument(db, askedPath(uid), transaction)) ?? {};
        transaction.set(db.doc(askedPath(uid)), change({ day, tries, failures }));
    });
}

export const countQuestion = (db, uid, today) =>
    changeCount(db, uid, (stored) => {
        // The day only moves forward, so switching time zones back and forth starts no new one.
        const count = today > stored.day ? { day: today, tries: 0, failures: 0 } : stored;
        if (count.tries - count.failures >= QUESTIONS_A_DAY || count.tries >= TRIES_A_DAY) {
            throw new HttpsError(
                "resource-exhausted",
                `You can ask ${QUESTIONS_A_DAY} questions a day. Try again tomorrow.`,
            );
        }
        return { ...count, tries: count.tries + 1 };
    });

export const giveQuestionBack = (db, uid, today) =>
    changeCount(db, uid, (count) => ({ ...count, failures: count.failures + Number(count.day === today) }));
