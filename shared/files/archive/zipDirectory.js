// fflate's own readers need the whole archive in memory or, streaming, find an entry's end by searching for a
// signature, which a zip inside the zip also has. So the directory is read here, and fflate inflates each entry.
import { strFromU8 } from "fflate";
import FileError from "../FileError.js";
import { checkFileCount } from "../limits.js";

const [ENTRY, END, END_64_LOCATOR] = [0x02014b50, 0x06054b50, 0x07064b50];
const END_BYTES = 22;
const LOCATOR_BYTES = 20;
const LONGEST_COMMENT = 0xffff;
const LARGEST_DIRECTORY = 32 * 1024 * 1024;
const SEE_ZIP_64 = 0xffffffff;

export const damagedArchive = (cause) => new FileError("This archive is damaged or only partly downloaded.", { cause });

export const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const uint64 = (view, at) => view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

async function findDirectory({ size, read }) {
    const tailSize = Math.min(size, LOCATOR_BYTES + END_BYTES + LONGEST_COMMENT);
    const tail = viewOf(await read(size - tailSize, tailSize));
    let at = tailSize - END_BYTES;
    while (tail.getUint32(at, true) !== END) at--;
    if (at >= LOCATOR_BYTES && tail.getUint32(at - LOCATOR_BYTES, true) === END_64_LOCATOR) {
        const end = viewOf(await read(uint64(tail, at - 12), 56));
        return { count: uint64(end, 32), length: uint64(end, 40), offset: uint64(end, 48) };
    }
    const [length, offset] = [tail.getUint32(at + 12, true), tail.getUint32(at + 16, true)];
    return { count: tail.getUint16(at + 10, true), length, offset };
}

/** An entry's size, packed size and place. Those too large for their own fields stand in an extra field. */
function measuresOf(view, at, extraStart) {
    const stated = [24, 20, 42].map((field) => view.getUint32(at + field, true));
    if (!stated.includes(SEE_ZIP_64)) return stated;
    let extra = extraStart;
    while (view.getUint16(extra, true) !== 1) extra += 4 + view.getUint16(extra + 2, true);
    let taken = 0;
    return stated.map((value) => (value === SEE_ZIP_64 ? uint64(view, extra + 4 + 8 * taken++) : value));
}

async function readEntries(source) {
    const { count, length, offset } = await findDirectory(source);
    checkFileCount(count);
    const bytes = await source.read(offset, Math.min(length, LARGEST_DIRECTORY));
    const view = viewOf(bytes);
    const entries = [];
    for (let at = 0; entries.length < count;) {
        if (view.getUint32(at, true) !== ENTRY) throw damagedArchive();
        const nameEnd = at + 46 + view.getUint16(at + 28, true);
        const [size, packedSize, headerAt] = measuresOf(view, at, nameEnd);
        const path = strFromU8(bytes.subarray(at + 46, nameEnd)).replace(/\\/g, "/");
        const [isEncrypted, method] = [Boolean(bytes[at + 8] & 1), view.getUint16(at + 10, true)];
        entries.push({ path, size, packedSize, headerAt, isEncrypted, method });
        at = nameEnd + view.getUint16(at + 30, true) + view.getUint16(at + 32, true);
    }
    return entries;
}

/** The entries of a zip archive. A `source` is `{ size, read(offset, length) }`. */
export default async function zipDirectory(source) {
    try {
        return await readEntries(source);
    } catch (error) {
        // A view throws this when a search or an offset leaves the bytes.
        throw error instanceof RangeError ? damagedArchive(error) : error;
    }
}
