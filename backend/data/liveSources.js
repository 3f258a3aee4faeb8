// One listener and one stored copy per document or query, however many views show it.
import { createStore } from "zustand/vanilla";
import { forgetCopies, readCopy, storeCopy } from "./storedCopies.js";
import watchSource from "./watchSource.js";

// Going back to a screen within this time costs no reads.
const LINGER_MS = 30_000;

/** Key → { status, data }, for every source that has answered, failed or been found in a stored copy. */
export const liveSources = createStore(() => ({}));

export const keyOf = (source) => (typeof source === "string" ? source : JSON.stringify(source));

const opened = new Map();
const stateOf = (key) => liveSources.getState()[key];
const publish = (key, state) => liveSources.setState({ [key]: state });

function listen(key, entry) {
    entry.stop?.();
    entry.stop = watchSource(
        entry.source,
        (data) => {
            publish(key, { status: "ready", data });
            if (entry.keep) storeCopy(key, data);
        },
        ({ code }) => {
            if (code === "permission-denied") {
                publish(key, { status: "denied" });
                forgetCopies((other) => other === key);
            } else if (stateOf(key)?.status !== "ready") {
                // The stored copy may still be on its way from disk.
                entry.restored.then(() => {
                    if (opened.get(key) !== entry || stateOf(key)?.status === "ready") return;
                    publish(key, { status: code === "unavailable" ? "offline" : "error" });
                });
            }
        },
    );
}

async function restore(key, entry) {
    const data = entry.keep ? await readCopy(key) : undefined;
    if (data !== undefined && opened.get(key) === entry && !stateOf(key)) publish(key, { status: "ready", data });
}

function close(key) {
    const entry = opened.get(key);
    opened.delete(key);
    clearTimeout(entry.closeTimer);
    entry.stop();
    liveSources.setState(({ [key]: closed, ...others }) => others, true);
}

/** Keeps the source live until the returned function is called. */
export function openSource(source, { keep = true } = {}) {
    const key = keyOf(source);
    const entry = opened.get(key) ?? { source, keep, users: 0 };
    if (!opened.has(key)) {
        opened.set(key, entry);
        entry.restored = restore(key, entry);
        listen(key, entry);
    }
    clearTimeout(entry.closeTimer);
    entry.users += 1;
    return () => {
        entry.users -= 1;
        if (entry.users > 0 || opened.get(key) !== entry) return;
        if (stateOf(key)?.status === "denied") close(key);
        else entry.closeTimer = setTimeout(() => close(key), entry.keep ? LINGER_MS : 0);
    };
}

export function retrySource(key) {
    if (opened.has(key)) listen(key, opened.get(key));
}

/** An open listener keeps its rows after access ends, so whoever learns of the end makes them ask again. */
export function recheckSources(matches) {
    forgetCopies(matches);
    for (const [key, entry] of [...opened].filter(([other]) => matches(other))) {
        if (entry.users === 0) {
            close(key);
        } else {
            publish(key, { status: "loading" });
            listen(key, entry);
        }
    }
}

export function closeAllSources() {
    [...opened.keys()].forEach(close);
}
