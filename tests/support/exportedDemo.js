import { USUAL_ATHLETE } from "../../dev/logins.js";
import { demoDraft } from "../../dev/seed/demoDrafts.js";
import activityDocuments from "../../shared/activities/activityDocuments.js";
import { withBodyFigures } from "../../shared/activities/bodyFigures.js";
import storedDraft from "../../shared/activities/storedDraft.js";
import writeFitActivity from "../../shared/files/fit/writeFitActivity.js";
import { START_AT } from "./fitFiles.js";

const ATHLETE = { ...USUAL_ATHLETE, id: "athlete", timeZone: "Asia/Kolkata", defaultVisibility: "followers" };

const ID = "athlete_1234";

export const documentsOf = (draft, fields) => activityDocuments({ id: ID, draft, athlete: ATHLETE, fields, now: 0 });

/** A draft's `activity` and `draft` as the app would load them after storing it. */
export function asStored(given, fields) {
    const [{ data }, ...below] = documentsOf(given, fields);
    const under = (part) => below.filter(({ path }) => path.includes(part)).map((document) => document.data);
    const [own] = under("/own/analysis");
    const activity = withBodyFigures({ ...data, id: ID }, own);
    return { activity, draft: storedDraft({ activity, own, sampleParts: under("/samples/"), laps: under("/laps/") }) };
}

/** A stored demo activity with its `fit` export. */
export default function exportedDemo(kind, options, fields) {
    const stored = asStored(demoDraft(kind, { startAt: START_AT, ...options }), fields);
    return { ...stored, fit: writeFitActivity(stored.activity, stored.draft) };
}
