import { setTimeout as sleep } from "node:timers/promises";
import { clamp } from "../../../../shared/arithmetic.js";
import { MAX_FIT_BYTES, checkSize } from "../../../../shared/files/limits.js";
import { DAY_MS, MINUTE_MS } from "../../../../shared/time/days.js";
import WatchError from "../WatchError.js";

const PAUSES_MS = [200, 800];
const LONGEST_PAUSE_MS = 3000;

/** Retry-After is a number of seconds or a date. */
function askedWaitMs({ status, headers }) {
    const asked = headers.get("retry-after") ?? "";
    const waitMs = /^\d+$/.test(asked) ? asked * 1000 : Date.parse(asked) - Date.parse(headers.get("date"));
    if (Number.isNaN(waitMs)) return status === 429 ? MINUTE_MS : 0;
    return clamp(waitMs, 0, DAY_MS);
}

async function readWhole(response) {
    const pieces = [];
    let size = 0;
    for await (const piece of response.body ?? []) {
        checkSize((size += piece.length), MAX_FIT_BYTES);
        pieces.push(piece);
    }
    return new Response(size > 0 ? Buffer.concat(pieces) : null, response);
}

/** A fetch with a time and a size limit, which sits out a short 429 or 5xx. A longer one is left to a later sync. */
export default async function patientFetch(url, init, timeoutMs, [pauseMs, ...laterPauses] = PAUSES_MS) {
    const response = await fetch(url, { ...init, signal: AbortSignal.timeout(timeoutMs) });
    const { status } = response;
    if (status !== 429 && status < 500) return readWhole(response);

    await response.body?.cancel();
    const waitMs = askedWaitMs(response);
    if (!pauseMs || waitMs > LONGEST_PAUSE_MS) {
        throw new WatchError("platform", `The platform answered ${status}.`, { status, waitMs });
    }
    await sleep(Math.max(pauseMs, waitMs));
    return patientFetch(url, init, timeoutMs, laterPauses);
}
