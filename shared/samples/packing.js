import base64 from "base64-js";
import { deflateSync, inflateSync } from "fflate";
import { COLUMNS, COLUMN_NAMES, mapColumns } from "./columns.js";
import { decodeColumn, encodeColumn, MOST_BYTES_A_VALUE } from "./deltaCoding.js";

const FORMAT_VERSION = 1;
// A document holds 1 MiB, and a batch of more than 4 MiB never completes.
const PART_LENGTH = 750_000;
const MOST_PARTS = 4;
// Small differences hardly repeat, so a longer search for matches costs time and saves next to nothing.
const DEFLATE = { level: 1, mem: 4 };

const everyOther = (column) => column.filter((_, index) => index % 2 === 0 || index === column.length - 1);

/** The documents that store the samples. Samples too dense for one batch are thinned, so that a save never fails. */
export function packSamples(samples) {
    const count = samples.timeSec.length;
    const columns = COLUMN_NAMES.filter((name) => samples[name]);
    const bytes = new Uint8Array(count * columns.length * MOST_BYTES_A_VALUE);
    const end = columns.reduce((start, name) => encodeColumn(samples[name], COLUMNS[name], bytes, start), 0);
    const text = base64.fromByteArray(deflateSync(bytes.subarray(0, end), DEFLATE));
    const parts = Math.ceil(text.length / PART_LENGTH);
    if (parts > MOST_PARTS) return packSamples(mapColumns(samples, everyOther));
    return Array.from({ length: parts }, (_, part) => ({
        version: FORMAT_VERSION,
        part,
        parts,
        count,
        columns,
        data: text.slice(part * PART_LENGTH, (part + 1) * PART_LENGTH),
    }));
}

/** The samples that the documents hold, in whatever order they come, or null when there are none. */
export function unpackSamples(documents) {
    if (documents.length === 0) return null;
    const [{ version, parts, count, columns }] = documents;
    if (version !== FORMAT_VERSION) throw new Error("Update Tercet to open this activity's recorded data.");
    if (documents.length !== parts) throw new Error("Part of this activity's recorded data is missing.");
    const inOrder = [...documents].sort((a, b) => a.part - b.part);
    const bytes = inflateSync(base64.toByteArray(inOrder.map(({ data }) => data).join("")));
    const damaged = () => new Error("This activity's recorded data is damaged.");
    if (bytes.length < count * columns.length) throw damaged();
    const samples = Object.fromEntries(columns.map((name) => [name, new Float64Array(count)]));
    const end = columns.reduce((start, name) => decodeColumn(samples[name], COLUMNS[name], bytes, start), 0);
    if (end !== bytes.length) throw damaged();
    return samples;
}
