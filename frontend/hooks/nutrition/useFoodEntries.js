import { foodBetween, latestFood } from "../../../shared/queries/nutrition.js";
import { addDays } from "../../../shared/time/days.js";
import useAthlete from "../session/useAthlete.js";
import useRowsBetween from "./useRowsBetween.js";

/** Food entries that include all of a day and the day before. */
export default function useFoodEntries(day) {
    const { id: uid } = useAthlete();
    return useRowsBetween(latestFood, foodBetween, { uid, fromDay: addDays(day, -1), toDay: day });
}
