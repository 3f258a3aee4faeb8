import fetchRows from "../../../backend/data/fetchRows.js";
import importActivity, { isImported } from "../../../backend/files/importActivity.js";
import { outbox } from "../../../backend/outbox/outbox.js";
import { overlayRows } from "../../../shared/data/overlayWrites.js";
import FileError from "../../../shared/files/FileError.js";
import { MINUTE_MS } from "../../../shared/time/days.js";
import arrivalFields from "../../../shared/watch/arrivalFields.js";
import workoutDraft, { isStillArriving } from "../../../shared/watch/workoutDraft.js";
import { useRecordingStore } from "../../state/recordingStore.js";
import { getServices } from "../../state/services.js";

// Indoors a recording may log nothing after its start, and the watch be started later.
const LATE_START_MS = 60 * MINUTE_MS;

// Offline, only what waits in the outbox is known. The server compares with the rest when the workout reaches it.
const readKnownRows = async (spec) =>
    overlayRows(spec, await fetchRows(spec).catch(() => []), outbox.getState().writes);

/** The athlete has yet to say who may see what this phone recorded, and the watch's copy must show no more. */
function mayBeUnsavedHere({ from, to }) {
    const { lookup, recording } = useRecordingStore.getState();
    if (!recording) return lookup === "pending";
    return recording.startAt < to && from < recording.lastEventAt + LATE_START_MS;
}

async function importWorkout({ athlete, link }, { externalId, read }) {
    if (await isImported({ uid: athlete.id, externalId, isAutomatic: true })) return "skipped";
    try {
        const workout = await read();
        if (isStillArriving(workout, getServices().clock.now()) || mayBeUnsavedHere(workout)) return "arriving";
        const draft = workoutDraft(workout);
        const fields = await arrivalFields(readKnownRows, { draft, athlete, connectedAt: link.connectedAt });
        return (await importActivity({ draft, athlete, fields, isAutomatic: true })) ? "added" : "skipped";
    } catch (error) {
        // These two mean a workout without a duration, or one beyond Tercet's limits.
        return error instanceof FileError || error instanceof RangeError ? "skipped" : "failed";
    }
}

/**
 * Imports the workouts written since the last read, and counts the outcomes. One that failed or is still arriving
 * holds the mark back, so the next read meets it again, but it does not hold up the rest.
 */
export default async function importStoreWorkouts(sync) {
    const { reader, link, since, takeTurn, saveMarks } = sync;
    const outcomes = { added: 0, skipped: 0, arriving: 0, failed: 0 };
    let page = { mark: link.marks.workouts, hasMore: true };
    while (page.hasMore) {
        page = await reader.readChanges("workouts", page.mark, since);
        for (const item of page.items) {
            await takeTurn();
            outcomes[await importWorkout(sync, item)] += 1;
        }
        if (outcomes.arriving + outcomes.failed === 0) await saveMarks({ workouts: page.mark });
    }
    return outcomes;
}
