/** A phone's `storage`, `files` and `mediaFiles` in memory. Set `disk.full` to make every write fail. */
export default function memoryDevice() {
    const disk = { full: false, values: new Map(), texts: new Map() };
    const put = (map, key, value) => {
        if (disk.full) throw new Error("No space left on device");
        map.set(key, value);
    };
    const below = (folder) => [...disk.texts.keys()].filter((path) => path.startsWith(`${folder}/`));
    const remove = async (path) => [path, ...below(path)].forEach((each) => disk.texts.delete(each));
    return {
        disk,
        storage: {
            getItem: async (key) => disk.values.get(key) ?? null,
            setItem: async (key, value) => put(disk.values, key, value),
            removeItem: async (key) => void disk.values.delete(key),
            getAllKeys: async () => [...disk.values.keys()],
            multiGet: async (keys) => keys.map((key) => [key, disk.values.get(key) ?? null]),
        },
        files: {
            read: async (path) => disk.texts.get(path) ?? null,
            write: async (path, text) => put(disk.texts, path, text),
            append: async (path, text) => put(disk.texts, path, (disk.texts.get(path) ?? "") + text),
            remove,
            list: async (folder) => [
                ...new Set(below(folder).map((path) => path.slice(folder.length + 1).split("/")[0])),
            ],
        },
        mediaFiles: {
            documentRoot: "",
            cacheRoot: "cache/",
            size: async (uri) => disk.texts.get(uri)?.length ?? 0,
            read: async (uri, offset, length) => disk.texts.get(uri).subarray(offset, offset + length),
            append: async (uri, bytes) =>
                put(disk.texts, uri, Buffer.concat([disk.texts.get(uri) ?? Buffer.of(), bytes])),
            move: async (from, to) => disk.texts.set(to, disk.texts.get(from)).delete(from),
            remove,
            list: async (folder) =>
                below(folder).map((uri, order) => ({
                    name: uri.slice(folder.length + 1),
                    size: disk.texts.get(uri).length,
                    changedAt: order,
                })),
            addressOf: async (uri) => uri,
        },
    };
}
