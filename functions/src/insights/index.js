import { setTimeout as sleep } from "node:timers/promises";
import { logger } from "firebase-functions";
import askCoach from "./askCoach.js";
import createAiGateway from "./createAiGateway.js";
import runCoach, { RUN_TIMEOUT_MS } from "./runCoach.js";

async function outOfTime() {
    await sleep(RUN_TIMEOUT_MS, null, { ref: false });
    throw new Error("It took too long.");
}

/** Advice is not worth a retry of the whole trigger: what went unsaid is found again after the next event. */
async function coachAfter(context, uid, cause) {
    try {
        await Promise.race([runCoach(context, uid, cause), outOfTime()]);
    } catch (error) {
        logger.warn("The coach wrote no card", { uid, reason: error.message });
    }
}

export default {
    callables: { askCoach },
    gateways: (setting) => ({ ai: createAiGateway(setting) }),
    async onActivity(context, { activityId, ownerId, before, after }) {
        if (after && !before && !after.isHistory) await coachAfter(context, ownerId, `activity/${activityId}`);
    },
    async onHealthDay(context, { uid, day, after }) {
        if (after && !after.isHistory) await coachAfter(context, uid, `health/${day}`);
    },
};
