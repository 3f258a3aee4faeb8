import { ownRoutines } from "../../../shared/queries/progress.js";
import useQuery from "../data/useQuery.js";
import useAthlete from "../session/useAthlete.js";

export default function useRoutines() {
    return useQuery(ownRoutines({ uid: useAthlete().id }));
}
