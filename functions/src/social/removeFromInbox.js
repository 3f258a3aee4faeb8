import { inboxItemsAbout } from "../../../shared/queries/social.js";
import deleteMatching from "./deleteMatching.js";

/** Takes back what anyone was told about the document at `subject`. */
export default function removeFromInbox({ db }, subject) {
    return deleteMatching(db, inboxItemsAbout({ subject }));
}
