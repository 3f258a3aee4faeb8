import { fromBase64 } from "@exodus/bytes/base64.js";
import { createVideoThumbnail, Image, Video } from "react-native-compressor";

// At this size the automatic method stays below 1.7 Mbit/s, about 14 MB a minute with sound.
const VIDEO = { compressionMethod: "auto", maxSize: 1280, progressDivider: 2 };

/** What comes out may still hold the original's location. */
export default {
    /** Resolves to the bytes of a JPEG whose longer side has at most `side` pixels. */
    async shrinkPhoto(uri, { side, quality }) {
        // Asked for a file, the library returns the original, in whatever format, when that is the smaller.
        const options = { maxWidth: side, maxHeight: side, quality, output: "jpg", returnableOutputType: "base64" };
        const text = await Image.compress(uri, { compressionMethod: "auto", ...options });
        return fromBase64(text.replaceAll("\n", ""));
    },

    /** Resolves to the URI of an H.264 file, or on iOS to the original's if it could not be converted. */
    shrinkVideo(uri, { signal, onProgress }) {
        const getCancellationId = (id) => signal.addEventListener("abort", () => Video.cancelCompression(id));
        return Video.compress(uri, { ...VIDEO, getCancellationId }, onProgress);
    },

    /** Resolves to the URI of a JPEG. */
    async firstFrame(uri) {
        const { path } = await createVideoThumbnail(uri);
        return path.replace(/^\//, "file:///");
    },
};
