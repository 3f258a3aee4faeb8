import { doc, runTransaction } from "firebase/firestore";
import { insightPath } from "../../shared/insights/paths.js";
import { connection } from "../connection.js";

/** It never replaces a rating, from this phone or another. A card for which it fails just stays new. */
export default function markInsightsRead(ids) {
    const { db, uid } = connection;
    const markRead = async (id) =>
        runTransaction(db, async (transaction) => {
            const card = await transaction.get(doc(db, insightPath(uid, id)));
            if (card.get("status") === "new") transaction.update(card.ref, { status: "read" });
        });
    return Promise.allSettled(ids.map(markRead));
}
