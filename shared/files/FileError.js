/** A file that cannot be read. Its message is the reason, in words fit to show beside the file's name. */
export default class FileError extends Error {
    name = "FileError";
}
