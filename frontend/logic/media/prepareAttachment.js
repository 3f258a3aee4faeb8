import newId from "../../../backend/data/newId.js";
import localMedia from "../../../backend/media/localMedia.js";
import { requireShortEnough } from "../../../shared/media/attachments.js";
import cleanJpeg from "../../../shared/media/cleanJpeg.js";
import cleanMovie from "../../../shared/media/mp4/cleanMovie.js";
import { getServices } from "../../state/services.js";
import inlinePicture from "./inlinePicture.js";

const PHOTO = { side: 2048, quality: 0.8 };
const POSTER = { side: 1024, longest: 200_000 };

async function preparePhoto({ uri }, append) {
    await append(cleanJpeg(await getServices().compressor.shrinkPhoto(uri, PHOTO)));
    return { durationSec: null, poster: await inlinePicture(uri, POSTER) };
}

async function posterOf(uri) {
    const { compressor, mediaFiles } = getServices();
    const frame = await compressor.firstFrame(uri);
    return inlinePicture(frame, POSTER).finally(() => mediaFiles.remove(frame));
}

async function prepareVideo(picked, append, options) {
    const { compressor, mediaFiles } = getServices();
    requireShortEnough(picked.durationSec);
    const uri = await compressor.shrinkVideo(picked.uri, options);
    try {
        const read = (offset, length) => mediaFiles.read(uri, offset, length);
        const durationSec = await cleanMovie({ size: await mediaFiles.size(uri), read }, append);
        return { durationSec: Math.round(durationSec), poster: await posterOf(uri) };
    } finally {
        await mediaFiles.remove(uri);
    }
}

/** Compresses a picked file, removes its location, and keeps it on the phone for a save. Resolves with its media id. */
export default async function prepareAttachment(picked, { signal, onProgress }) {
    const { mediaFiles } = getServices();
    const local = localMedia();
    const mediaId = `${picked.kind}-${newId()}`;
    const uri = local.unsentUri(mediaId);
    const prepare = picked.kind === "video" ? prepareVideo : preparePhoto;
    try {
        const made = await prepare(picked, (bytes) => mediaFiles.append(uri, bytes), { signal, onProgress });
        if (signal.aborted) throw new Error("The athlete stopped it.");
        await local.writeRecord(mediaId, { kind: picked.kind, bytes: await mediaFiles.size(uri), ...made });
        return mediaId;
    } catch (error) {
        await local.removeUnsent(mediaId);
        throw error;
    }
}
