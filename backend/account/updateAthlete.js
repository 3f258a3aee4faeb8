import { connection } from "../connection.js";
import updateDocument from "../outbox/updateDocument.js";

export default function updateAthlete(changes) {
    return updateDocument(`users/${connection.uid}`, changes, "Your settings", { perField: true });
}
