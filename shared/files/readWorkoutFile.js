import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding-lite.js";
import { Gunzip } from "fflate";
import FileError from "./FileError.js";
import joinBytes from "./archive/joinBytes.js";
import { startsFit } from "./fit/indexFit.js";
import readFit from "./fit/readFit.js";
import readGpx from "./gpx/readGpx.js";
import { MAX_FIT_BYTES, MAX_XML_BYTES, checkSize } from "./limits.js";
import readTcx from "./tcx/readTcx.js";

// Deflate packs at most a thousand to one, so a piece this small cannot overshoot the size limit by much.
const GZIP_PIECE_BYTES = 16 * 1024;
const HEAD_BYTES = 8 * 1024;

/** The limit that applies to a file which starts with these bytes. */
export const sizeLimitOf = (head) => (startsFit(head) ? MAX_FIT_BYTES : MAX_XML_BYTES);

/** Never told that the input has ended, the stream gives what a file cut short still holds. */
function gunzip(bytes) {
    const pieces = [];
    let size = 0;
    const stream = new Gunzip((piece) => {
        if (piece.length > 0) pieces.push(piece);
        checkSize((size += piece.length), sizeLimitOf(pieces[0] ?? piece));
    });
    try {
        for (let at = 0; at < bytes.length; at += GZIP_PIECE_BYTES)
            stream.push(bytes.subarray(at, at + GZIP_PIECE_BYTES));
    } catch (cause) {
        throw cause instanceof FileError ? cause : new FileError("This gzip file is damaged.", { cause });
    }
    return joinBytes(pieces);
}

function readXml(bytes) {
    const head = legacyHookDecode(bytes.subarray(0, HEAD_BYTES));
    const root = /<(?:[\w.-]+:)?(gpx|TrainingCenterDatabase)[\s>]/i.exec(head)?.[1];
    if (!root) throw new FileError("This is not a FIT, GPX or TCX file.");
    const declared = /encoding\s*=\s*["']((?:iso-8859|windows)-\d+)/i.exec(head)?.[1];
    const xml = legacyHookDecode(bytes, normalizeEncoding(declared) ?? "utf-8");
    return root.toLowerCase() === "gpx" ? readGpx(xml) : readTcx(xml);
}

/**
 * Reads a FIT, GPX or TCX file, gzipped or not and whatever its name, into activity drafts, routes, workouts and
 * health readings. `isWhole` is false for a file that is cut short or damaged, which gives what it holds. A draft
 * from a file with no date has `startAt: null`. Throws a FileError if nothing can be read.
 */
export default function readWorkoutFile(file, { timeZone = "UTC" } = {}) {
    // A plain view, since the `slice` and `map` of a Node Buffer behave differently.
    const given = new Uint8Array(file.buffer, file.byteOffset, file.length);
    const bytes = given[0] === 0x1f && given[1] === 0x8b ? gunzip(given) : given;
    if (bytes.length === 0) throw new FileError("This file is empty.");
    if (bytes.length < 12 && (bytes[0] === 12 || bytes[0] === 14)) {
        throw new FileError("This FIT file is cut off before its first entry.");
    }
    checkSize(bytes.length, sizeLimitOf(bytes));

    const { isWhole, ...found } = startsFit(bytes) ? readFit(bytes, timeZone) : readXml(bytes);
    if (!isWhole && Object.values(found).flat().length === 0) {
        throw new FileError("This file is cut short or damaged before anything that can be used.");
    }
    return { activities: [], routes: [], workouts: [], health: [], ...found, isWhole };
}
