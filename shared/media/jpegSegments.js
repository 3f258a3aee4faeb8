import { requireCleanable } from "./attachments.js";
import { uintAt } from "./bytes.js";

export const MARKERS = { start: 0xd8, end: 0xd9, scan: 0xda, exif: 0xe1, profile: 0xe2, adobe: 0xee };

/** Coded data runs to the first 0xFF that is neither stuffed with a zero nor a restart marker. */
function endOfScan(bytes, from) {
    let at = bytes.indexOf(0xff, from);
    while (at >= 0 && (bytes[at + 1] === 0 || (bytes[at + 1] & 0xf8) === 0xd0)) at = bytes.indexOf(0xff, at + 2);
    return at;
}

/** Each `{ marker, bytes }` between the start and the end of a file's first image. */
export default function jpegSegments(bytes) {
    requireCleanable(bytes[0] === 0xff && bytes[1] === MARKERS.start);
    const segments = [];
    let at = 2;
    for (;;) {
        requireCleanable(bytes[at] === 0xff);
        while (bytes[at + 1] === 0xff) at += 1;
        const marker = bytes[at + 1];
        if (marker === MARKERS.end) return segments;
        const headerEnd = at + 2 + uintAt(bytes, at + 2, 2);
        const end = marker === MARKERS.scan ? endOfScan(bytes, headerEnd) : headerEnd;
        segments.push({ marker, bytes: bytes.subarray(at, end) });
        at = end;
    }
}
