// Like the phone's compressor, it leaves the original's tags in what it makes.
import jpegSegments, { MARKERS } from "../../../shared/media/jpegSegments.js";
import { LARGEST_BYTES } from "../../../shared/media/attachments.js";
import readMovie from "../../../shared/media/mp4/readMovie.js";
import mediaFiles, { blobAt } from "./mediaFiles.js";

const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());

async function cached(blob) {
    const uri = `${mediaFiles.cacheRoot}compressed/${crypto.randomUUID()}`;
    await mediaFiles.append(uri, blob);
    return uri;
}

function splitTags(bytes) {
    if (bytes[1] !== MARKERS.start) return { picture: [bytes], tags: [] };
    const segments = jpegSegments(bytes).map((segment) => segment.bytes);
    const { tags = [], rest } = Object.groupBy(segments, ([, marker]) => (marker === MARKERS.exif ? "tags" : "rest"));
    return { picture: [bytes.subarray(0, 2), ...rest, Uint8Array.of(0xff, MARKERS.end)], tags };
}

async function drawn(source, { side, quality }) {
    const picture = await createImageBitmap(source);
    const scale = Math.min(1, side / Math.max(picture.width, picture.height));
    const canvas = new OffscreenCanvas(Math.ceil(picture.width * scale), Math.ceil(picture.height * scale));
    canvas.getContext("2d").drawImage(picture, 0, 0, canvas.width, canvas.height);
    return canvas.convertToBlob({ type: "image/jpeg", quality });
}

/** A browser encodes slowly, so a file that a phone's compressor could have made is taken as it is. */
async function isCompressed(blob) {
    const source = { size: blob.size, read: (offset, length) => bytesOf(blob.slice(offset, offset + length)) };
    return blob.size <= LARGEST_BYTES && readMovie(source).then(Boolean, () => false);
}

export default {
    async shrinkPhoto(uri, options) {
        const { picture, tags } = splitTags(await bytesOf(await blobAt(uri)));
        const made = await drawn(new Blob(picture), options);
        return bytesOf(new Blob([made.slice(0, 2), ...tags, made.slice(2)]));
    },

    async shrinkVideo(uri, options) {
        const original = await blobAt(uri);
        if (await isCompressed(original)) return cached(original);
        const { default: convertVideo } = await import("./convertVideo.js");
        return cached(await convertVideo(original, options));
    },

    async firstFrame(uri) {
        const video = Object.assign(document.createElement("video"), { preload: "auto", muted: true });
        await new Promise((onseeked, onerror) => {
            Object.assign(video, { onseeked, onerror, onloadeddata: () => (video.currentTime = 0.001) });
            mediaFiles.addressOf(uri).then((address) => (video.src = address), onerror);
        });
        return cached(await drawn(video, { side: 1280, quality: 0.9 }).finally(() => URL.revokeObjectURL(video.src)));
    },
};
