import { draftTrackPolyline } from "../geo/track.js";
import { packSamples } from "../samples/packing.js";
import { clipped } from "../text/clipped.js";
import { utcOffsetMin } from "../time/days.js";
import analyseDraft from "./analyseDraft.js";
import defaultTitle from "./defaultTitle.js";
import { isListed, LONGEST_NOTES, titled, UNCHOSEN } from "./ownerFields.js";
import { activityPath, lapPath, ownAnalysisPath, ownTrackPath, samplesPath, segmentPath } from "./paths.js";
import storedFigures from "./storedFigures.js";

const MOST_SEGMENTS = 60;

function chosenFields(fields, draft, athlete) {
    const defaults = { ...UNCHOSEN, visibility: athlete.defaultVisibility, importId: null, isHistory: false };
    const chosen = Object.fromEntries(Object.entries(defaults).map(([name, value]) => [name, fields[name] ?? value]));
    return {
        ...chosen,
        ...titled(fields.title?.trim() || draft.title?.trim() || defaultTitle(draft)),
        notes: clipped(chosen.notes, LONGEST_NOTES),
        listed: isListed(chosen),
    };
}

/**
 * Analyses a draft and returns all that stores it, as `[{ path, data }]` with the activity first.
 * `fields` may hold title, visibility, importId, isHistory and anything in UNCHOSEN.
 */
export default function activityDocuments({ id, draft: given, athlete, fields = {}, now }) {
    const draft = {
        pauses: [],
        segments: [],
        ...given,
        utcOffsetMin: given.utcOffsetMin ?? utcOffsetMin(given.startAt, athlete.timeZone),
        effort: fields.effort ?? null,
    };
    if (draft.segments.length > MOST_SEGMENTS) throw new RangeError(`An activity has at most ${MOST_SEGMENTS} legs.`);
    const analysis = analyseDraft(draft, athlete);
    const { figures, segments, own } = storedFigures(draft, analysis);
    const trackPolyline = draftTrackPolyline(draft);
    const activity = {
        ownerId: athlete.id,
        ...figures,
        ...chosenFields(fields, draft, athlete),
        source: draft.source,
        externalId: draft.externalId ?? null,
        duplicateOf: null,
        hasTrack: trackPolyline !== null,
        hasSamples: Boolean(draft.samples),
        lapCount: analysis.laps.length,
        trackRevision: 1,
        reactionCount: 0,
        commentCount: 0,
        editedAt: Math.round(now),
    };
    return [
        { path: activityPath(id), data: activity },
        ...segments.map((data) => ({ path: segmentPath(id, data.order), data })),
        ...analysis.laps.map((data) => ({ path: lapPath(id, data.index), data })),
        { path: ownAnalysisPath(id), data: own },
        ...(trackPolyline === null ? [] : [{ path: ownTrackPath(id), data: { trackPolyline } }]),
        ...(draft.samples ? packSamples(draft.samples) : []).map((data) => ({
            path: samplesPath(id, data.part),
            data,
        })),
    ];
}
