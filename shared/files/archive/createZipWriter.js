import { Zip, ZipDeflate, ZipPassThrough, strToU8 } from "fflate";
import joinBytes from "./joinBytes.js";

// The limits of a zip file without the zip64 extension, less some room for its directory.
const LARGEST_BYTES = 4_000_000_000;
const MOST_ENTRIES = 65_000;

/** A zip archive that goes to `append` as it is made. Finish each entry with `end` before opening the next. */
export default function createZipWriter(append) {
    const unwritten = [];
    let size = 0;
    let entryCount = 0;
    const zip = new Zip((error, piece) => {
        if (error) throw error;
        unwritten.push(piece);
        size += piece.length;
    });
    const flush = () => append(joinBytes(unwritten.splice(0)));

    return {
        hasRoom: (bytes) => size + bytes <= LARGEST_BYTES && entryCount < MOST_ENTRIES,

        open(path, { compress = true } = {}) {
            const entry = compress ? new ZipDeflate(path, { level: 1 }) : new ZipPassThrough(path);
            zip.add(entry);
            entryCount += 1;
            function push(content, isLast) {
                entry.push(typeof content === "string" ? strToU8(content) : content, isLast);
                return flush();
            }
            return { write: (content) => push(content, false), end: (content) => push(content, true) };
        },

        /** Resolves with the archive's size in bytes. */
        async close() {
            zip.end();
            await flush();
            return size;
        },
    };
}
