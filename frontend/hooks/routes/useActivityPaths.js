import { pathsOfDraft } from "../../../shared/routes/routeShape.js";
import useFromSamples from "../activities/useFromSamples.js";

/** What an activity of the athlete's own offers as routes. Its samples are read, since its stored track is coarser. */
export default function useActivityPaths(activity) {
    return useFromSamples(activity, pathsOfDraft);
}
