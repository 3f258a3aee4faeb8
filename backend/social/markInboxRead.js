import { doc, updateDoc } from "firebase/firestore";
import { connection } from "../connection.js";

/** One write each, since the server may take an item back at any moment. One that fails just stays unread. */
export default function markInboxRead(itemIds) {
    const { db, uid } = connection;
    return Promise.allSettled(itemIds.map((id) => updateDoc(doc(db, `users/${uid}/inbox/${id}`), { status: "read" })));
}
