import FitParser, { FitBaseType, FitEncoder } from "fit-file-parser";
import FileError from "../FileError.js";
import { NUMBER_TYPES, framesOf } from "./fitColumns.js";
import { TIMESTAMP_FIELD } from "./indexFit.js";
import { SUMMARY_MESSAGES } from "./messageNumbers.js";

// No watch writes this many laps, events or lengths, and decoding more would stall the phone.
const MOST_MESSAGES = 50_000;

/** A field as the parser expects it: little-endian, of a size that fits its type, and a string up to its first NUL. */
function plainField(number, { size, baseType }, bytes, littleEndian) {
    if (baseType === FitBaseType.String) {
        const text = bytes.includes(0) ? bytes.subarray(0, bytes.indexOf(0)) : bytes;
        return text.length > 0 && { number, size: text.length, baseType, value: text };
    }
    const width = NUMBER_TYPES[baseType]?.size;
    if (size === 0 || size % width !== 0 || bytes.every((byte) => byte === 0xff)) return false;
    const value = littleEndian ? bytes : bytes.map((_, at) => bytes[at - 2 * (at % width) + width - 1]);
    return { number, size, baseType: width > 1 ? baseType | 0x80 : baseType, value };
}

function copyMessages(index, messageNumber, encoder) {
    const { layouts, starts, times } = framesOf(index, messageNumber);
    if (layouts.length > MOST_MESSAGES) throw new FileError("This FIT file is damaged.");
    layouts.forEach((layout, row) => {
        const fields = [];
        if (times[row] >= 0 && times[row] < 0xffffffff) {
            fields.push({ number: TIMESTAMP_FIELD, size: 4, baseType: FitBaseType.Uint32, value: times[row] });
        }
        layout.fields.forEach((field, number) => {
            const start = starts[row] + field.offset;
            const bytes = index.bytes.subarray(start, start + field.size);
            if (number !== TIMESTAMP_FIELD) fields.push(plainField(number, field, bytes, layout.littleEndian));
        });
        encoder.writeMessage(messageNumber, fields.filter(Boolean));
    });
}

/**
 * Everything but the samples, by FIT's own names: `{ session: [...], lap: [...], ... }`. The messages are copied
 * into a small, well-formed file first, so the parser never meets a device's faults or the bulk of its records.
 */
export default function decodeSummary(index) {
    const encoder = new FitEncoder();
    for (const number of Object.values(SUMMARY_MESSAGES)) copyMessages(index, number, encoder);

    let decoded;
    new FitParser().parse(encoder.close().buffer, (error, data) => {
        if (error) throw new FileError("This FIT file is damaged.");
        decoded = data.messages;
    });
    return Object.fromEntries(Object.keys(SUMMARY_MESSAGES).map((name) => [name, decoded[name] ?? []]));
}
