// In the store of the `files` stand-in, whose folders therefore hold these too. Each appended piece is a blob of its
// own below the file's key. What the picker hands over stays a blob: address.
import { get, getMany, setMany } from "idb-keyval";
import { refuseWhenDiskFull } from "../device/deviceState.js";
import clock from "../device/clock.js";
import files from "../device/files.js";

const MISSING = { size: 0, pieces: 0 };
const isPicked = (uri) => uri.startsWith("blob:");

export async function blobAt(uri) {
    if (isPicked(uri)) return (await fetch(uri)).blob();
    const { pieces } = await get(uri);
    return new Blob(await getMany(Array.from({ length: pieces }, (_, index) => `${uri}/${index}`)));
}

async function append(uri, content) {
    refuseWhenDiskFull();
    const { size, pieces } = (await get(uri)) ?? MISSING;
    const piece = new Blob([content]);
    await setMany([
        [`${uri}/${pieces}`, piece],
        [uri, { size: size + piece.size, pieces: pieces + 1, changedAt: clock.now() }],
    ]);
}

export default {
    documentRoot: "",
    cacheRoot: "cache:",
    append,
    size: async (uri) => ((await get(uri)) ?? MISSING).size,
    read: async (uri, offset, length) =>
        new Uint8Array(await (await blobAt(uri)).slice(offset, offset + length).arrayBuffer()),
    async move(from, to) {
        await files.remove(to);
        await append(to, await blobAt(from));
        await files.remove(from);
    },
    remove: async (uri) => (isPicked(uri) ? URL.revokeObjectURL(uri) : files.remove(uri)),
    async list(folder) {
        const names = await files.list(folder);
        const entries = await getMany(names.map((name) => `${folder}/${name}`));
        return names.map((name, index) => ({ name, size: entries[index]?.size, changedAt: entries[index]?.changedAt }));
    },
    addressOf: async (uri) => URL.createObjectURL(await blobAt(uri)),
};
