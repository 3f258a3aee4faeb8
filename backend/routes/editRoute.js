import { connection } from "../connection.js";
import updateDocument from "../outbox/updateDocument.js";

export default function editRoute({ id, name, editedAt }, changes) {
    return updateDocument(`users/${connection.uid}/routes/${id}`, { ...changes, editedAt }, `Route “${name}”`);
}
