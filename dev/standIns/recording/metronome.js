// One beat a simulated second drives the location and the sensors, and moves the phone's clock along with them.
import clock from "../device/clock.js";
import { useOutdoors } from "./outdoors.js";

const LOOKS_PER_SECOND = 5;
const LONGEST_CATCH_UP_SEC = 120;

// Only a track is played fast, but the clock can be held at any time.
const atRest = () => Math.min(useOutdoors.getState().playback, 1);

const listeners = new Set();
let beatAt = 0;
let timer = null;
let playbackNow = atRest;

function beat() {
    beatAt += 1000;
    if (beatAt > clock.now()) clock.advance(beatAt - clock.now());
    [...listeners].forEach((listener) => listener(beatAt));
}

/** Makes the beat and the clock agree, and returns that instant. */
export const restartBeat = () => (beatAt = clock.now());

/** Plays so many seconds at once, or until `isOver()`. */
export function playSeconds(seconds, isOver) {
    if (listeners.size === 0) restartBeat();
    for (let second = 0; second < seconds && !isOver(); second++) beat();
}

function look() {
    const playback = playbackNow();
    clock.hold(playback === 0);
    const dueSec = Math.floor((clock.now() - beatAt) / 1000);
    if (dueSec < 0 || dueSec > LONGEST_CATCH_UP_SEC) beatAt = clock.now();
    else if (playback === 0) clock.advance(beatAt - clock.now());
    else playSeconds(playback > 1 ? playback / LOOKS_PER_SECOND : dueSec, () => playbackNow() === 0);
}

/** `read()` gives the simulated seconds to a real one; at 0 the clock is held. */
export const setPlayback = (read = atRest) => (playbackNow = read);

export function onBeat(listener) {
    if (listeners.size === 0) {
        restartBeat();
        timer = setInterval(look, 1000 / LOOKS_PER_SECOND);
        // A busy page can handle a press before an overdue timer.
        globalThis.document?.addEventListener("click", look, true);
    }
    listeners.add(listener);
    return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        clearInterval(timer);
        clock.hold(false);
        globalThis.document?.removeEventListener("click", look, true);
    };
}
