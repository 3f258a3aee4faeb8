import { ports } from "../functions/createDevContext.js";

async function ask(method, path, body) {
    const headers = { "content-type": "application/json" };
    const response = await fetch(`http://127.0.0.1:${ports.hub}/${path}`, {
        method,
        headers,
        body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`The emulator hub refused ${path}: ${await response.text()}`);
}

/** The emulator runs triggers one at a time, so bulk data is written without them and derived by direct calls. */
export async function withoutTriggers(work) {
    await ask("PUT", "functions/disableBackgroundTriggers");
    try {
        return await work();
    } finally {
        await ask("PUT", "functions/enableBackgroundTriggers");
    }
}

export const saveEmulatorData = (path) => ask("POST", "_admin/export", { path, initiatedBy: "seed" });
