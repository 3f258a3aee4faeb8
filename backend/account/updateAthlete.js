import { athletePath } from "../../shared/account/paths.js";
import { connection } from "../connection.js";
import updateDocument from "../outbox/updateDocument.js";

export default function updateAthlete(changes) {
    return updateDocument(athletePath(connection.uid), changes, "Your settings", { perField: true });
}
