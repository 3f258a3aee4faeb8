import { useMemo } from "react";
import { planPath, privateResultPath, readablePlans } from "../../../shared/coaching/plans.js";
import { isDocumentId } from "../../../shared/input/documentId.js";
import useDocument from "../data/useDocument.js";
import useAthlete from "../session/useAthlete.js";
import useListedDocument from "../data/useListedDocument.js";
import useOwnPlans from "./useOwnPlans.js";

export default function usePlan(uid, planId) {
    const isOwn = useAthlete().id === uid;
    const listed = useOwnPlans().data.find(({ id }) => id === planId);
    const plan = useListedDocument([uid, planId].every(isDocumentId) ? planPath(uid, planId) : null, listed);
    const withheld = useDocument(isOwn && plan.data ? privateResultPath(uid, planId) : null).data;
    const data = useMemo(
        () => plan.data && readablePlans([plan.data], withheld ? [withheld] : [])[0],
        [plan.data, withheld],
    );
    return { ...plan, data };
}
