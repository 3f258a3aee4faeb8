import { withTotals } from "../../../shared/gear/gearUse.js";
import { gearTotalsPath } from "../../../shared/progress/paths.js";
import { ownGear } from "../../../shared/queries/progress.js";
import useSources from "../data/useSources.js";
import useAthlete from "../session/useAthlete.js";

/** The athlete's gear, each item with the totals that the server keeps for it. */
export default function useGear() {
    const uid = useAthlete().id;
    const [items, totals] = useSources([ownGear({ uid }), gearTotalsPath(uid)]);
    return { ...items, data: items.data.map((item) => withTotals(item, totals.data?.byGear ?? {})) };
}
