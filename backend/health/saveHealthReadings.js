import { doc, runTransaction } from "firebase/firestore";
import { dayChanges, inTransactionSizes, mergeReadings } from "../../shared/health/mergeReadings.js";
import { healthDayPath } from "../../shared/health/summary.js";
import { connection } from "../connection.js";
import { defineSender, enqueue } from "../outbox/outbox.js";

const KIND = "healthReadings";

// Merging against the server's copy makes replays, and the order in which two phones reconnect, harmless.
defineSender(KIND, ({ payload: changes, writes }) =>
    runTransaction(connection.db, async (transaction) => {
        const stored = await Promise.all(writes.map(({ path }) => transaction.get(doc(connection.db, path))));
        stored.forEach((snapshot, index) => {
            const merged = mergeReadings(snapshot.data(), changes[index]);
            if (merged) transaction.set(snapshot.ref, merged);
        });
    }),
);

/**
 * Queues readings from "manual", "file" or "healthStore", and resolves with the number of days that had a usable
 * value. Days marked `isHistory` alert nobody; so do all that are more than two days old. An `importId` stays on
 * each value, so that the import can be undone.
 */
export default async function saveHealthReadings(readings, source, { isHistory, importId } = {}) {
    const changes = dayChanges(readings, source, { now: connection.clock.now(), isHistory, importId });
    for (const payload of inTransactionSizes(changes)) {
        const writes = payload.map(({ date, values }) => ({
            path: healthDayPath(connection.uid, date),
            merge: { date, [source]: values },
        }));
        // Each source waits in a line of its own, so a refused import does not hold up what the athlete typed.
        await enqueue({
            label: "Health readings",
            subject: `${writes[0].path}#${source}`,
            kind: KIND,
            payload,
            writes,
        });
    }
    return changes.length;
}
