/** A phone's `storage` and `files` in memory. Set `disk.full` to make every write fail. */
export default function memoryDevice() {
    const disk = { full: false, values: new Map(), texts: new Map() };
    const put = (map, key, value) => {
        if (disk.full) throw new Error("No space left on device");
        map.set(key, value);
    };
    const below = (folder) => [...disk.texts.keys()].filter((path) => path.startsWith(`${folder}/`));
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
            remove: async (path) => [path, ...below(path)].forEach((each) => disk.texts.delete(each)),
            list: async (folder) => [
                ...new Set(below(folder).map((path) => path.slice(folder.length + 1).split("/")[0])),
            ],
        },
    };
}
