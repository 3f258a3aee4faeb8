import storedDraft from "../../shared/activities/storedDraft.js";
import { overlayRows } from "../../shared/data/overlayWrites.js";
import { lapsOf } from "../../shared/queries/activities.js";
import fetchRows from "../data/fetchRows.js";
import { keyOf, liveSources } from "../data/liveSources.js";
import { outbox } from "../outbox/outbox.js";
import loadRecorded from "./loadRecorded.js";

async function loadLaps({ id, lapCount }) {
    const spec = lapsOf({ activityId: id });
    const withUnsent = (laps) => overlayRows(spec, laps, outbox.getState().writes);
    const atHand = withUnsent(liveSources.getState()[keyOf(spec)]?.data ?? []);
    return atHand.length === lapCount ? atHand : withUnsent(await fetchRows(spec));
}

/** The whole draft of one of the athlete's own activities, also of one that still waits in the outbox. */
export default async function loadDraft(activity) {
    const [recorded, laps] = await Promise.all([loadRecorded(activity), loadLaps(activity)]);
    return storedDraft({ activity, ...recorded, laps });
}
