import { overlayDocument, overlayRows } from "../../shared/data/overlayWrites.js";

const NO_ROWS = [];

/** A source's `{ status, data }` as the athlete should see it: with what waits in the outbox already applied. */
export default function withPendingWrites(source, { status = "loading", data } = {}, writes) {
    if (typeof source === "string") {
        const row = overlayDocument(source, data ?? null, writes);
        const isWhole = status !== "loading" || writes.some((write) => write.path === source && write.set);
        return row && isWhole ? { status: "ready", data: row } : { status, data: null };
    }
    const rows = overlayRows(source, data ?? NO_ROWS, writes);
    return { status: rows.length > 0 ? "ready" : status, data: rows };
}
