import { COACH_UNAVAILABLE } from "../../shared/insights/chat.js";
import callFunction from "../data/callFunction.js";

// Longer than the server waits for the AI service.
const TIMEOUT_MS = 50_000;

/** Resolves with the kept exchange. A refusal, such as the day's limit, comes in the server's own words. */
export default async function askCoach({ id, question, insightId }) {
    try {
        return await callFunction("askCoach", { id, text: question, insightId }, { timeout: TIMEOUT_MS });
    } catch (cause) {
        throw new Error(cause.details?.plain ?? COACH_UNAVAILABLE, { cause });
    }
}
