import FileError from "../FileError.js";
import { baseName } from "../fileNames.js";
import { MAX_FIT_BYTES, MAX_XML_BYTES, checkFileCount, checkInnerArchive, checkSize } from "../limits.js";
import { sizeLimitOf } from "../readWorkoutFile.js";
import { LISTING_NAME, readListing } from "./stravaListing.js";
import zipDirectory from "./zipDirectory.js";
import { entryBytes, unpackEntry } from "./zipEntries.js";

const HEAD_BYTES = 12;
const isArchive = (entry) => /\.zip$/i.test(entry.path);
// Photos, JSON and the "._" twins that macOS adds are no failures: an export is full of them.
const isWanted = (entry) => /^(?!\._).*\.(zip|(fit|gpx|tcx)(\.gz)?)$/i.test(baseName(entry.path));

/** Calls `step(item, span)` for each item, dividing a span of the progress bar among them by their sizes. */
async function inTurn(walk, items, [from, to], step) {
    const total = items.reduce((sum, item) => sum + item.size + 1, 0);
    let reached = from;
    for (const item of items) {
        if (walk.isStopped()) return;
        const span = [reached, (reached += ((to - from) * (item.size + 1)) / total)];
        if (span[1] > walk.resumeAfter) await step(item, span);
    }
}

/** An archive that cannot be opened is visited like a file that cannot be read. */
async function walkArchive(walk, { name, open, level, seen }, span) {
    let source, wanted, listing;
    try {
        source = await open();
        const entries = await zipDirectory(source);
        checkFileCount((seen.count += entries.length));
        wanted = entries.filter(isWanted);
        if (wanted.length === 0 && level === 1) throw new FileError("This archive holds no FIT, GPX or TCX files.");
        const listed = entries.find((entry) => baseName(entry.path) === LISTING_NAME && entry.size <= MAX_XML_BYTES);
        listing = listed && readListing(await entryBytes(source, listed));
    } catch (error) {
        return walk.visit({ name, progress: span[1], read: () => Promise.reject(error) });
    }

    await inTurn(walk, wanted, span, (entry, entrySpan) => {
        const entryName = baseName(entry.path);
        if (isArchive(entry))
            return walkInner(walk, source, entry, { name: entryName, level: level + 1, seen }, entrySpan);
        async function read() {
            checkSize(entry.size, /\.fit$/i.test(entryName) ? MAX_FIT_BYTES : MAX_XML_BYTES);
            return entryBytes(source, entry);
        }
        return walk.visit({
            name: entryName,
            progress: entrySpan[1],
            read,
            inArchive: true,
            listed: listing?.get(entryName),
        });
    });
}

const sourceOf = (documents, { uri, size }) => ({
    size,
    read: (offset, length) => documents.read(uri, offset, length),
});

/** An inner archive can be as large as the outer one, so it is unpacked to disk. */
async function walkInner(walk, outer, entry, archive, span) {
    const scratch = await walk.documents.createScratch(`archive-${archive.level}.zip`);
    async function open() {
        checkInnerArchive(archive.level, entry.size);
        await unpackEntry(outer, entry, (piece) => scratch.append(piece).then(walk.breathe));
        return sourceOf(walk.documents, { uri: scratch.uri, size: entry.size });
    }
    try {
        await walkArchive(walk, { ...archive, open }, span);
    } finally {
        await walk.documents.discard(scratch.uri);
    }
}

/**
 * Calls `walk.visit({ name, progress, read, inArchive, listed })` for each picked file and each workout file in a
 * picked archive, from the `progress` given as `walk.resumeAfter` until `walk.isStopped()`. Nothing is unpacked before
 * `read()`, so only one file is in memory at a time. `walk.breathe()` is awaited during long stretches of unpacking.
 */
export default function walkFiles(picked, walk) {
    return inTurn(walk, picked, [0, 1], async (file, span) => {
        const source = sourceOf(walk.documents, file);
        const head = await source.read(0, HEAD_BYTES);
        if (head[0] === 0x50 && head[1] === 0x4b && head[2] < 0x09) {
            return walkArchive(walk, { name: file.name, open: () => source, level: 1, seen: { count: 0 } }, span);
        }
        async function read() {
            checkSize(file.size, sizeLimitOf(head));
            return source.read(0, file.size);
        }
        return walk.visit({ name: file.name, progress: span[1], read });
    });
}
