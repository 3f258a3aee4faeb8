import { templatePath } from "../../../shared/coaching/plans.js";
import { isDocumentId } from "../../../shared/input/documentId.js";
import { ownTemplates } from "../../../shared/queries/coaching.js";
import useQuery from "../data/useQuery.js";
import useAthlete from "../session/useAthlete.js";
import useListedDocument from "../data/useListedDocument.js";

export default function useTemplate(templateId) {
    const uid = useAthlete().id;
    const path = isDocumentId(templateId) ? templatePath(uid, templateId) : null;
    const listed = useQuery(path && ownTemplates({ uid })).data.find(({ id }) => id === templateId);
    return useListedDocument(path, listed);
}
