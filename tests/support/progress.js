import activityDocuments from "../../shared/activities/activityDocuments.js";
import ledgerEntry from "../../shared/progress/ledgerEntry.js";
import { ATHLETE, typedDraft } from "./drafts.js";
import { ownAnalysisIn } from "./ownersView.js";

export const noonOf = (day) => Date.parse(`${day}T12:00Z`);

export const typedRun = (distanceM, elapsedSec, more) => typedDraft("running", { distanceM, elapsedSec }, more);

/** The `activity` and `own` analysis that the real code makes of a draft. */
export function storedOf(draft, fields, athlete = ATHLETE) {
    const documents = activityDocuments({ id: "any", draft, athlete, fields, now: 1 });
    return { activity: documents[0].data, own: ownAnalysisIn(documents) };
}

export const activityOf = (draft, fields) => storedOf(draft, fields).activity;

export function entryOf(activityId, draft, fields) {
    const { activity, own } = storedOf(draft, fields);
    return { ...ledgerEntry(activity, own), activityId };
}

export const gearItem = (fields) => ({
    type: "shoes",
    name: "Trainers",
    retired: false,
    startDistanceM: 0,
    limitM: null,
    defaultFor: [],
    editedAt: 5,
    ...fields,
});

export const raceOf = (fields) => ({
    name: "Spring 10K",
    date: "2026-06-01",
    sport: "running",
    distanceM: 10_000,
    targetSec: 3000,
    activityId: null,
    ticks: {},
    editedAt: 5,
    ...fields,
});
