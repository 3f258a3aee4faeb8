import { endSignIn } from "../../../backend/account/signedInUser.js";
import wipeLocalData from "../../../backend/account/wipeLocalData.js";
import { connection } from "../../../backend/connection.js";

/** Unsent entries and an unsaved recording wait for their owner's next sign-in, unless the account was deleted. */
export default async function signOut({ accountDeleted = false } = {}) {
    const { uid } = connection;
    await endSignIn();
    if (accountDeleted) await wipeLocalData(uid);
}
