import { doc, runTransaction } from "firebase/firestore";
import { activityPath } from "../../shared/activities/paths.js";
import { changedList } from "../../shared/media/attachments.js";
import { connection } from "../connection.js";
import { defineSender } from "../outbox/outbox.js";

const KIND = "mediaChange";

// The change is applied to the server's list, since this phone's may lack a photo that another has added.
defineSender(KIND, ({ subject, payload: change }) =>
    runTransaction(connection.db, async (transaction) => {
        const stored = await transaction.get(doc(connection.db, subject));
        if (!stored.exists()) return;
        const { media, editedAt } = stored.data();
        // Moving `editedAt` on keeps a replay of the first save from restoring the first list.
        transaction.update(stored.ref, { media: changedList(media, change), editedAt: editedAt + 1 });
    }),
);

/** The outbox entry for `{ added, removed }`, two lists of media ids. The server deletes what is no longer listed. */
export default function mediaChangeEntry({ id, title }, change) {
    return { label: `Photos and videos of ${title}`, subject: activityPath(id), kind: KIND, payload: change };
}
