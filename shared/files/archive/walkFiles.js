import { sum } from "../../arithmetic.js";
import FileError from "../FileError.js";
import { baseName } from "../fileNames.js";
import { MAX_FIT_BYTES, MAX_XML_BYTES, checkFileCount, checkInnerArchive, checkSize } from "../limits.js";
import readListings, { rowOf } from "../lists/readListings.js";
import { sizeLimitOf } from "../readWorkoutFile.js";
import archiveMedia from "./archiveMedia.js";
import zipDirectory from "./zipDirectory.js";
import { entryBytes, unpackEntry } from "./zipEntries.js";

const HEAD_BYTES = 12;
const isArchive = (entry) => /\.zip$/i.test(entry.path);
// Photos, JSON and the "._" twins that macOS adds are no failures: an export is full of them.
const isWanted = (entry) => /^(?!\._).*\.(zip|(fit|gpx|tcx)(\.gz)?)$/i.test(baseName(entry.path));

/** Calls `step(item, span)` for each item, dividing a span of the progress bar among them by their sizes. */
async function inTurn(walk, items, [from, to], step) {
    const total = sum(items, (item) => item.size + 1);
    let reached = from;
    for (const item of items) {
        if (walk.isStopped()) return;
        const span = [reached, (reached += ((to - from) * (item.size + 1)) / total)];
        if (span[1] > walk.resumeAfter) await step(item, span);
    }
}

const refused = (name, error) => ({ name, read: () => Promise.reject(error) });

/** The entries worth reading, and then as a ready `file` each thing that only the archive's lists tell of. */
function itemsOf(entries, { typed, unreadable }, media) {
    const files = [
        ...typed.map((row) => ({ name: row.title || "A typed entry", typed: row, media: media.named(row.media) })),
        ...unreadable.map(({ name, error }) => refused(name, error)),
    ];
    return [...entries.filter(isWanted), ...files.map((file) => ({ file, size: 0 }))];
}

function fileOf(source, entry, listings, media) {
    const name = baseName(entry.path);
    async function read() {
        checkSize(entry.size, /\.fit$/i.test(name) ? MAX_FIT_BYTES : MAX_XML_BYTES);
        return entryBytes(source, entry);
    }
    const attached = [...media.named(listings.byName.get(name)?.media), ...media.exportedWith(name)];
    return { name, read, inArchive: true, media: attached, listed: (draft) => rowOf(listings, name, draft) };
}

/** An archive that cannot be opened is visited like a file that cannot be read. */
async function walkArchive(walk, { name, open, level, seen, outerListings }, span) {
    let source, items, listings, media;
    try {
        source = await open();
        const entries = await zipDirectory(source);
        checkFileCount((seen.count += entries.length));
        const own = await readListings(source, entries);
        // Garmin's list lies outside the archive that holds its files.
        listings = own.byName.size + own.byStart.size + own.typed.length > 0 ? own : (outerListings ?? own);
        media = archiveMedia(source, entries);
        items = itemsOf(entries, own, media);
        if (items.length === 0 && level === 1) throw new FileError("This archive holds no FIT, GPX or TCX files.");
    } catch (error) {
        return walk.visit({ ...refused(name, error), progress: span[1] });
    }

    await inTurn(walk, items, span, (item, itemSpan) => {
        if (!isArchive(item))
            return walk.visit({ ...(item.file ?? fileOf(source, item, listings, media)), progress: itemSpan[1] });
        const inner = { name: baseName(item.path), level: level + 1, seen, outerListings: listings };
        return walkInner(walk, source, item, inner, itemSpan);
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
        await unpackEntry(outer, entry, async (piece) => {
            await scratch.append(piece).then(walk.breathe);
            if (walk.isStopped()) throw new FileError("The import was stopped.");
        });
        return sourceOf(walk.documents, { uri: scratch.uri, size: entry.size });
    }
    try {
        await walkArchive(walk, { ...archive, open }, span);
    } finally {
        await walk.documents.discard(scratch.uri);
    }
}

/**
 * Calls `walk.visit({ name, progress, read, inArchive, listed, media })` for each picked file and each workout file
 * in a picked archive, from the `progress` given as `walk.resumeAfter` until `walk.isStopped()`. Nothing is unpacked before
 * `read()`, so only one file is in memory at a time. `walk.breathe()` is awaited during long stretches of unpacking.
 * `listed(draft)` is its row in the archive's list, and `media` are its photos and videos. After the files, each row
 * that was typed in is visited as `{ name, progress, typed, media }`.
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
