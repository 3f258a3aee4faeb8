import activityDocuments from "../../shared/activities/activityDocuments.js";
import ledgerEntry from "../../shared/progress/ledgerEntry.js";
import { ATHLETE, typedDraft } from "./drafts.js";

export const noonOf = (day) => Date.parse(`${day}T12:00Z`);

export const typedRun = (distanceM, elapsedSec, more) => typedDraft("running", { distanceM, elapsedSec }, more);

/** The activity that the real analysis makes of a draft. */
export const activityOf = (draft, fields, athlete = ATHLETE) =>
    activityDocuments({ id: "any", draft, athlete, fields, now: 1 })[0].data;

export const entryOf = (activityId, draft, fields) => ({ ...ledgerEntry(activityOf(draft, fields)), activityId });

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
