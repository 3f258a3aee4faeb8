import { readChunk, readMediaRecord } from "../../../backend/media/mediaStore.js";
import { chunkCount } from "../../../shared/media/attachments.js";

/** Adds an attachment to the archive as `path`, straight from the server. Resolves with whether it could. */
export default async function exportMedia(zip, { path, ...attachment }) {
    const record = await readMediaRecord(attachment);
    if (!record || !zip.hasRoom(record.bytes)) return false;
    const entry = zip.open(path, { compress: false });
    for (let index = 0; index < chunkCount(record.bytes); index++)
        await entry.write(await readChunk(attachment, index));
    await entry.end("");
    return true;
}
