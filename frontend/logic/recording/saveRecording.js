import saveActivity from "../../../backend/activities/saveActivity.js";
import { currentAthlete } from "../../state/sessionStore.js";
import { discardRecording } from "./recorder.js";

/** The log goes only once the outbox has the activity. `onStored` runs between the two. */
export default async function saveRecording({ id, draft, fields }, onStored) {
    await saveActivity({ id, draft, fields, athlete: currentAthlete() });
    onStored();
    await discardRecording();
}
