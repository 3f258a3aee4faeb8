import { isHeld } from "./recording.js";

const BRIDGED_MS = 5 * 60_000;
const ABANDONED_MS = 60 * 60_000;

/**
 * What to log when the app comes back at `at` after being closed. A short silence is a gap in the signal. A longer one
 * is a pause, since nothing is known about it, and after a very long one the recording stays paused.
 * Indoors silence is normal: the phone may lie in a locker.
 */
export default function recoveryEvents(recording, at) {
    const silenceMs = at - recording.lastEventAt;
    if (recording.setup.indoor || isHeld(recording) || silenceMs <= BRIDGED_MS) return [];
    const pause = { type: "pause", at: recording.lastEventAt };
    return silenceMs > ABANDONED_MS ? [pause] : [pause, { type: "resume", at }];
}
