import { ownRoutines } from "../../../shared/queries/progress.js";
import { ROUTINE_KINDS } from "../../../shared/routines/routines.js";
import useQuery from "../data/useQuery.js";
import useAthlete from "../session/useAthlete.js";

/** The athlete's routines in their own order, those for before a race first. */
export default function useRoutines({ wanted = true } = {}) {
    const uid = useAthlete().id;
    const routines = useQuery(wanted ? ownRoutines({ uid }) : null);
    const ofKind = (kind) => routines.data.filter((routine) => routine.kind === kind);
    return { ...routines, data: Object.keys(ROUTINE_KINDS).flatMap(ofKind), ofKind };
}
