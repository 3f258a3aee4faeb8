import { readChunk, readMediaRecord } from "../../../backend/media/mediaStore.js";
import { chunkCount } from "../../../shared/media/attachments.js";

// A plain zip file ends at 4 GiB.
const LARGEST_ARCHIVE_BYTES = 4_000_000_000;

/** Adds an attachment to the archive as `path`, straight from the server. Resolves with whether it could. */
export default async function exportMedia(zip, { path, ...attachment }) {
    const record = await readMediaRecord(attachment);
    if (!record || zip.size() + record.bytes > LARGEST_ARCHIVE_BYTES) return false;
    const entry = zip.open(path, { compress: false });
    for (let index = 0; index < chunkCount(record.bytes); index++)
        await entry.write(await readChunk(attachment, index));
    await entry.end("");
    return true;
}
