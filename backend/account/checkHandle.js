import { connection } from "../connection.js";
import fetchDocument from "../data/fetchDocument.js";

/** Whether the signed-in user could take this handle, which has passed `handleSchema`. */
export default async function checkHandle(handle) {
    const claim = await fetchDocument(`handles/${handle}`);
    return !claim || claim.uid === connection.uid;
}
