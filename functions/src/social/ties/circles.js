import { FieldValue } from "firebase-admin/firestore";
import { circlePath, EMPTY_CIRCLE } from "../../../../shared/social/circle.js";
import readDocument from "../../common/readDocument.js";

export const readCircle = async (db, uid, transaction) => ({
    ...EMPTY_CIRCLE,
    ...(await readDocument(db, circlePath(uid), transaction)),
});

/** Puts `otherId` on, or takes them off, the named lists of `uid`'s circle: `{ following: true, requested: false }`. */
export function changeCircle(db, transaction, uid, otherId, lists) {
    const changes = Object.entries(lists).map(([list, isOnIt]) => [
        list,
        isOnIt ? FieldValue.arrayUnion(otherId) : FieldValue.arrayRemove(otherId),
    ]);
    transaction.set(db.doc(circlePath(uid)), Object.fromEntries(changes), { merge: true });
}
