import { Inflate } from "fflate";
import FileError from "../FileError.js";
import joinBytes from "./joinBytes.js";
import { damagedArchive, viewOf } from "./zipDirectory.js";

const [STORED, DEFLATED] = [0, 8];
const LOCAL_HEADER = 0x04034b50;
const LOCAL_HEADER_BYTES = 30;
const PIECE_BYTES = 64 * 1024;

async function dataStart(source, { headerAt, isEncrypted, method }) {
    if (isEncrypted) throw new FileError("This is protected by a password. Unzip it first.");
    if (method !== STORED && method !== DEFLATED)
        throw new FileError("This is packed in an unusual way. Unzip it first.");
    const header = viewOf(await source.read(headerAt, LOCAL_HEADER_BYTES));
    if (header.byteLength < LOCAL_HEADER_BYTES || header.getUint32(0, true) !== LOCAL_HEADER) throw damagedArchive();
    return headerAt + LOCAL_HEADER_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
}

function createInflater() {
    const pieces = [];
    const stream = new Inflate((piece) => pieces.push(piece));
    return (packed, isLast) => {
        try {
            stream.push(packed, isLast);
        } catch (cause) {
            throw damagedArchive(cause);
        }
        return joinBytes(pieces.splice(0));
    };
}

/** Hands an entry's content to `write` piece by piece, and stops at once if there is more than it declared. */
export async function unpackEntry(source, entry, write) {
    const start = await dataStart(source, entry);
    const end = Math.min(start + entry.packedSize, source.size);
    const unpack = entry.method === DEFLATED ? createInflater() : (packed) => packed;
    let size = 0;
    for (let at = start; at < end; at += PIECE_BYTES) {
        const piece = unpack(await source.read(at, Math.min(PIECE_BYTES, end - at)), at + PIECE_BYTES >= end);
        if ((size += piece.length) > entry.size) break;
        await write(piece);
    }
    if (size !== entry.size) throw damagedArchive();
}

export async function entryBytes(source, entry) {
    const pieces = [];
    await unpackEntry(source, entry, (piece) => pieces.push(piece));
    return joinBytes(pieces);
}
