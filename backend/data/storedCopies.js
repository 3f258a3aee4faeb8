// The last answer to each read, kept in files so that screens paint at once and offline. A copy is only a cache:
// one that cannot be written or read is simply absent.
import { athletePath } from "../../shared/account/paths.js";
import uuid from "./uuid.js";
import { connection } from "../connection.js";

// The athlete's own records have their own allowance, so that scrolling the Feed never evicts a route.
const COPIES_PER_POOL = 600;

const folderOf = (uid) => `users/${uid}/copies`;
const ownPool = (uid) => `${folderOf(uid)}/own`;
const otherPool = (uid) => `${folderOf(uid)}/other`;
const poolOf = (uid, key) => (key.includes(athletePath(uid)) ? ownPool(uid) : otherPool(uid));
const fileOf = (pool, key) => `${pool}/${uuid.v5(encodeURIComponent(key), uuid.URL)}.json`;
const indexFileOf = (pool) => `${pool}/index.json`;

const absent = () => undefined;
const readJson = (file) =>
    connection.files
        .read(file)
        .then((text) => (text === null ? undefined : JSON.parse(text)))
        .catch(absent);
const writeJson = (file, value) => connection.files.write(file, JSON.stringify(value));

/** Pool → its keys, from oldest to newest. */
const indexes = new Map();
const unwritten = new Map();
const beingForgotten = new Set();
let lastChange = Promise.resolve();

async function keysIn(uid, pool) {
    if (!indexes.has(pool)) {
        const keys = await readJson(indexFileOf(pool));
        // Without their keys, copies of what others share could never be forgotten.
        if (!keys && pool === otherPool(uid)) await connection.files.remove(pool);
        indexes.set(pool, new Set(keys));
    }
    return indexes.get(pool);
}

/** Changes run one at a time. */
function change(uid, pool, work) {
    if (uid) lastChange = lastChange.then(async () => work(pool, await keysIn(uid, pool))).catch(absent);
    return lastChange;
}

function changeBothPools(work) {
    const { uid } = connection;
    change(uid, otherPool(uid), work);
    return change(uid, ownPool(uid), work);
}

// The app can be killed between any two writes, so a key is listed before its file exists and until it is gone.
async function relist(pool, keys, { dropped, added = [] }) {
    const listed = new Set([...keys, ...added]);
    for (const key of dropped) {
        await connection.files.remove(fileOf(pool, key));
        listed.delete(key);
    }
    await writeJson(indexFileOf(pool), [...listed]);
    indexes.set(pool, listed);
}

/** The stored value, or undefined. */
export async function readCopy(key) {
    const file = fileOf(poolOf(connection.uid, key), key);
    if (unwritten.has(file)) return unwritten.get(file).value;
    return [...beingForgotten].some((matches) => matches(key)) ? undefined : readJson(file);
}

export function storeCopy(key, value) {
    const { uid } = connection;
    const file = fileOf(poolOf(uid, key), key);
    if (unwritten.has(file)) {
        unwritten.get(file).value = value;
        return lastChange;
    }
    const copy = { key, value };
    unwritten.set(file, copy);
    const takeFromQueue = () => unwritten.get(file) === copy && unwritten.delete(file);
    return change(uid, poolOf(uid, key), async (pool, keys) => {
        if (unwritten.get(file) !== copy) return;
        if (keys.delete(key)) keys.add(key);
        else await relist(pool, keys, { dropped: [...keys].slice(0, 1 - COPIES_PER_POOL), added: [key] });
        if (takeFromQueue()) await writeJson(file, copy.value);
    }).finally(takeFromQueue);
}

/** The copies cannot be read from this call on, though their files go a moment later. */
export async function forgetCopies(matches) {
    for (const [file, { key }] of unwritten) if (matches(key)) unwritten.delete(file);
    beingForgotten.add(matches);
    await changeBothPools(async (pool, keys) => {
        const dropped = [...keys].filter(matches);
        if (dropped.length > 0) await relist(pool, keys, { dropped });
    });
    beingForgotten.delete(matches);
}

/** Takes rows out of the stored lists whose keys match. */
export const forgetRows = (matches, isForgotten) =>
    changeBothPools(async (pool, keys) => {
        for (const file of [...keys].filter(matches).map((key) => fileOf(pool, key))) {
            const rows = (await readJson(file)) ?? [];
            const kept = rows.filter((row) => !isForgotten(row));
            if (kept.length < rows.length) await writeJson(file, kept);
        }
    });

export const untilCopiesStored = () => lastChange;

export async function forgetAllCopies(uid) {
    await untilCopiesStored();
    for (const pool of [ownPool(uid), otherPool(uid)]) indexes.delete(pool);
    await connection.files.remove(folderOf(uid));
}

/** A sign-in can also end elsewhere, or while the app is closed. */
export async function forgetCopiesOfSignedOut() {
    for (const uid of await connection.files.list("users")) if (uid !== connection.uid) await forgetAllCopies(uid);
}
