// A clock that is set forward gains on the time awake. So does one whose phone sleeps, but that never happens with the
// app on screen. Only there is a gain therefore taken for a jump.
import { getServices } from "../../state/services.js";

export const LOOK_EVERY_MS = 1000;

let isOnScreen = false;
let lastLook = null;

export function setOnScreen(value) {
    isOnScreen = value;
    lastLook = null;
}

/** How far the clock is known to have been set forward since the last call. */
export function takeClockJumpMs() {
    if (!isOnScreen) return 0;
    const { clock } = getServices();
    const before = lastLook;
    lastLook = { at: clock.now(), awakeMs: clock.awakeMs() };
    const passedMs = before ? lastLook.awakeMs - before.awakeMs : Infinity;
    // After a stall, word that the app has left the screen may still be on its way.
    return passedMs > 2 * LOOK_EVERY_MS ? 0 : Math.round(lastLook.at - before.at - passedMs);
}
