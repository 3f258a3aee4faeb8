import { MINUTE_MS } from "../time/days.js";
import { isHeld } from "./recording.js";

const BRIDGED_MS = 5 * MINUTE_MS;
const ABANDONED_MS = { outdoor: 60 * MINUTE_MS, indoor: 12 * 60 * MINUTE_MS };

/**
 * What to log when the app comes back at `at` after being closed. A short silence is a gap in the signal. A longer one
 * is a pause, since nothing is known about it, and after a very long one the recording stays paused.
 * Indoors silence is normal: the phone may lie in a locker.
 */
export default function recoveryEvents(recording, at) {
    const silenceMs = at - recording.lastEventAt;
    const { indoor } = recording.setup;
    if (isHeld(recording)) return [];
    const pause = { type: "pause", at: recording.lastEventAt };
    if (silenceMs > ABANDONED_MS[indoor ? "indoor" : "outdoor"]) return [pause];
    return indoor || silenceMs <= BRIDGED_MS ? [] : [pause, { type: "resume", at }];
}
