import assert from "node:assert/strict";
import walkFiles from "../../shared/files/archive/walkFiles.js";
import readWorkoutFile from "../../shared/files/readWorkoutFile.js";
import memoryDocuments from "./memoryDocuments.js";

/** Walks `{ name: content }` as an import does. Each file found comes back with its `contents`, `draft` or `error`. */
export default async function readPicked(files, { resumeAfter = 0 } = {}) {
    const { offer, documents, stored } = memoryDocuments();
    const found = [];
    async function visit(file) {
        try {
            if (file.typed) found.push({ ...file, draft: file.typed.toDraft() });
            else found.push({ ...file, contents: readWorkoutFile(await file.read()) });
        } catch (error) {
            found.push({ ...file, error });
        }
    }
    await walkFiles(offer(files), { documents, resumeAfter, visit, isStopped: () => false, breathe() {} });
    assert.equal(stored.size, Object.keys(files).length, "no scratch file is left behind");
    return found;
}
