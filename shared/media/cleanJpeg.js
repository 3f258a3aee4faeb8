import joinBytes from "../files/archive/joinBytes.js";
import { requireCleanable } from "./attachments.js";
import { ascii, textAt } from "./bytes.js";
import jpegSegments, { MARKERS } from "./jpegSegments.js";

// Baseline, extended and progressive frames, Huffman and quantisation tables, the restart interval and the scans.
const PICTURE_MARKERS = [0xc0, 0xc1, 0xc2, 0xc4, 0xdb, 0xdd, MARKERS.scan];
const ORIENTATION_TAG = 0x0112;
const ADOBE_BYTES = 16;

const isNamed = ({ marker, bytes }, wanted, name) => marker === wanted && textAt(bytes, 4, name.length) === name;

const isNeeded = (segment) =>
    PICTURE_MARKERS.includes(segment.marker) ||
    isNamed(segment, MARKERS.profile, "ICC_PROFILE\0") ||
    (isNamed(segment, MARKERS.adobe, "Adobe") && segment.bytes.length === ADOBE_BYTES);

function orientationIn({ bytes }) {
    const tiff = bytes.subarray(10);
    const [high, low] = textAt(tiff, 0, 2) === "II" ? [1, 0] : [0, 1];
    const short = (at) => tiff[at + high] * 256 + tiff[at + low];
    const directory = short(4 + 2 * low);
    const entries = Array.from({ length: short(directory) }, (_, index) => directory + 2 + 12 * index);
    return short(entries.find((at) => short(at) === ORIENTATION_TAG) + 8);
}

/** An Exif segment with one entry. */
const orientationSegment = (orientation) =>
    Uint8Array.from([
        ...[0xff, MARKERS.exif, 0, 34, ...ascii("Exif\0\0MM\0*"), 0, 0, 0, 8],
        ...[0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0],
    ]);

/** A JPEG rebuilt from its pixels, colours and orientation. Tags, thumbnails and whatever trails the image stay out. */
export default function cleanJpeg(bytes) {
    const segments = jpegSegments(bytes);
    requireCleanable(segments.some(({ marker }) => marker === MARKERS.scan));
    requireCleanable(segments.every(({ marker }) => marker >= 0xe0 || PICTURE_MARKERS.includes(marker)));
    const exif = segments.find((segment) => isNamed(segment, MARKERS.exif, "Exif\0"));
    const orientation = exif && orientationIn(exif);
    return joinBytes([
        Uint8Array.of(0xff, MARKERS.start),
        ...(orientation > 1 && orientation <= 8 ? [orientationSegment(orientation)] : []),
        ...segments.filter(isNeeded).map((segment) => segment.bytes),
        Uint8Array.of(0xff, MARKERS.end),
    ]);
}
