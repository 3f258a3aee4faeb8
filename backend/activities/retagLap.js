import { doc, increment, runTransaction } from "firebase/firestore";
import { activityPath, lapPath } from "../../shared/activities/paths.js";
import { connection } from "../connection.js";
import { nextEditedAt } from "../outbox/logEntryWrites.js";
import { defineSender, enqueue } from "../outbox/outbox.js";

const KIND = "lapZone";

defineSender(KIND, ({ subject, writes: [{ path, update }] }) =>
    runTransaction(connection.db, async (transaction) => {
        const lap = await transaction.get(doc(connection.db, path));
        if (!lap.exists() || lap.get("editedAt") > update.editedAt) return;
        transaction.update(lap.ref, update);
        // A workout's result then follows the new zone, and a replay of the first save cannot restore the old one.
        transaction.update(doc(connection.db, subject), { editedAt: increment(1) });
    }),
);

/** A lap has its own `editedAt`, so its zone gives way only to a later zone of the same lap. */
export default async function retagLap(activity, lap, zone) {
    const update = { zone, editedAt: nextEditedAt(lap, connection.clock.now()) };
    await enqueue({
        label: `Lap ${lap.index + 1} of ${activity.title}`,
        subject: activityPath(activity.id),
        kind: KIND,
        writes: [{ path: lapPath(activity.id, lap.index), update }],
    });
}
