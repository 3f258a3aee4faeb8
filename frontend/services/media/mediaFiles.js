import { Directory, File, FileMode, Paths } from "expo-file-system";
import { withHandle } from "../files/cacheFiles.js";
import documents from "../files/documents.js";

function inReadyFolder(uri) {
    const file = new File(uri);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
}

/** Large binary files, read and written in pieces. A URI is one of the two roots followed by a path. */
export default {
    documentRoot: Paths.document.uri,
    cacheRoot: Paths.cache.uri,
    read: documents.read,

    /** Zero for a file that is missing. */
    async size(uri) {
        const file = new File(uri);
        return file.exists ? file.size : 0;
    },

    async append(uri, bytes) {
        const file = inReadyFolder(uri);
        if (!file.exists) file.create();
        withHandle(uri, FileMode.Append, (handle) => handle.writeBytes(bytes));
    },

    move: (from, to) => new File(from).move(inReadyFolder(to), { overwrite: true }),

    /** A file, or a folder with all that it holds. A missing one is no error. */
    async remove(uri) {
        const { exists, isDirectory } = Paths.info(uri);
        if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
    },

    async list(uri) {
        const folder = new Directory(uri);
        const entries = folder.exists ? folder.list() : [];
        return entries.map(({ name, size, lastModified }) => ({ name, size, changedAt: lastModified }));
    },

    /** What to give an image or a player as its source. */
    addressOf: async (uri) => uri,
};
