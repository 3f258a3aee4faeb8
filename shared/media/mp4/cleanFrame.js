import { requireCleanable } from "../attachments.js";
import { uint32s, uintAt } from "../bytes.js";

// H.264 slices and parameter sets. Some cameras write their position into the other units of a frame.
const PICTURE_UNITS = [1, 5, 7, 8];

/** Android's compressor stores all of a frame's units as one, with the encoder's start codes still between them. */
function fromFirstPictureUnit(unit) {
    const followsStartCode = (at) => unit[at - 1] === 1 && unit[at - 2] === 0 && unit[at - 3] === 0;
    const start = unit.findIndex((byte, at) => (at === 0 || followsStartCode(at)) && PICTURE_UNITS.includes(byte & 31));
    return start < 0 ? null : unit.subarray(start);
}

/** The pieces of a frame that hold only its picture. Each unit follows its length, in `lengthBytes` bytes. */
export default function cleanFrame(frame, lengthBytes) {
    const pieces = [];
    for (let at = 0; at < frame.length;) {
        const end = at + lengthBytes + uintAt(frame, at, lengthBytes);
        requireCleanable(end <= frame.length);
        const unit = fromFirstPictureUnit(frame.subarray(at + lengthBytes, end));
        if (unit) pieces.push(uint32s([unit.length]).subarray(-lengthBytes), unit);
        at = end;
    }
    return pieces;
}
