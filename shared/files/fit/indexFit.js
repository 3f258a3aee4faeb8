// Finds where each message of a FIT file lies, without decoding it. fit-file-parser gives up on a file that is cut
// short or damaged, where this keeps every message up to the fault.
import { FitEncoder } from "fit-file-parser";
import FileError from "../FileError.js";
import { noFrames } from "./fitColumns.js";

export const TIMESTAMP_FIELD = 253;
const NO_TIMESTAMP = 0xffffffff;
const CRC_BYTES = 2;

const [COMPRESSED_TIME, DEFINITION, DEVELOPER_FIELDS] = [0x80, 0x40, 0x20];

export const startsFit = (bytes, at = 0) =>
    bytes[at] >= 12 && String.fromCharCode(bytes[at + 8], bytes[at + 9], bytes[at + 10], bytes[at + 11]) === ".FIT";

// The size in the header is written last, so after a dead battery it is zero or stale.
function endsPart(bytes, start, end) {
    if (end === bytes.length || startsFit(bytes, end)) return true;
    return end < bytes.length && FitEncoder.calculateCRC(bytes.subarray(start, end)) === 0;
}

function readLayout(bytes, view, start, end) {
    const fieldsEnd = start + 6 + bytes[start + 5] * 3;
    const layoutEnd = bytes[start] & DEVELOPER_FIELDS ? fieldsEnd + 1 + bytes[fieldsEnd] * 3 : fieldsEnd;
    if (!(layoutEnd <= end) || bytes[start + 2] > 1) return null;

    const littleEndian = bytes[start + 2] === 0;
    const layout = { littleEndian, fields: new Map(), developerFields: new Map(), size: 0 };
    for (let at = start + 6; at < fieldsEnd; at += 3) {
        layout.fields.set(bytes[at], { offset: layout.size, size: bytes[at + 1], baseType: bytes[at + 2] & 0x1f });
        layout.size += bytes[at + 1];
    }
    for (let at = fieldsEnd + 1; at < layoutEnd; at += 3) {
        layout.developerFields.set(`${bytes[at + 2]}:${bytes[at]}`, { offset: layout.size, size: bytes[at + 1] });
        layout.size += bytes[at + 1];
    }
    return { layout, number: view.getUint16(start + 3, littleEndian), layoutEnd };
}

/** Adds one part's messages to the index, and says whether it got to the part's end. */
function indexPart({ bytes, view, frames }, start, end) {
    const slots = [];
    let time = NaN;
    let at = start;
    while (at < end) {
        const header = bytes[at];
        const isCompressed = header >= COMPRESSED_TIME;
        if (!isCompressed && header & DEFINITION) {
            const { layout, number, layoutEnd } = readLayout(bytes, view, at, end) ?? {};
            if (!layout) return false;
            if (!frames.has(number)) frames.set(number, noFrames());
            frames.get(number).distinctLayouts.push(layout);
            const timestamp = layout.fields.get(TIMESTAMP_FIELD);
            slots[header & 15] = {
                layout,
                list: frames.get(number),
                timeAt: timestamp?.size === 4 ? timestamp.offset : -1,
            };
            at = layoutEnd;
            continue;
        }
        const slot = slots[isCompressed ? (header >> 5) & 3 : header & 0x2f];
        if (slot === undefined || at + slot.layout.size >= end) return false;
        const { layout, list, timeAt } = slot;
        at += 1;
        if (isCompressed) {
            time += (header - time) & 31;
        } else if (timeAt >= 0) {
            time = view.getUint32(at + timeAt, layout.littleEndian);
            if (time === NO_TIMESTAMP) time = NaN;
        }
        if (layout.size > 0) {
            list.layouts.push(layout);
            list.starts.push(at);
            list.times.push(time);
        }
        at += layout.size;
    }
    return true;
}

/**
 * `frames` maps each message number to the layout, first byte and FIT time of all its messages, across the parts of
 * a chained file. `isWhole` is false if the file is cut short or damaged.
 */
export default function indexFit(bytes) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    const index = { bytes, view, frames: new Map(), isWhole: true };
    let partStart = 0;
    while (startsFit(bytes, partStart)) {
        const dataStart = partStart + bytes[partStart];
        const partEnd = dataStart + view.getUint32(partStart + 4, true) + CRC_BYTES;
        const isSizeRight = endsPart(bytes, partStart, partEnd);
        const isIntact = indexPart(index, dataStart, isSizeRight ? partEnd - CRC_BYTES : bytes.length);
        index.isWhole &&= isSizeRight && isIntact;
        partStart = partEnd;
    }
    if (index.frames.size === 0) throw new FileError("This FIT file is cut off before its first entry.");
    return index;
}
