import { createHmac, randomUUID } from "node:crypto";

/** The options of a `fetch` that tells Tercet of news on an account, signed as Standard Webhooks describes. */
export default function signedWebhook(key, userId, sentAt = Date.now()) {
    const [id, timestamp, body] = [randomUUID(), Math.floor(sentAt / 1000), JSON.stringify({ userId })];
    const signature = createHmac("sha256", key).update(`${id}.${timestamp}.${body}`).digest("base64");
    const headers = {
        "content-type": "application/json",
        "webhook-id": id,
        "webhook-timestamp": timestamp,
        "webhook-signature": `v1,${signature}`,
    };
    return { method: "POST", headers, body };
}
