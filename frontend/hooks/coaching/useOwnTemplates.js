import { ownTemplates } from "../../../shared/queries/coaching.js";
import usePagedQuery from "../data/usePagedQuery.js";
import useAthlete from "../session/useAthlete.js";

export default function useOwnTemplates() {
    return usePagedQuery(ownTemplates({ uid: useAthlete().id }));
}
