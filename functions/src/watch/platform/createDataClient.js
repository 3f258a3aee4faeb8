import { protectedResourceRequest } from "oauth4webapi";
import { z } from "zod/v3";
import FileError from "../../../../shared/files/FileError.js";
import { MIME_TYPES } from "../../../../shared/files/fileNames.js";
import { MEASURE_NAMES } from "../../../../shared/health/measures.js";
import WatchError from "../WatchError.js";

const PAGE_SIZE = 20;
const GONE = [404, 410];

const id = z.string().min(1).max(200);
const fileItem = z.object({ type: z.literal("file"), id });
const summaryItem = z
    .object({
        type: z.literal("summary"),
        date: z.string().date(),
        updatedAt: z.string().datetime({ offset: true }),
        hrvMethod: z.enum(["rmssd", "sdnn"]).nullish(),
        ...Object.fromEntries(MEASURE_NAMES.map((name) => [name, z.number().nullish().catch(null)])),
    })
    .transform(({ type, updatedAt, ...values }) => {
        const given = Object.entries(values).filter(([, value]) => value !== null);
        return { type, reading: { ...Object.fromEntries(given), measuredAt: Date.parse(updatedAt) } };
    });
// An item of another shape is passed over, so that it cannot block the list.
const changesPage = z.object({
    items: z.array(z.union([fileItem, summaryItem]).catch({ type: "unknown" })),
    cursor: z.string().min(1).max(2000),
    hasMore: z.boolean(),
});

/** The platform's data, each call on behalf of the athlete whose access token it takes. */
export default function createDataClient({ address }, options) {
    async function request(token, method, path, { query, headers, body, mayBeGone } = {}) {
        const url = Object.assign(new URL(`${address}/v1/${path}`), { search: new URLSearchParams(query) });
        const response = await protectedResourceRequest(token, method, url, new Headers(headers), body, options);
        const { ok, status } = response;
        if (ok || (mayBeGone && GONE.includes(status))) return response;
        throw new WatchError("platform", `The platform answered ${status}.`, { status });
    }
    const workoutPath = (workoutId) => `workouts/${encodeURIComponent(workoutId)}`;

    return {
        async readUserId(token) {
            const response = await request(token, "GET", "user");
            return z.object({ id }).parse(await response.json()).id;
        },

        async listChanges(token, { cursor, since }) {
            const query = { limit: PAGE_SIZE, ...(cursor ? { cursor } : { since: new Date(since).toISOString() }) };
            const response = await request(token, "GET", "changes", { query });
            return changesPage.parse(await response.json());
        },

        async downloadFile(token, fileId) {
            const response = await request(token, "GET", `files/${encodeURIComponent(fileId)}`, { mayBeGone: true });
            if (!response.ok) throw new FileError("The platform no longer has this file.");
            return new Uint8Array(await response.arrayBuffer());
        },

        async putWorkout(token, { workoutId, day, name, bytes }) {
            const headers = { "content-type": MIME_TYPES.fit };
            await request(token, "PUT", workoutPath(workoutId), { query: { day, name }, headers, body: bytes });
        },

        async deleteWorkout(token, workoutId) {
            await request(token, "DELETE", workoutPath(workoutId), { mayBeGone: true });
        },
    };
}
