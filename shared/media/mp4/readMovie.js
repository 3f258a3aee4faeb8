import { sum } from "../../arithmetic.js";
import { requireCleanable } from "../attachments.js";
import { textAt, uintAt } from "../bytes.js";
import { boxesIn, boxHeader, findBox, requireBox } from "./boxes.js";

// Far beyond what a minute needs; they keep a damaged file from filling the memory.
const LARGEST_INDEX_BYTES = 4_000_000;
const MOST_SAMPLES = 200_000;
const CODECS = { vide: ["avc1", "avc3"], soun: ["mp4a", "Opus"] };

/** Each `{ type, from, to }` at the top of the file, with the place of its body. */
async function outline({ size: fileSize, read }) {
    const boxes = [];
    for (let at = 0; at + 8 <= fileSize; at = boxes.at(-1).to) {
        const { type, size, bodyAt } = boxHeader(await read(at, Math.min(16, fileSize - at)), fileSize - at);
        boxes.push({ type, from: at + bodyAt, to: at + size });
    }
    return boxes;
}

/** One column of a table whose row count stands at `countAt`. */
function column(table, { countAt = 4, rowBytes = 4, at = 0, length = 4 } = {}) {
    const count = uintAt(table, countAt);
    requireCleanable(count <= MOST_SAMPLES);
    return Array.from({ length: count }, (_, row) => uintAt(table, countAt + 4 + row * rowBytes + at, length));
}

function sampleSizes(stsz) {
    const sameForAll = uintAt(stsz, 4) > 0 && { rowBytes: 0, at: -8 };
    return column(stsz, { countAt: 8, ...sameForAll });
}

/** Where each sample lies in the file. */
function locateSamples(tables) {
    const sizes = sampleSizes(requireBox(tables, "stsz"));
    const wide = findBox(tables, "co64");
    const chunks = wide ? column(wide, { rowBytes: 8, length: 8 }) : column(requireBox(tables, "stco"));
    const [firstChunks, counts] = [0, 4].map((at) => column(requireBox(tables, "stsc"), { rowBytes: 12, at }));
    const samples = [];
    let run = 0;
    chunks.forEach((chunkOffset, index) => {
        if (firstChunks[run + 1] === index + 1) run += 1;
        let offset = chunkOffset;
        for (const size of sizes.slice(samples.length, samples.length + counts[run])) {
            samples.push({ offset, size });
            offset += size;
        }
    });
    requireCleanable(samples.length === sizes.length);
    return samples;
}

function durationSecOf(trak, tables) {
    const header = requireBox(trak, "mdia/mdhd");
    const [counts, ticks] = [0, 4].map((at) => column(requireBox(tables, "stts"), { rowBytes: 8, at }));
    const timescale = uintAt(header, header[0] === 1 ? 20 : 12);
    requireCleanable(timescale > 0);
    return sum(counts, (count, row) => count * ticks[row]) / timescale;
}

function readTrack(moov, handler) {
    const isWanted = ({ type, body }) => type === "trak" && textAt(requireBox(body, "mdia/hdlr"), 8) === handler;
    const trak = boxesIn(moov).find(isWanted)?.body;
    if (!trak) return null;
    const tables = requireBox(trak, "mdia/minf/stbl");
    const [codec, ...others] = boxesIn(requireBox(tables, "stsd").subarray(8));
    requireCleanable(CODECS[handler].includes(codec?.type) && others.length === 0);
    const samples = locateSamples(tables);
    return samples.length > 0
        ? { handler, trak, tables, codec, samples, durationSec: durationSecOf(trak, tables) }
        : null;
}

/** The index of an unfragmented MP4 or MOV `{ size, read(offset, length) }`, with its H.264 `video` and its `sound`. */
export default async function readMovie(source) {
    const boxes = await outline(source);
    const index = boxes.find(({ type }) => type === "moov");
    requireCleanable(index && index.to - index.from <= LARGEST_INDEX_BYTES);
    const moov = await source.read(index.from, index.to - index.from);
    requireCleanable(!findBox(moov, "mvex"));
    const [video, sound] = ["vide", "soun"].map((handler) => readTrack(moov, handler));
    requireCleanable(video);

    // A damaged index could pass a tag off as a sample.
    const stores = boxes.filter(({ type }) => type === "mdat");
    const isStored = ({ offset, size }) => stores.some(({ from, to }) => offset + size <= to && offset >= from);
    requireCleanable([...video.samples, ...(sound?.samples ?? [])].every(isStored));
    return { moov, video, sound };
}
