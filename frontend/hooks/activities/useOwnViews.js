import legViews from "../../../shared/analysis/legViews.js";
import useFromSamples from "./useFromSamples.js";

/** The owner's uncut charts and splits, and their own analysis, as `data: { legs, own }`. Null asks for nothing. */
export default function useOwnViews(activity) {
    return useFromSamples(activity, (draft, own) => ({ legs: legViews(draft), own }));
}
