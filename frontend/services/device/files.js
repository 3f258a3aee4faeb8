import { Directory, File, Paths } from "expo-file-system";

const fileAt = (path) => new File(Paths.document, path);
const folderAt = (path) => new Directory(Paths.document, path);

function writeText(path, text, options) {
    const file = fileAt(path);
    if (!file.exists) file.create({ intermediates: true });
    file.write(text, options);
}

/** Text files under the app's documents, which the system never clears. */
export default {
    async read(path) {
        const file = fileAt(path);
        return file.exists ? file.text() : null;
    },
    write: async (path, text) => writeText(path, text, { append: false }),
    append: async (path, text) => writeText(path, text, { append: true }),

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
