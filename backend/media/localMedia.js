// Where an attachment lies on the phone: among the documents until it is sent, and afterwards in the cache.
import { extensionOf } from "../../shared/media/attachments.js";
import { connection } from "../connection.js";

const MOST_DOWNLOADED_BYTES = 200_000_000;

/** The folders of the athlete who is signed in now, so that work which outlasts a sign-out touches no one else's. */
export default function localMedia() {
    const { uid, files, mediaFiles } = connection;
    const unsentFolder = `users/${uid}/uploads`;
    const downloads = `${mediaFiles.cacheRoot}media/${uid}`;
    const notePath = (mediaId, name) => `${unsentFolder}/${mediaId}.${name}`;
    const unsentUri = (mediaId) => mediaFiles.documentRoot + notePath(mediaId, extensionOf(mediaId));
    const readNote = async (mediaId, name) => JSON.parse((await files.read(notePath(mediaId, name))) || "null");

    return {
        unsentUri,
        downloadUri: ({ activityId, mediaId }) => `${downloads}/${activityId}_${mediaId}.${extensionOf(mediaId)}`,

        /** The media document that an unsent attachment will have, or null. */
        readRecord: (mediaId) => readNote(mediaId, "json"),
        writeRecord: (mediaId, record) => files.write(notePath(mediaId, "json"), JSON.stringify(record)),

        readChunksSent: async (mediaId) => (await readNote(mediaId, "sent")) ?? 0,
        writeChunksSent: (mediaId, count) => files.write(notePath(mediaId, "sent"), String(count)),

        listUnsent: () => mediaFiles.list(mediaFiles.documentRoot + unsentFolder),
        async removeUnsent(mediaId) {
            for (const name of ["json", "sent"]) await files.remove(notePath(mediaId, name));
            await mediaFiles.remove(unsentUri(mediaId));
        },

        /** Removes the oldest downloads until `bytes` more fit. */
        async makeRoom(bytes) {
            let total = bytes;
            for (const file of (await mediaFiles.list(downloads)).sort((a, b) => b.changedAt - a.changedAt)) {
                total += file.size;
                if (total > MOST_DOWNLOADED_BYTES) await mediaFiles.remove(`${downloads}/${file.name}`);
            }
        },
        removeDownloads: () => mediaFiles.remove(downloads),
        async removeDownloadsOf(isOwner) {
            for (const { name } of await mediaFiles.list(downloads)) {
                const [ownerId] = name.split("_");
                if (isOwner(ownerId)) await mediaFiles.remove(`${downloads}/${name}`);
            }
        },
    };
}
