import { predictRaces } from "../../../shared/progress/predictions.js";
import useRecentEntries from "./useRecentEntries.js";

export default function usePredictions() {
    const entries = useRecentEntries();
    return { ...entries, data: predictRaces(entries.data) };
}
