import { useRecordingStore } from "../../state/recordingStore.js";
import { getServices } from "../../state/services.js";

let switching = Promise.resolve();

/** Location updates are also what lets an indoor workout speak its steps with the screen locked. */
export const needsLocation = (recording) =>
    recording !== null && !recording.finished && (!recording.setup.indoor || Boolean(recording.setup.workout));

async function switchUpdates() {
    const { location } = getServices();
    const { recording } = useRecordingStore.getState();
    const wanted = needsLocation(recording);
    try {
        await (wanted ? location.startUpdates() : location.stopUpdates());
        useRecordingStore.setState({ locationFailed: false });
    } catch {
        // A failed stop is tried again when the next unwanted fix arrives.
        useRecordingStore.setState({ locationFailed: wanted && !recording.setup.indoor });
    }
}

/** Turns the phone's location updates on or off to match the recording. It is safe to repeat. */
export const syncLocationUpdates = () => (switching = switching.then(switchUpdates));
