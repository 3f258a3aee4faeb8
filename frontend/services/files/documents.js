import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode } from "expo-file-system";
import { createCacheFile, withHandle } from "./cacheFiles.js";

export default {
    /** Resolves to `[{ name, uri, size }]`, copies in the cache; empty if the user backs out. */
    async pick({ multiple = false } = {}) {
        // Phones have no MIME type for FIT or TCX, so a narrower filter would grey those files out.
        const { assets } = await getDocumentAsync({ type: "*/*", multiple, copyToCacheDirectory: true });
        return (assets ?? []).map(({ name, uri }) => ({ name, uri, size: new File(uri).size }));
    },

    exists: async (uri) => new File(uri).exists,

    read: async (uri, offset, length) =>
        withHandle(uri, FileMode.ReadOnly, (handle) => {
            handle.offset = offset;
            return handle.readBytes(length);
        }),

    /** `{ uri, append(bytes) }`, for what is too large to hold in memory. */
    createScratch: async (name) => createCacheFile("scratch", name),

    async discard(uri) {
        const file = new File(uri);
        if (file.exists) file.delete();
    },
};
