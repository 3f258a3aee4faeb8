import { sum } from "../../arithmetic.js";
import joinBytes from "../../files/archive/joinBytes.js";
import { requireCleanable } from "../attachments.js";
import { ascii, textAt, uint32s, uintAt } from "../bytes.js";

/** The header at the start of `bytes`. `room` is what is left of the file or the parent. */
export function boxHeader(bytes, room) {
    const stated = uintAt(bytes, 0);
    const [size, bodyAt] = stated === 1 ? [uintAt(bytes, 8, 8), 16] : [stated || room, 8];
    requireCleanable(size >= bodyAt && size <= room);
    return { type: textAt(bytes, 4), size, bodyAt };
}

/** Each `{ type, body }` in a container's body. */
export function boxesIn(bytes) {
    const boxes = [];
    for (let rest = bytes; rest.length >= 8;) {
        const { type, size, bodyAt } = boxHeader(rest, rest.length);
        boxes.push({ type, body: rest.subarray(bodyAt, size) });
        rest = rest.subarray(size);
    }
    return boxes;
}

/** The body of the box at a path such as "mdia/minf", if there is one. */
export const findBox = (bytes, path) =>
    path
        .split("/")
        .reduce((parent, type) => parent && boxesIn(parent).find((child) => child.type === type)?.body, bytes);

export function requireBox(bytes, path) {
    const body = findBox(bytes, path);
    requireCleanable(body);
    return body;
}

/** Parts that are undefined are left out. */
export function box(type, ...parts) {
    const body = parts.filter(Boolean);
    return joinBytes([uint32s([8 + sum(body, (part) => part.length)]), ascii(type), ...body]);
}

/** The children of these types, as they are. */
export const copyBoxes = (parent, types) =>
    boxesIn(parent).flatMap(({ type, body }) => (types.includes(type) ? [box(type, body)] : []));
