import { launchImageLibraryAsync } from "expo-image-picker";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { createCacheFile, emptyCacheFolder } from "../files/cacheFiles.js";

const FOLDER = "saving";

// The system's picker needs no permission, and hands over copies in the cache.
async function choose(options) {
    const { assets } = await launchImageLibraryAsync({ shouldDownloadFromNetwork: true, ...options });
    return (assets ?? []).map(({ uri, type, fileName, duration }) => ({
        uri,
        kind: type === "video" ? "video" : "photo",
        name: fileName,
        durationSec: (duration ?? 0) / 1000,
    }));
}

export default {
    /** Resolves to `[{ uri, kind, name, durationSec }]`; empty if the user backs out. */
    pick: (most) =>
        choose({
            mediaTypes: ["images", "videos"],
            allowsMultipleSelection: true,
            orderedSelection: true,
            selectionLimit: most,
        }),

    /** The same for one photo, which the user crops. */
    pickSquare: () => choose({ mediaTypes: ["images"], allowsEditing: true, aspect: [1, 1] }),

    /** Resolves to false if the user does not allow it. */
    async save(name, bytes) {
        const { granted } = await requestPermissionsAsync(true, []);
        if (!granted) return false;
        const file = createCacheFile(FOLDER, name);
        await file.append(bytes);
        await Asset.create(file.uri).finally(() => emptyCacheFolder(FOLDER));
        return true;
    },
};
