import { ownRoutines } from "../../../shared/queries/progress.js";
import { ROUTINE_KINDS } from "../../../shared/routines/routines.js";
import useQuery from "../data/useQuery.js";
import useAthlete from "../session/useAthlete.js";

/** The athlete's routines in their own order, those for before a race first. */
export default function useRoutines() {
    const routines = useQuery(ownRoutines({ uid: useAthlete().id }));
    const ofKind = (kind) => routines.data.filter((routine) => routine.kind === kind);
    return { ...routines, data: Object.keys(ROUTINE_KINDS).flatMap(ofKind), ofKind };
}
