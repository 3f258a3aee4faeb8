import newActivityId from "../../../backend/activities/newActivityId.js";
import { detailsKind } from "../../../shared/recording/details.js";
import { withNames } from "../../../shared/recording/detailsSchema.js";
import { startEvent } from "../../../shared/recording/recording.js";
import { utcOffsetMin } from "../../../shared/time/days.js";
import { rememberRecordingPreferences } from "../../state/recordingPreferences.js";
import { getServices } from "../../state/services.js";
import { currentAthlete } from "../../state/sessionStore.js";
import { logEvent, openRecording } from "./recorder.js";

/** `choices` are those of the Record screen: see useRecordChoices. */
export default async function startRecording(choices) {
    const { sport, indoor, autoPause, keepAwake, speakSplits, restSec, route, planId, pool, stations } = choices;
    const kind = detailsKind(sport, indoor);
    if (kind === "pool" && !(pool.lengthM > 0)) throw new Error("Enter the pool's length first.");
    if (kind === "stations" && stations.some((row) => Number.isNaN(row.distanceM))) {
        throw new Error("A distance in the course cannot be read. Correct it first.");
    }

    const { id: ownerId, units, timeZone } = currentAthlete();
    const at = getServices().clock.now();
    const opened = await openRecording(
        startEvent({
            at,
            sport,
            indoor,
            options: { autoPause, keepAwake, speakSplits, restSec },
            ownerId,
            // Made now, so that saving again after a crash cannot give a second activity.
            activityId: newActivityId(),
            units,
            utcOffsetMin: utcOffsetMin(at, timeZone),
            planId,
            route: indoor || !route ? null : { id: route.id, name: route.name, trackPolyline: route.trackPolyline },
            stations: kind === "stations" ? withNames(stations) : null,
        }),
    );
    if (opened && kind === "pool") logEvent("details", { details: { pool: { ...pool, lengths: 0 } } });
    await rememberRecordingPreferences(ownerId, choices);
}
