// Strava and Garmin keep titles, descriptions and corrected sports in lists beside the files, not in them.
import { TextDecoder, getBOMEncoding } from "@exodus/bytes/encoding-lite.js";
import { MINUTE_MS } from "../../time/days.js";
import FileError from "../FileError.js";
import { entryBytes } from "../archive/zipEntries.js";
import { baseName } from "../fileNames.js";
import { MAX_XML_BYTES, checkSize } from "../limits.js";
import readGarminList from "./readGarminList.js";
import readStravaList from "./readStravaList.js";

const READERS = [
    [/(^|\/)activities\.csv$/, readStravaList],
    [/(^|\/)(?!\._)[^/]*summarizedActivities\.json$/, readGarminList],
];

function textOf(bytes) {
    try {
        return new TextDecoder(getBOMEncoding(bytes) ?? "utf-8", { fatal: true }).decode(bytes);
    } catch (cause) {
        throw new FileError("Its text is not saved as UTF-8.", { cause });
    }
}

/**
 * What an archive's lists say: rows `{ title, type, notes, media }` by a file's name or an activity's start, the rows
 * that were `typed` in, each with a `toDraft()` that may refuse it, and a `{ name, error }` for each `unreadable` list.
 */
export default async function readListings(source, entries) {
    const listings = { byName: new Map(), byStart: new Map(), typed: [], unreadable: [] };
    const hasFiles = entries.some(({ path }) => /(^|\/)activities\/[^.]/.test(path));
    for (const [pattern, addRows] of READERS) {
        for (const entry of entries.filter(({ path }) => pattern.test(path))) {
            try {
                checkSize(entry.size, MAX_XML_BYTES);
                addRows(textOf(await entryBytes(source, entry)), listings, hasFiles);
            } catch (cause) {
                const reason = cause instanceof FileError ? cause.message : "It is damaged, or laid out in a new way.";
                const error = new FileError(
                    `The titles, notes and typed entries in this list were not read. ${reason}`,
                );
                listings.unreadable.push({ name: baseName(entry.path), error });
            }
        }
    }
    return listings;
}

/** The row of a file's activity. It may be one of Garmin's that looked typed, which is then no entry of its own. */
export const rowOf = ({ byName, byStart, typed }, name, { startAt }) =>
    byName.get(name) ??
    byStart.get(startAt - (startAt % 1000)) ??
    typed.find((row) => Math.abs(row.startAt - startAt) < MINUTE_MS);
