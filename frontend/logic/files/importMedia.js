import newId from "../../../backend/data/newId.js";
import FileError from "../../../shared/files/FileError.js";
import { getServices } from "../../state/services.js";
import attachPicked from "../media/attachPicked.js";
import breathe from "./breathe.js";

const NO_ROOM = "A photo or video could not be unpacked on the phone. Free some storage and resume.";

/**
 * Unpacks one of an archive's photos or videos to disk, prepares it as if it had been picked, and adds its id to
 * `mediaIds`. Resolves with a sentence if it was refused. Rejects only if the phone cannot save.
 */
export default async function importMedia({ name, kind, unpack }, mediaIds) {
    const { mediaFiles } = getServices();
    const folder = `${mediaFiles.cacheRoot}unpacked`;
    // A phone's video tools go by the extension.
    const uri = `${folder}/${newId()}${/\.\w+$/.exec(name) ?? ""}`;
    try {
        await unpack((piece) => mediaFiles.append(uri, piece).then(breathe));
        const [refusal] = await attachPicked([{ uri, kind, name, durationSec: 0 }], {
            attached: () => mediaIds,
            onAttached: (mediaId) => mediaIds.push(mediaId),
            onProgress() {},
            signal: new AbortController().signal,
        });
        return refusal;
    } catch (cause) {
        if (cause instanceof FileError) return `${name} was not added. ${cause.message}`;
        throw new Error(NO_ROOM, { cause });
    } finally {
        await mediaFiles.remove(folder);
    }
}
