import newActivityId from "../../../backend/activities/newActivityId.js";
import { planWorkout } from "../../../backend/coaching/plans.js";
import newId from "../../../backend/data/newId.js";
import { withOwnTargets } from "../../../shared/coaching/targets.js";
import { workoutOf } from "../../../shared/coaching/workoutSchema.js";
import { detailsKind } from "../../../shared/recording/details.js";
import { withNames } from "../../../shared/recording/detailsSchema.js";
import { startEvent } from "../../../shared/recording/recording.js";
import { localDay, utcOffsetMin } from "../../../shared/time/days.js";
import { rememberRecordingPreferences } from "../../state/recordingPreferences.js";
import { getServices } from "../../state/services.js";
import { currentAthlete } from "../../state/sessionStore.js";
import { logEvent, openRecording } from "./recorder.js";

/** `choices` are those of the Record screen: see useRecordChoices. */
export default async function startRecording(choices) {
    const { sport, indoor, autoPause, keepAwake, speakSplits, speakSteps, restSec } = choices;
    const { route, workout, pool, stations } = choices;
    const kind = detailsKind(sport, indoor);
    if (kind === "pool" && !(pool.lengthM > 0)) throw new Error("Enter the pool's length first.");
    // A workout brings its own order, in place of a race's course.
    const hasCourse = kind === "stations" && !workout;
    if (hasCourse && stations.some((row) => Number.isNaN(row.distanceM))) {
        throw new Error("A distance in the course cannot be read. Correct it first.");
    }

    const athlete = currentAthlete();
    const { id: ownerId, units, timeZone } = athlete;
    // A template becomes a plan for today, so that it gets a result too.
    const isTemplate = Boolean(workout) && !workout.date;
    const planId = isTemplate ? newId() : (workout?.id ?? null);
    const at = getServices().clock.now();
    const opened = await openRecording(
        startEvent({
            at,
            sport,
            indoor,
            options: { autoPause, keepAwake, speakSplits, speakSteps, restSec },
            ownerId,
            // Made now, so that saving again after a crash cannot give a second activity.
            activityId: newActivityId(),
            units,
            utcOffsetMin: utcOffsetMin(at, timeZone),
            planId,
            ownsPlan: isTemplate,
            workout: workout && withOwnTargets(workoutOf(workout), athlete),
            route: indoor ? null : route,
            stations: hasCourse ? withNames(stations) : null,
        }),
    );
    if (opened && kind === "pool") logEvent("details", { details: { pool: { ...pool, lengths: 0 } } });
    if (opened && workout) logEvent("describe", { description: { title: workout.name } });
    if (opened && isTemplate) await planWorkout(workout, ownerId, localDay(at, timeZone), planId);
    await rememberRecordingPreferences(ownerId, choices);
}
