import backOffMs from "../data/backOffMs.js";
import newId from "../data/newId.js";

// Sending again cannot change these answers. Anything else is worth another try.
const REFUSALS = ["permission-denied", "invalid-argument", "not-found", "out-of-range", "data-loss"];

const dependsOn = (entry, earlier) =>
    entry.subject === earlier.subject ||
    entry.waitsFor?.some((name) => name === earlier.holds || name === earlier.subject);

/**
 * Sends stored entries in order. An entry leaves only when `send` resolves or the athlete discards it. One that is
 * refused or keeps failing holds up only those that depend on it. Each `lane` sends one entry at a time, so a video
 * does not delay a food entry. The entries in `followedBy` are stored with theirs, and join the queue once it is sent.
 */
export default function createQueue({ store, send, onChange, onSent, onRefused, delayMs = backOffMs }) {
    let entries = [];
    let stopped = false;
    const sending = new Set();
    const resting = new Map();
    const failures = new Map();

    function setEntries(next) {
        entries = next;
        if (stopped) return;
        onChange(entries);
        sendNext();
    }

    let lastChange = store.loadAll().then(setEntries);
    const loaded = lastChange;

    function inTurn(work) {
        const result = lastChange.then(work);
        lastChange = result.catch(() => loaded);
        return result;
    }

    const add = (draft) =>
        inTurn(async () => {
            const position = (entries.at(-1)?.position ?? 0) + 1;
            const entry = await store.add({ writes: [], ...draft, id: newId(), position });
            setEntries([...entries, entry]);
            return entry.id;
        });

    async function addFollowers({ id, followedBy = [], queuedAt }) {
        const isNew = (follower) => !entries.some(({ subject }) => subject === follower.subject);
        for (const follower of followedBy.filter(isNew)) {
            // An entry that was discarded on its way takes its followers along.
            if (entries.some((entry) => entry.id === id)) await add({ ...follower, queuedAt });
        }
    }

    const drop = (entry) =>
        inTurn(async () => {
            await store.remove(entry);
            setEntries(entries.filter(({ id }) => id !== entry.id));
        });

    // A refusal is not stored: every launch asks once more, in case the server has changed its mind.
    const mark = (id, refusal) => setEntries(entries.map((entry) => (entry.id === id ? { ...entry, refusal } : entry)));

    function rest({ id }) {
        const count = failures.get(id) ?? 0;
        failures.set(id, count + 1);
        const timer = setTimeout(() => {
            resting.delete(id);
            sendNext();
        }, delayMs(count));
        resting.set(id, timer);
    }

    async function deliver(entry) {
        sending.add(entry);
        try {
            const whole = await store.withBulk(entry);
            if (!whole) throw Object.assign(new Error("Its data is no longer on this phone."), { code: "data-loss" });
            await send(whole);
            await addFollowers(entry);
            if (!stopped) onSent?.(entry);
            failures.delete(entry.id);
            await drop(entry);
        } catch (error) {
            if (stopped) return;
            if (REFUSALS.includes(error.code)) {
                mark(entry.id, error.code);
                onRefused?.(entry, error);
            } else {
                rest(entry);
            }
        }
        sending.delete(entry);
        sendNext();
    }

    function sendNext() {
        if (stopped) return;
        entries.forEach((entry, index) => {
            if (entry.refusal || resting.has(entry.id) || [...sending].some(({ lane }) => lane === entry.lane)) return;
            if (!entries.slice(0, index).some((earlier) => dependsOn(entry, earlier))) deliver(entry);
        });
    }

    function wake() {
        resting.forEach((timer) => clearTimeout(timer));
        resting.clear();
        sendNext();
    }

    return {
        loaded,
        wake,
        add,
        retry: (id) => mark(id, null),
        discard: (id) => drop({ id }),
        stop() {
            stopped = true;
            wake();
        },
    };
}
