// The last answer to each read, kept in files so that screens paint at once and offline. A copy is only a cache:
// one that cannot be written or read is simply absent.
import { athletePath } from "../../shared/account/paths.js";
import uuid from "./uuid.js";
import { connection } from "../connection.js";

// The athlete's own records have their own allowance, so that scrolling the Feed never evicts a route.
const COPIES_PER_POOL = 600;
const isOwnRecord = (key, uid) => key.includes(athletePath(uid));

const folderOf = (uid) => `users/${uid}/copies`;
const fileOf = (uid, key) => `${folderOf(uid)}/${uuid.v5(encodeURIComponent(key), uuid.URL)}.json`;
const indexFileOf = (uid) => `${folderOf(uid)}/index.json`;

const absent = () => undefined;
const readJson = (file) =>
    connection.files
        .read(file)
        .then((text) => (text === null ? undefined : JSON.parse(text)))
        .catch(absent);

let index = null;
let lastChange = Promise.resolve();
const unwritten = new Map();

/** Changes run one at a time, each with the stored keys from oldest to newest. */
function change(work) {
    const { uid } = connection;
    lastChange = lastChange
        .then(async () => {
            if (!uid) return;
            if (index?.uid !== uid) index = { uid, keys: new Set(await readJson(indexFileOf(uid))) };
            await work(index);
        })
        .catch(absent);
    return lastChange;
}

async function dropKeys({ uid, keys }, dropped) {
    for (const key of dropped) {
        keys.delete(key);
        await connection.files.remove(fileOf(uid, key));
    }
    await connection.files.write(indexFileOf(uid), JSON.stringify([...keys]));
}

/** The stored value, or undefined. */
export async function readCopy(key) {
    const file = fileOf(connection.uid, key);
    return unwritten.has(file) ? unwritten.get(file) : readJson(file);
}

export function storeCopy(key, value) {
    const file = fileOf(connection.uid, key);
    const alreadyQueued = unwritten.has(file);
    unwritten.set(file, value);
    if (alreadyQueued) return lastChange;
    return change(async ({ uid, keys }) => {
        const latest = unwritten.get(file);
        unwritten.delete(file);
        const isNew = !keys.delete(key);
        keys.add(key);
        await connection.files.write(file, JSON.stringify(latest));
        if (!isNew) return;
        const pool = [...keys].filter((other) => isOwnRecord(other, uid) === isOwnRecord(key, uid));
        await dropKeys({ uid, keys }, pool.slice(0, -COPIES_PER_POOL));
    });
}

export const forgetCopies = (matches) =>
    change(async (current) => {
        const matching = [...current.keys].filter(matches);
        if (matching.length > 0) await dropKeys(current, matching);
    });

export const untilCopiesStored = () => lastChange;

export async function forgetAllCopies(uid) {
    await untilCopiesStored();
    index = null;
    unwritten.clear();
    await connection.files.remove(folderOf(uid));
}
