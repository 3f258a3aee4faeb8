import { requireCleanable } from "../attachments.js";
import { ascii, uint32s, uintAt } from "../bytes.js";
import { box, copyBoxes, findBox, requireBox } from "./boxes.js";

export const VIDEO_ENTRY_BYTES = 78;
// By QuickTime's version of the entry. MP4 has only the first.
const SOUND_ENTRY_BYTES = [28, 44];
const HEADER_BYTES = { mvhd: 100, tkhd: 84, mdhd: 24 };
const ONE_ROW = uint32s([0, 1]);
const DATA_IS_IN_THIS_FILE = box("dinf", box("dref", ONE_ROW, box("url ", uint32s([1]))));

const blanked = (bytes, from, to) => Uint8Array.from(bytes).fill(0, from, to);

/** A header without the times at which the file was made and changed. */
function undated(parent, path) {
    const header = requireBox(parent, path);
    const type = path.slice(-4);
    const [timesEnd, extraBytes] = header[0] === 1 ? [20, 12] : [12, 0];
    return box(type, blanked(header.subarray(0, HEADER_BYTES[type] + extraBytes), 4, timesEnd));
}

function videoCodec({ type, body }) {
    const withoutMakersName = blanked(body.subarray(0, VIDEO_ENTRY_BYTES), 42, 74);
    return box(type, withoutMakersName, ...copyBoxes(body.subarray(VIDEO_ENTRY_BYTES), ["avcC", "colr", "pasp"]));
}

function soundCodec({ type, body }) {
    const entryBytes = SOUND_ENTRY_BYTES[uintAt(body, 8, 2)];
    requireCleanable(entryBytes);
    const children = body.subarray(entryBytes);
    const settings = copyBoxes(findBox(children, "wave") ?? children, ["esds", "dOps"]);
    return box(type, blanked(body.subarray(0, SOUND_ENTRY_BYTES[0]), 8, 16).fill(0, 20, 24), ...settings);
}

function sampleTables({ handler, codec, tables, samples }) {
    const oneSampleToAChunk = uint32s([1, 1, 1]);
    return box(
        "stbl",
        box("stsd", ONE_ROW, handler === "vide" ? videoCodec(codec) : soundCodec(codec)),
        ...copyBoxes(tables, ["stts", "ctts", "cslg", "stss", "sdtp", "sgpd", "sbgp"]),
        box("stsc", ONE_ROW, oneSampleToAChunk),
        box("stsz", uint32s([0, 0, samples.length]), uint32s(samples.map(({ size }) => size))),
        box("stco", uint32s([0, samples.length]), uint32s(samples.map(({ offset }) => offset))),
    );
}

function trackBox(track) {
    const { trak, handler } = track;
    const edits = findBox(trak, "edts/elst");
    const kindHeader = copyBoxes(requireBox(trak, "mdia/minf"), ["vmhd", "smhd"]);
    return box(
        "trak",
        undated(trak, "tkhd"),
        edits && box("edts", box("elst", edits)),
        box(
            "mdia",
            undated(trak, "mdia/mdhd"),
            box("hdlr", new Uint8Array(8), ascii(handler), new Uint8Array(13)),
            box("minf", ...kindHeader, DATA_IS_IN_THIS_FILE, sampleTables(track)),
        ),
    );
}

/** A `moov` box with only what a player needs: timing, rotation, codec settings and the samples' places. */
export default function writeIndex(moov, tracks) {
    return box("moov", undated(moov, "mvhd"), ...tracks.map(trackBox));
}
