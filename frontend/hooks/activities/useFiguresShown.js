import { useMemo } from "react";

import useAthlete from "../session/useAthlete.js";
import useBodyFigures from "./useBodyFigures.js";

/** A result whose `data` is the activity, with calories, load and VO₂ max for its owner unless looking `asOthers`. */
export default function useFiguresShown(activity, asOthers) {
    const seesAll = useAthlete().id === activity?.ownerId && !asOthers;
    const own = useBodyFigures(useMemo(() => (seesAll ? [activity] : []), [activity, seesAll]));
    return { ...own, data: own.data[0] ?? activity };
}
