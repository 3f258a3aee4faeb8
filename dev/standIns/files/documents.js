// Blobs in IndexedDB stand for the phone's cache folder: they outlast a reload and are read in slices.
import { del, get, set } from "idb-keyval";

const scratchBlobs = new Map();

function chooseFiles(multiple) {
    return new Promise((resolve) => {
        const input = Object.assign(document.createElement("input"), { type: "file", multiple, hidden: true });
        input.onchange = input.oncancel = () => {
            resolve([...input.files]);
            input.remove();
        };
        document.body.append(input);
        input.click();
    });
}

async function copyToCache(file) {
    const uri = `cache:picked/${crypto.randomUUID()}`;
    await set(uri, file);
    return { name: file.name, uri, size: file.size };
}

export default {
    pick: async ({ multiple = false } = {}) => Promise.all((await chooseFiles(multiple)).map(copyToCache)),

    exists: async (uri) => (await get(uri)) !== undefined,

    async read(uri, offset, length) {
        const blob = scratchBlobs.get(uri) ?? (await get(uri));
        if (!blob) throw new Error(`No such file: ${uri}`);
        return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
    },

    async createScratch(name) {
        const uri = `cache:scratch/${name}`;
        scratchBlobs.set(uri, new Blob());
        return { uri, append: async (bytes) => scratchBlobs.set(uri, new Blob([scratchBlobs.get(uri), bytes])) };
    },

    discard: async (uri) => scratchBlobs.delete(uri) || del(uri),
};
