import { Directory, File, FileMode, Paths } from "expo-file-system";
import { withHandle } from "../files/cacheFiles.js";

const fileAt = (path) => new File(Paths.document, path);
const folderAt = (path) => new Directory(Paths.document, path);

function existingFileAt(path) {
    const file = fileAt(path);
    if (!file.exists) file.create({ intermediates: true });
    return file;
}

/** Text files under the app's documents, which the system never clears. */
export default {
    async read(path) {
        const file = fileAt(path);
        return file.exists ? file.text() : null;
    },
    write: async (path, text) => existingFileAt(path).write(text),

    // On a full iPhone, write's own `append` option raises an Objective-C exception. A handle throws a plain error.
    async append(path, text) {
        const bytes = new TextEncoder().encode(text);
        withHandle(existingFileAt(path).uri, FileMode.Append, (handle) => handle.writeBytes(bytes));
    },

    /** Removes a file, or a folder with all that it holds. A missing one is no error. */
    async remove(path) {
        const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
        if (exists) (isDirectory ? folderAt(path) : fileAt(path)).delete();
    },

    async list(path) {
        const folder = folderAt(path);
        return folder.exists ? folder.list().map(({ name }) => name) : [];
    },
};
