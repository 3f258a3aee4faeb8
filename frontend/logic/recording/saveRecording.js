import saveActivity from "../../../backend/activities/saveActivity.js";
import { useRecordingStore } from "../../state/recordingStore.js";
import { currentAthlete } from "../../state/sessionStore.js";
import { discardRecording } from "./recorder.js";

/** The log goes only once the outbox has the activity. `onStored` runs between the two. */
export default async function saveRecording({ id, draft, fields }, onStored) {
    const { planId } = useRecordingStore.getState().recording.setup;
    await saveActivity({ id, draft, fields: { ...fields, planId }, athlete: currentAthlete() });
    onStored();
    await discardRecording();
}
