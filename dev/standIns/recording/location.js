// The athlete waits on the course until a recording starts, and then moves along it.
import { hasTrackEnded, placeOnCourse } from "./courses.js";
import { onBeat, restartBeat, setPlayback } from "./metronome.js";
import { changeOutdoors, useCourse, useOutdoors } from "./outdoors.js";

const JITTER_DEGREES = 1.5e-5;

let deliver = null;
let stopMoving = null;

const outdoors = () => useOutdoors.getState();
const isAllowed = () => ["foreground", "background"].includes(outdoors().access);
const isHeard = () => isAllowed() && !outdoors().signalLost && !(outdoors().access === "foreground" && document.hidden);

const fixAt = (at, speedMps) => ({ at, ...placeOnCourse(), accuracyM: 5, speedMps });

function standingFix(at) {
    const fix = fixAt(at, 0.05);
    return { ...fix, lat: fix.lat + JITTER_DEGREES * Math.sin(at), lng: fix.lng + JITTER_DEGREES * Math.cos(at) };
}

function move(at) {
    const { standingStill, speedMps, progress } = outdoors();
    const timed = useCourse.getState().course?.timed;
    const before = placeOnCourse();
    if (!standingStill) useOutdoors.setState({ progress: progress + (timed ? 1 : speedMps) });
    const fix = fixAt(at, timed ? null : speedMps);
    const hasArrived = !timed && fix.lat === before.lat && fix.lng === before.lng;
    if (isHeard()) deliver([standingStill || hasArrived ? standingFix(at) : fix]);
}

function requireAccess() {
    if (!isAllowed()) throw new Error("Tercet may not use your location. Allow it in the phone's settings.");
}

async function askForForeground() {
    if (outdoors().access === "unasked") changeOutdoors({ access: "foreground" });
}

export default {
    access: async () => outdoors().access,
    askForForeground,
    askForBackground: async () => changeOutdoors({ access: "background" }),

    async currentPosition() {
        await askForForeground();
        requireAccess();
        if (!isHeard()) throw new Error("Your location could not be found.");
        const { lat, lng } = placeOnCourse();
        return { lat, lng };
    },

    async watch(onFix) {
        requireAccess();
        return onBeat((at) => isHeard() && onFix(standingFix(at)));
    },

    defineTask: (onFixes) => (deliver = onFixes),

    async startUpdates() {
        requireAccess();
        if (stopMoving) return;
        stopMoving = onBeat(move);
        // Time stops with a recorded track, so that Finish gives the file's own duration.
        setPlayback(() => (hasTrackEnded() ? 0 : outdoors().playback));
        const at = restartBeat();
        if (isHeard()) deliver([fixAt(at, null)]);
    },

    async stopUpdates() {
        stopMoving?.();
        stopMoving = null;
        setPlayback();
        if (hasTrackEnded()) useOutdoors.setState({ progress: 0 });
    },
};
