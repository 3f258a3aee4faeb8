import { sum } from "../../arithmetic.js";

export default function joinBytes(pieces) {
    if (pieces.length === 1) return pieces[0];
    const joined = new Uint8Array(sum(pieces, (piece) => piece.length));
    let at = 0;
    for (const piece of pieces) {
        joined.set(piece, at);
        at += piece.length;
    }
    return joined;
}
