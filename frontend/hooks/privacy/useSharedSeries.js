import useSharedCopy from "./useSharedCopy.js";

/** An activity's charts and splits as others see them: `data.legs`. Null asks for nothing. */
export default function useSharedSeries(activity) {
    return useSharedCopy(activity, "series");
}
