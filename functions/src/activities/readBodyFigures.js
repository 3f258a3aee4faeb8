import { withBodyFigures } from "../../../shared/activities/bodyFigures.js";
import { ownAnalysisPath } from "../../../shared/activities/paths.js";
import readDocument from "../common/readDocument.js";

/** The activity with the calories, load and VO₂ max that only its owner may see. */
export default async function readBodyFigures(db, activity) {
    return withBodyFigures(activity, await readDocument(db, ownAnalysisPath(activity.id)));
}
