// Keeps one user's outbox entries on the phone. AsyncStorage holds about 6 MB in all on Android, so it takes only
// small entries; a large one leaves its name there and its body in a file.
const FORMAT_VERSION = 1;
const LARGEST_INLINE = 2000;

export default function entryStorage({ storage, files, uid }) {
    const prefix = `outbox/${uid}/`;
    const fileOf = (id, part) => `users/${uid}/outbox/${id}.${part}.json`;
    // A power cut can leave a file empty or cut short, though its write had returned.
    const readPart = (id, part) =>
        files
            .read(fileOf(id, part))
            .then(JSON.parse)
            .catch(() => null);
    const removeParts = (id) => Promise.all(["body", "bulk"].map((part) => files.remove(fileOf(id, part))));

    async function save(entry, bulk) {
        if (bulk.length > 0) await files.write(fileOf(entry.id, "bulk"), JSON.stringify(bulk));
        const { writes, payload, followedBy, ...head } = entry;
        const body = JSON.stringify({ writes, payload, followedBy });
        const inFile = body.length > LARGEST_INLINE;
        if (inFile) await files.write(fileOf(entry.id, "body"), body);
        const stored = { ...(inFile ? head : entry), inFile, version: FORMAT_VERSION };
        await storage.setItem(prefix + entry.id, JSON.stringify(stored));
    }

    async function revive([, text]) {
        const entry = JSON.parse(text);
        if (!entry.inFile) return entry;
        return { ...entry, ...((await readPart(entry.id, "body")) ?? { writes: [], isLost: true }) };
    }

    return {
        /** Stores a new entry, and returns it without its bulk writes, which stay on disk until they are needed. */
        async add({ writes, ...rest }) {
            const bulk = writes.filter((write) => write.bulk);
            const entry = {
                ...rest,
                writes: writes.map((write) => (write.bulk ? { path: write.path, bulk: true } : write)),
            };
            await save(entry, bulk).catch(async (error) => {
                await removeParts(entry.id);
                throw error;
            });
            // What is sent now is then exactly what would be sent after a restart.
            return JSON.parse(JSON.stringify(entry));
        },

        /** The whole entry, or null if a part of it is lost. */
        async withBulk(entry) {
            if (entry.isLost) return null;
            if (!entry.writes.some((write) => write.bulk)) return entry;
            const bulk = await readPart(entry.id, "bulk");
            return bulk && { ...entry, writes: entry.writes.map((write) => (write.bulk ? bulk.shift() : write)) };
        },

        async loadAll() {
            const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
            const entries = keys.length > 0 ? await Promise.all((await storage.multiGet(keys)).map(revive)) : [];
            return entries.sort((a, b) => a.position - b.position);
        },

        async remove({ id }) {
            await storage.removeItem(prefix + id);
            await removeParts(id);
        },
    };
}
