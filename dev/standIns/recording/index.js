import { followGpx, followPoints, hasTrackEnded } from "./courses.js";
import location from "./location.js";
import { playSeconds } from "./metronome.js";
import { changeOutdoors, useOutputs } from "./outdoors.js";
import { keepAwake, phoneSettings, speech, vibration } from "./outputs.js";
import RecordingPanel from "./RecordingPanel.js";
import sensors from "./sensors.js";

export default {
    services: { keepAwake, location, phoneSettings, sensors, speech, vibration },
    controls: {
        location: {
            set: changeOutdoors,
            follow: followPoints,
            followGpx,
            play: (seconds) => playSeconds(seconds, hasTrackEnded),
        },
        outputs: () => useOutputs.getState(),
    },
    Panel: RecordingPanel,
};
