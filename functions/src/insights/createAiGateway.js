import { z } from "zod/v3";

const TIMEOUT_SEC = { usual: 20, longest: 35 };
const LONGEST_REPLY = 6000;

// Self-hosted reasoning models put their thoughts before the answer.
const withoutThoughts = (text) => text.replace(/^\s*<think>.*?(<\/think>|$)/s, "");

const replySchema = z.object({
    choices: z
        .array(
            z.object({
                message: z.object({
                    content: z.string().transform(withoutThoughts).pipe(z.string().trim().min(1).max(LONGEST_REPLY)),
                }),
            }),
        )
        .min(1),
});

/**
 * A client for the chat-completions protocol, or null where the operator has set no service. `complete(messages)`
 * resolves with the reply's text, and rejects on a time-out, an error, or an empty or malformed reply.
 */
export default function createAiGateway(setting) {
    const [baseUrl, model, key] = ["AI_BASE_URL", "AI_MODEL", "AI_API_KEY"].map(setting);
    if (!baseUrl || !model) return null;
    const timeoutSec = Math.min(Number(setting("AI_TIMEOUT_SEC")) || TIMEOUT_SEC.usual, TIMEOUT_SEC.longest);

    return {
        async complete(messages) {
            const response = await fetch(`${baseUrl.replace(/\/+$/, "")}/chat/completions`, {
                method: "POST",
                headers: { "content-type": "application/json", ...(key && { authorization: `Bearer ${key}` }) },
                body: JSON.stringify({ model, messages }),
                redirect: "error",
                signal: AbortSignal.timeout(Math.round(timeoutSec * 1000)),
            });
            if (!response.ok) throw new Error(`The AI service answered with status ${response.status}.`);
            return replySchema.parse(await response.json()).choices[0].message.content;
        },
    };
}
