import { withBodyFigures } from "../../shared/activities/bodyFigures.js";

export const ownAnalysisIn = (documents) => documents.find(({ path }) => path.endsWith("/own/analysis")).data;

/** The activity among the result of `activityDocuments`, with the figures that only its owner sees. */
export const ownersView = (documents) => withBodyFigures(documents[0].data, ownAnalysisIn(documents));
