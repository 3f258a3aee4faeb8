// The signed-in athlete's outbox. docs/offline.md describes an entry and the guarantees.
import { createStore } from "zustand/vanilla";
import { overlayDocument } from "../../shared/data/overlayWrites.js";
import { connection } from "../connection.js";
import { connectivity, isOnline } from "../data/connectivity.js";
import createQueue from "./createQueue.js";
import entryStorage from "./entryStorage.js";
import sendDocuments from "./sendDocuments.js";

// Listeners hear of a transaction, or of what is sent while they reconnect, a moment after it commits.
// Its writes stay on screen that much longer.
const SETTLE_MS = 2000;
const EMPTY = { entries: [], settling: [], writes: [] };

/** `entries` wait to be sent; `writes` are what screens lay over the server's data. */
export const outbox = createStore(() => EMPTY);

const senders = new Map();
let queue = null;
let store = null;

/** Gives entries of this `kind` their own way to the server, such as a transaction or an upload. */
export function defineSender(kind, send) {
    senders.set(kind, send);
}

function publish(changes) {
    const { entries, settling } = { ...outbox.getState(), ...changes };
    const writes = [...settling, ...entries].flatMap((entry) => entry.writes).filter((write) => !write.bulk);
    outbox.setState({ entries, settling, writes });
}

function settle(entry) {
    const lingers = entry.kind || !isOnline(connectivity.getState());
    const without = (matches) => outbox.getState().settling.filter((other) => !matches(other));
    const sent = lingers ? [{ ...entry, writes: entry.writes.map((write) => ({ ...write, sent: true })) }] : [];
    publish({ settling: [...without(({ subject }) => !lingers && subject === entry.subject), ...sent] });
    if (lingers) setTimeout(() => publish({ settling: without(({ id }) => id === entry.id) }), SETTLE_MS);
}

async function sendAs(uid, entry) {
    await connection.auth.authStateReady();
    if (connection.auth.currentUser?.uid !== uid) throw new Error("The entry's author is not signed in.");
    await (entry.kind ? senders.get(entry.kind)(entry) : sendDocuments({ db: connection.db, uid }, entry));
}

export function openOutbox({ onRefused }) {
    const { uid } = connection;
    store = entryStorage(connection);
    queue = createQueue({
        store,
        send: (entry) => sendAs(uid, entry),
        onChange: (entries) => publish({ entries }),
        onSent: settle,
        onRefused,
    });
    const stopWaking = connectivity.subscribe((now, before) => isOnline(now) && !isOnline(before) && queue.wake());
    return {
        loaded: queue.loaded,
        close() {
            stopWaking();
            queue.stop();
            queue = null;
            outbox.setState(EMPTY);
        },
    };
}

/** Resolves with the entry's id once it is safe on the phone. */
export async function enqueue(entry) {
    if (!queue) throw new Error("Sign in to save this.");
    try {
        return await queue.add({ ...entry, queuedAt: connection.clock.now() });
    } catch (cause) {
        throw new Error("This could not be saved on the phone. Free some storage and try again.", { cause });
    }
}

export const retryEntry = (id) => queue.retry(id);

export const discardEntry = (id) => queue.discard(id);

/** The athlete's own discarding. An entry's `ifGivenUp` is another that tidies up after it. */
export async function giveUpEntry({ id, ifGivenUp }) {
    const isWaiting = outbox.getState().entries.some((entry) => entry.id === id);
    if (ifGivenUp && isWaiting) await enqueue(ifGivenUp);
    await discardEntry(id);
}

/** A document that exists only in the outbox so far, bulk or not; null if none waits there. */
export async function readQueuedDocument(path) {
    const holding = outbox.getState().entries.filter((entry) => entry.writes.some((write) => write.path === path));
    const whole = await Promise.all(holding.map(store.withBulk));
    return overlayDocument(
        path,
        null,
        whole.flatMap((entry) => entry?.writes ?? []),
    );
}
