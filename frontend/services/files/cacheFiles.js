import { Directory, File, FileMode, Paths } from "expo-file-system";

export function withHandle(uri, mode, work) {
    const handle = new File(uri).open(mode);
    try {
        return work(handle);
    } finally {
        handle.close();
    }
}

export function emptyCacheFolder(name) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
}

/** A new, empty file in the cache, to be written in pieces. */
export function createCacheFile(folder, name) {
    const file = new File(Paths.cache, folder, name);
    file.create({ intermediates: true, overwrite: true });
    return {
        uri: file.uri,
        append: async (bytes) => withHandle(file.uri, FileMode.Append, (handle) => handle.writeBytes(bytes)),
    };
}
