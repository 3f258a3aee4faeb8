import { MediaRefusal, requireRoom } from "../../../shared/media/attachments.js";
import { getServices } from "../../state/services.js";
import prepareAttachment from "./prepareAttachment.js";

const FAULT = "It could not be read, or the phone is out of storage.";

/**
 * Prepares the `picked` files one by one. `attached()` gives the ids so far, `onAttached(mediaId)` hears of each new
 * one, and `onProgress(share)` of the whole. Resolves with a sentence for each file that was refused.
 */
export default async function attachPicked(picked, { attached, onAttached, onProgress, signal }) {
    const { keepAwake, mediaFiles } = getServices();
    const refusals = [];
    // A phone stops compressing when its screen locks.
    keepAwake.set(true, "media");
    for (const [index, file] of picked.entries()) {
        if (signal.aborted) break;
        const report = (share) => onProgress((index + share) / picked.length);
        try {
            report(0);
            requireRoom(attached(), file.kind);
            onAttached(await prepareAttachment(file, { signal, onProgress: report }));
        } catch (error) {
            const reason = error instanceof MediaRefusal ? error.message : FAULT;
            if (!signal.aborted) refusals.push(`${file.name ?? `A ${file.kind}`} was not added. ${reason}`);
        }
    }
    keepAwake.set(false, "media");
    // The picker's copies still have their location.
    await Promise.all(picked.map(({ uri }) => mediaFiles.remove(uri)));
    return refusals;
}
