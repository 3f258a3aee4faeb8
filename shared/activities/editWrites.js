import analyseDraft from "./analyseDraft.js";
import defaultTitle from "./defaultTitle.js";
import { isListed, titled } from "./ownerFields.js";
import { activityPath, ownAnalysisPath, segmentPath } from "./paths.js";
import storedFigures from "./storedFigures.js";

function analysedAgain({ id, isMultisport, legs, trackRevision }, draft, athlete) {
    const { figures, segments, own } = storedFigures(draft, analyseDraft({ ...draft, laps: [] }, athlete));
    const dropped = isMultisport ? legs.map((_, order) => order).slice(segments.length) : [];
    return {
        // Splits go by the sport, so the copy that others see has to be cut again.
        figures: { ...figures, trackRevision: trackRevision + 1 },
        below: [
            ...segments.map((segment) => ({ path: segmentPath(id, segment.order), set: segment })),
            ...dropped.map((order) => ({ path: segmentPath(id, order), remove: true })),
            { path: ownAnalysisPath(id), set: own },
        ],
    };
}

/** A title that nobody chose follows the sport and the time of day. */
function titleOf(edited, before) {
    return ["", defaultTitle(before)].includes(edited.title.trim()) ? defaultTitle(edited) : edited.title;
}

/**
 * The writes of an edit, with all that follows from it. `changes` are the owner's choices; a `draft` replaces the one
 * that the activity was made from, apart from its samples and laps.
 */
export default function editWrites({ activity, changes, draft, athlete, editedAt }) {
    const { effort } = { ...activity, ...changes };
    const { figures, below = [] } = draft ? analysedAgain(activity, { ...draft, effort }, athlete) : {};
    const edited = { ...activity, ...changes, ...figures };
    const title = titleOf(edited, activity);
    const update = {
        ...changes,
        ...figures,
        ...(("title" in changes || title !== activity.title) && titled(title)),
        ...("visibility" in changes && { listed: isListed(edited) }),
        editedAt,
    };
    const unit = figures ? ["trackRevision", ...Object.keys(figures)] : [];
    return [{ path: activityPath(activity.id), update, perField: true, unit }, ...below];
}
