// The browser's file chooser stands for the photo library, and a download for saving to it.
import { launchImageLibraryAsync } from "expo-image-picker";
import { MIME_TYPES } from "../../../shared/files/fileNames.js";
import sharing from "../files/sharing.js";

async function choose(options) {
    const { assets } = await launchImageLibraryAsync(options);
    return (assets ?? []).map(({ uri, type, fileName, duration }) => ({
        uri,
        kind: type === "video" ? "video" : "photo",
        name: fileName,
        durationSec: Number.isFinite(duration) ? duration : 0,
    }));
}

export default {
    pick: () => choose({ mediaTypes: ["images", "videos"], allowsMultipleSelection: true }),
    pickSquare: () => choose({ mediaTypes: ["images"] }),
    async save(name, bytes) {
        const file = await sharing.createFile(name, MIME_TYPES.jpg);
        await file.append(bytes);
        await file.share();
        return true;
    },
};
