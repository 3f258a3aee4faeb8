import { insightPath } from "../../shared/insights/paths.js";
import { connection } from "../connection.js";
import { enqueue } from "../outbox/outbox.js";

/** `status` is "helpful" or "dismissed", or "read" to take that back. */
export default function rateInsight({ id, title }, status) {
    const path = insightPath(connection.uid, id);
    return enqueue({ label: `Insight “${title}”`, subject: path, writes: [{ path, update: { status } }] });
}
