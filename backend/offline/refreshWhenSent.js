import { touches } from "../../shared/data/overlayWrites.js";
import { connection } from "../connection.js";
import { openSource } from "../data/liveSources.js";
import { outbox } from "../outbox/outbox.js";

/**
 * A session worker for a query that is too long to read at every launch. It is live while a change to it waits, or
 * an entry sent behind another screen would be missing from the stored copy, and be logged again.
 */
export default function refreshWhenSent(queryOf) {
    return () => {
        const query = queryOf({ uid: connection.uid });
        let release = null;

        function follow({ writes }) {
            if (writes.some((write) => touches(query, write))) {
                release ??= openSource(query);
            } else {
                release?.();
                release = null;
            }
        }

        follow(outbox.getState());
        return outbox.subscribe(follow);
    };
}
