/** The `documents` and `sharing` services in memory. `offer({ name: content })` is what the next pick returns. */
export default function memoryDocuments() {
    const stored = new Map();
    const shared = [];
    let offered = [];

    function create(uri) {
        stored.set(uri, Buffer.alloc(0));
        return { uri, append: async (bytes) => stored.set(uri, Buffer.concat([stored.get(uri), bytes])) };
    }

    return {
        stored,
        shared,
        offer(files) {
            offered = Object.entries(files).map(([name, content]) => {
                stored.set(`picked/${name}`, Buffer.from(content));
                return { name, uri: `picked/${name}`, size: Buffer.byteLength(content) };
            });
            return offered;
        },
        documents: {
            pick: async () => offered,
            exists: async (uri) => stored.has(uri),
            read: async (uri, offset, length) => Uint8Array.from(stored.get(uri).subarray(offset, offset + length)),
            createScratch: async (name) => create(`scratch/${name}`),
            discard: async (uri) => stored.delete(uri),
        },
        sharing: {
            createFile: async (name) => ({
                ...create(name),
                share: async () => shared.push(stored.get(name)),
                discard: async () => stored.delete(name),
            }),
        },
    };
}
