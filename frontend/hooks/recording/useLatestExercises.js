import { useMemo } from "react";

import { recentStrengthSessions } from "../../../shared/queries/recording.js";
import { latestExercises } from "../../../shared/recording/strength.js";
import useQuery from "../data/useQuery.js";
import useAthlete from "../session/useAthlete.js";

/** Each exercise of the athlete's recent sessions, with the sets of its last time. */
export default function useLatestExercises() {
    const { data } = useQuery(recentStrengthSessions({ uid: useAthlete().id }));
    return useMemo(() => latestExercises(data), [data]);
}
