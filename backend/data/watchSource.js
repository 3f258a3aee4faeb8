import { doc, onSnapshot } from "firebase/firestore";
import { rowOf } from "../../shared/data/querySpec.js";
import { connection } from "../connection.js";
import backOffMs from "./backOffMs.js";
import buildQuery from "./buildQuery.js";
import { connectivity, isOnline } from "./connectivity.js";
import { plainError } from "./plainError.js";

/** Unchanged rows keep their identity, so memoised list items do not render again. */
function rowReader(spec) {
    const rows = new Map();
    return (snapshot) => {
        for (const change of snapshot.docChanges()) {
            if (change.type === "removed") rows.delete(change.doc.ref.path);
            else rows.set(change.doc.ref.path, rowOf(change.doc, spec));
        }
        return snapshot.docs.map(({ ref }) => rows.get(ref.path));
    };
}

const readOne = (snapshot) => (snapshot.exists() ? rowOf(snapshot) : null);

/**
 * Listens to a document path or a query. `onData` hears nothing until the server has answered once; until then an
 * unreachable server is the error "unavailable". A failed listener resubscribes, unless access has ended.
 */
export default function watchSource(source, onData, onError) {
    const isDocument = typeof source === "string";
    const target = isDocument ? doc(connection.db, source) : buildQuery(connection.db, source);
    let failures = 0;
    let stop;
    let retryTimer;
    let answered;

    // An answer from memory says nothing of the network: it also comes when another listener holds the same documents.
    function reportIfOffline() {
        if (!answered && !isOnline(connectivity.getState())) onError?.(plainError({ code: "unavailable" }));
    }

    function subscribe() {
        const read = isDocument ? readOne : rowReader(source);
        answered = false;
        stop = onSnapshot(
            target,
            { includeMetadataChanges: true },
            (snapshot) => {
                if (answered && !isDocument && snapshot.docChanges().length === 0) return;
                const data = read(snapshot);
                answered ||= !snapshot.metadata.fromCache;
                if (!answered) return reportIfOffline();
                failures = 0;
                onData(data);
            },
            (error) => {
                answered = true;
                if (error.code !== "permission-denied") retryTimer = setTimeout(subscribe, backOffMs(failures++));
                onError?.(plainError(error));
            },
        );
    }

    subscribe();
    const stopWaiting = connectivity.subscribe(reportIfOffline);
    return () => {
        stopWaiting();
        clearTimeout(retryTimer);
        stop();
    };
}
