import { shareAsync } from "expo-sharing";
import { createCacheFile, emptyCacheFolder } from "./cacheFiles.js";

const FOLDER = "outgoing";

export default {
    /** A file to write in pieces and then hand to the share sheet: `{ append(bytes), share(), discard() }`. */
    async createFile(name, mimeType) {
        // Android's sheet returns before the other app has read the file, so it stays until the next of its type.
        const folder = `${FOLDER}/${name.split(".").pop()}`;
        emptyCacheFolder(folder);
        const { uri, append } = createCacheFile(folder, name);
        return {
            append,
            share: () => shareAsync(uri, { mimeType, dialogTitle: name }),
            discard: async () => emptyCacheFolder(folder),
        };
    },

    clear: async () => emptyCacheFolder(FOLDER),
};
