import { activityPath } from "../../../shared/activities/paths.js";
import { isDocumentId } from "../../../shared/input/documentId.js";
import useDocument from "../data/useDocument.js";

export default function useActivity(activityId) {
    return useDocument(isDocumentId(activityId) ? activityPath(activityId) : null);
}
