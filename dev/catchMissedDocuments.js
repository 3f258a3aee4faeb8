// The emulator can tell a listener that it is up to date just before it tells it of a new document. The client then
// takes that document for outdated, and never shows it. Production's snapshots are consistent, so it needs none of this.
import { connectivity, isOnline } from "../backend/data/connectivity.js";
import { liveSources, retrySource } from "../backend/data/liveSources.js";
import { DEMO_SETTINGS } from "./project.js";

const CHECK_EVERY_MS = 1500;
const ROOT = `projects/${DEMO_SETTINGS.projectId}/databases/(default)/documents`;

async function listenAgainWhereFound(origin) {
    const missing = Object.entries(liveSources.getState()).filter(([, { data }]) => data === null);
    if (missing.length === 0 || !isOnline(connectivity.getState())) return;
    const response = await fetch(`${origin}/v1/${ROOT}:batchGet`, {
        method: "POST",
        headers: { authorization: "Bearer owner" },
        body: JSON.stringify({ documents: missing.map(([path]) => `${ROOT}/${path}`) }),
    });
    for (const { found } of await response.json()) if (found) retrySource(found.name.slice(ROOT.length + 1));
}

export default function catchMissedDocuments({ host, ports }) {
    setInterval(() => listenAgainWhereFound(`http://${host}:${ports.firestore}`).catch(() => null), CHECK_EVERY_MS);
}
