const BATCH_SIZE = 500;

/** Stores `[path, data]` pairs a batch at a time. Sent all at once, thousands of writes time out in the emulator. */
export default async function writeAll(db, documents) {
    for (let start = 0; start < documents.length; start += BATCH_SIZE) {
        const batch = db.batch();
        for (const [path, data] of documents.slice(start, start + BATCH_SIZE)) batch.set(db.doc(path), data);
        await batch.commit();
    }
}
