import { changedList, without } from "../../shared/media/attachments.js";
import { enqueue } from "../outbox/outbox.js";
import forgetMedia from "./forgetMedia.js";
import mediaChangeEntry from "./mediaChangeEntry.js";
import { uploadEntries } from "./uploads.js";

/** Adds and removes what differs between the list that a form was `opened` with and the one that was `chosen`. */
export default async function changeMedia(activity, { opened, chosen }) {
    const change = { added: without(chosen, opened), removed: without(opened, chosen) };
    if (change.added.length + change.removed.length === 0) return;
    const entry = mediaChangeEntry(activity, change);
    await enqueue({
        ...entry,
        writes: [{ path: entry.subject, update: { media: changedList(activity.media, change) } }],
        followedBy: uploadEntries(activity, change.added),
    });
    await forgetMedia(activity.id, change.removed);
}
