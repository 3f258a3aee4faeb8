import { ownActivitiesOn } from "../../../shared/queries/progress.js";
import useQuery from "../data/useQuery.js";
import useAthlete from "../session/useAthlete.js";

export default function useRaceDayActivities(race) {
    return useQuery(ownActivitiesOn({ uid: useAthlete().id, day: race.date }));
}
