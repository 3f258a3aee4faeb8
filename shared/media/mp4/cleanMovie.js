import { sumOf } from "../../analysis/numbers.js";
import joinBytes from "../../files/archive/joinBytes.js";
import { CHUNK_BYTES, requireCleanable, requireShortEnough, requireSmallEnough } from "../attachments.js";
import { ascii } from "../bytes.js";
import { box, requireBox } from "./boxes.js";
import cleanFrame from "./cleanFrame.js";
import readMovie from "./readMovie.js";
import writeIndex, { VIDEO_ENTRY_BYTES } from "./writeIndex.js";

const FILE_TYPE = box("ftyp", ascii("mp42\0\0\0\0isommp42avc1"));

const endOf = ({ offset, size }) => offset + size;

/** Samples in the file's order, in batches that one small read covers. */
function batchesOf(samples, fileSize) {
    const batches = [];
    let covered = 0;
    for (const sample of [...samples].sort((a, b) => a.offset - b.offset)) {
        requireCleanable(sample.offset >= covered && endOf(sample) <= fileSize);
        covered = endOf(sample);
        if (covered - batches.at(-1)?.[0].offset <= CHUNK_BYTES) batches.at(-1).push(sample);
        else batches.push([sample]);
    }
    return batches;
}

/**
 * Copies the pictures and sound of `source` into a new MP4, which goes to `append` in pieces. Nothing else is copied,
 * so no tag, metadata track or stray byte comes along. Resolves with the duration in seconds.
 */
export default async function cleanMovie(source, append) {
    const { moov, video, sound } = await readMovie(source);
    const tracks = [video, sound].filter(Boolean);
    const samples = tracks.flatMap((track) => track.samples);
    requireShortEnough(video.durationSec);
    requireSmallEnough(sumOf(samples, "size"));

    const lengthBytes = (requireBox(video.codec.body.subarray(VIDEO_ENTRY_BYTES), "avcC")[4] & 3) + 1;
    const frames = new Set(video.samples);
    const copies = new Map();
    let written = FILE_TYPE.length;
    await append(FILE_TYPE);
    for (const batch of batchesOf(samples, source.size)) {
        const from = batch[0].offset;
        const bytes = await source.read(from, endOf(batch.at(-1)) - from);
        written += 8;
        const pieces = batch.flatMap((sample) => {
            const original = bytes.subarray(sample.offset - from, endOf(sample) - from);
            const kept = frames.has(sample) ? cleanFrame(original, lengthBytes) : [original];
            requireCleanable(kept.length > 0);
            copies.set(sample, { offset: written, size: sumOf(kept, "length") });
            written = endOf(copies.get(sample));
            return kept;
        });
        await append(box("mdat", joinBytes(pieces)));
    }

    const moved = tracks.map((track) => ({ ...track, samples: track.samples.map((sample) => copies.get(sample)) }));
    const index = writeIndex(moov, moved);
    requireSmallEnough(written + index.length);
    await append(index);
    return video.durationSec;
}
