import { connection } from "../connection.js";
import { keyOf, liveSources, openSource } from "../data/liveSources.js";
import { readCopy } from "../data/storedCopies.js";

/**
 * A session worker that keeps a query on the phone without reading it at every launch. It is read when the rows of
 * another, which is kept live and changes with it, have changed, or when it has no stored copy yet.
 */
export default function refreshWhenChanged(queryOf, liveQueryOf) {
    return () => {
        const [query, liveQuery] = [queryOf, liveQueryOf].map((each) => each({ uid: connection.uid }));
        const key = keyOf(liveQuery);
        let isStopped = false;

        const unsubscribe = liveSources.subscribe(async ({ [key]: now }, { [key]: before }) => {
            if (now === before || !now?.data?.length) return;
            const hasChanged = before?.data && JSON.stringify(before.data) !== JSON.stringify(now.data);
            const isDue = hasChanged || !(await readCopy(keyOf(query)));
            // A released source lingers long enough to answer.
            if (isDue && !isStopped) openSource(query)();
        });
        return () => {
            isStopped = true;
            unsubscribe();
        };
    };
}
