// Big-endian fields, as JPEG and MP4 have them.
import { requireCleanable } from "./attachments.js";

export function uintAt(bytes, at, length = 4) {
    requireCleanable(at + length <= bytes.length);
    let value = 0;
    for (let index = at; index < at + length; index++) value = value * 256 + bytes[index];
    return value;
}

export const textAt = (bytes, at, length = 4) => String.fromCharCode(...bytes.subarray(at, at + length));

export const ascii = (text) => Uint8Array.from(text, (letter) => letter.charCodeAt(0));

export function uint32s(values) {
    const view = new DataView(new ArrayBuffer(values.length * 4));
    values.forEach((value, index) => view.setUint32(index * 4, value));
    return new Uint8Array(view.buffer);
}
