import { decodeTrack } from "../../../shared/geo/track.js";
import { cueWords } from "../../../shared/routes/cueWords.js";
import { followRoute, guidanceOf, NOT_STARTED, prepareRoute } from "../../../shared/routes/follower.js";
import { onRecordingProgress, useRecordingStore } from "../../state/recordingStore.js";
import { getServices } from "../../state/services.js";

// After a restart the follower is walked along the track again, in about this many steps.
const CATCH_UP_STEPS = 1000;
// A cue from a fix that was delivered later than this would name a turn that has gone by.
const FRESH_SEC = 10;

function pointOf({ lat, lng, timeSec, distanceM }, index) {
    const speedMps = (distanceM[index] - distanceM[index - 1]) / (timeSec[index] - timeSec[index - 1]);
    return { lat: lat[index], lng: lng[index], speedMps: speedMps || 0 };
}

/** Feeds the follower the points that it has not seen, and returns the newest cues. */
function catchUp(follower, track) {
    const count = track.timeSec.length;
    const stride = Math.ceil((count - follower.seen) / CATCH_UP_STEPS);
    let cues = [];
    for (let index = follower.seen; index < count; index += stride) {
        follower.state = followRoute(follower.course, follower.state, pointOf(track, index));
        const isFresh = track.timeSec[count - 1] - track.timeSec[index] <= FRESH_SEC;
        if (isFresh && follower.state.cues.length > 0) cues = follower.state.cues;
    }
    follower.seen = count;
    return cues;
}

function announce(cues, units) {
    const { speech, vibration } = getServices();
    speech.say(cues.map((cue) => cueWords(cue, units)).join(" "));
    vibration.buzz();
}

export default function guideAlongRoute() {
    let follower = null;
    onRecordingProgress((recording) => {
        const route = recording?.setup.route;
        if (follower && follower.route !== route) {
            follower = null;
            useRecordingStore.setState({ guidance: null });
        }
        if (!route || follower?.seen === recording.gps.track.timeSec.length) return;

        follower ??= { route, course: prepareRoute(decodeTrack(route.trackPolyline)[0]), state: NOT_STARTED, seen: 0 };
        const cues = catchUp(follower, recording.gps.track);
        useRecordingStore.setState({ guidance: guidanceOf(follower.course, follower.state) });
        if (cues.length > 0) announce(cues, recording.setup.units);
    });
}
