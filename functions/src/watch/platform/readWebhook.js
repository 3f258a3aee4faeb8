import { createHmac, timingSafeEqual } from "node:crypto";
import { MINUTE_MS } from "../../../../shared/time/days.js";

const TOLERANCE_MS = 5 * MINUTE_MS;

const areEqual = (a, b) => a.length === b.length && timingSafeEqual(a, b);

/** A delivery signed as Standard Webhooks describes, as `{ id, staleAt, platformUserId }`. Null if forged or stale. */
export default function readWebhook(secret, { headers, rawBody = "", body }, now) {
    const { "webhook-id": id, "webhook-timestamp": timestamp, "webhook-signature": signatures = "" } = headers;
    const hmac = createHmac("sha256", Buffer.from(secret.replace(/^whsec_/, ""), "base64"));
    const expected = Buffer.from(`v1,${hmac.update(`${id}.${timestamp}.`).update(rawBody).digest("base64")}`);
    const isSigned = signatures.split(" ").some((signature) => areEqual(Buffer.from(signature), expected));
    const isFresh = Math.abs(now - timestamp * 1000) <= TOLERANCE_MS;
    if (!id || !isSigned || !isFresh) return null;
    return { id, staleAt: timestamp * 1000 + TOLERANCE_MS, platformUserId: String(body.userId) };
}
