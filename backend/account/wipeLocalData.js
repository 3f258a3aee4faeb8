import { connection } from "../connection.js";
import { forgetAllCopies } from "../data/storedCopies.js";

/** Removes everything of this user's from the phone, sent or not. */
export default async function wipeLocalData(uid) {
    const { storage, files } = connection;
    await forgetAllCopies(uid);
    await files.remove(`users/${uid}`);
    const keys = (await storage.getAllKeys()).filter((key) => key.includes(uid));
    await Promise.all(keys.map((key) => storage.removeItem(key)));
}
