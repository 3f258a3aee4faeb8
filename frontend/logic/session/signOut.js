import { endSignIn } from "../../../backend/account/signedInUser.js";
import wipeLocalData from "../../../backend/account/wipeLocalData.js";
import { connection } from "../../../backend/connection.js";
import { forgetAllCopies } from "../../../backend/data/storedCopies.js";

/** Unsent entries and an unsaved recording wait for their owner's next sign-in, unless the account was deleted. */
export default async function signOut({ accountDeleted = false } = {}) {
    const { uid } = connection;
    await endSignIn();
    await (accountDeleted ? wipeLocalData(uid) : forgetAllCopies(uid));
}
