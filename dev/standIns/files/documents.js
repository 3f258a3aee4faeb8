// Blobs in IndexedDB stand for the phone's cache folder: they outlast a reload and are read in slices.
import { createStore, del, get, promisifyRequest, set } from "idb-keyval";

const cache = createStore("stand-ins/cache", "pieces");
// A file is stored as its pieces, under `[uri, order]`, so that an append does not write all of it again.
const piecesOf = (uri) => IDBKeyRange.bound([uri, 0], [uri, Infinity]);
const joined = new Map();

async function blobAt(uri) {
    if (!joined.has(uri)) {
        const pieces = await cache("readonly", (store) => promisifyRequest(store.getAll(piecesOf(uri))));
        if (pieces.length === 0) throw new Error(`No such file: ${uri}`);
        joined.set(uri, new Blob(pieces));
    }
    return joined.get(uri);
}

function discard(uri) {
    joined.delete(uri);
    return del(piecesOf(uri), cache);
}

async function createFile(uri, content) {
    let order = 0;
    async function append(bytes) {
        await set([uri, order++], new Blob([bytes]), cache);
        joined.delete(uri);
    }
    await discard(uri);
    await append(content);
    return { uri, append };
}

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
    const { uri } = await createFile(`cache:picked/${crypto.randomUUID()}`, file);
    return { name: file.name, uri, size: file.size };
}

export default {
    pick: async ({ multiple = false } = {}) => Promise.all((await chooseFiles(multiple)).map(copyToCache)),
    exists: async (uri) => (await get([uri, 0], cache)) !== undefined,

    async read(uri, offset, length) {
        const blob = await blobAt(uri);
        return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
    },

    createScratch: (name) => createFile(`cache:scratch/${name}`, ""),
    discard,
};
