import { useMemo } from "react";
import countedLegs from "../../../shared/activities/countedLegs.js";
import { sum } from "../../../shared/arithmetic.js";
import { latestBurns } from "../../../shared/queries/nutrition.js";
import { allLoadYears } from "../../../shared/queries/progress.js";
import useDayTotals from "../progress/useDayTotals.js";
import useAthlete from "../session/useAthlete.js";
import useLatestRows from "./useLatestRows.js";

/** The athlete's { [day]: load }, in which an activity that still waits to upload already counts. */
export default function useLoadsWithWaiting(fromDay, toDay) {
    const { id: uid } = useAthlete();
    const stored = useDayTotals(allLoadYears({ uid }), { fromDay, toDay });
    const { data: activities, wholeFrom } = useLatestRows(latestBurns({ uid }));

    const data = useMemo(() => {
        const loads = { ...stored.data };
        for (const { day } of activities.filter((activity) => activity.pending && activity.day >= wholeFrom)) {
            const legs = activities.filter((activity) => activity.day === day).flatMap(countedLegs);
            loads[day] = sum(legs, (leg) => leg.load);
        }
        return loads;
    }, [stored.data, activities, wholeFrom]);

    return { ...stored, data };
}
