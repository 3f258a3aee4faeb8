import { useMemo } from "react";
import { sum } from "../../../shared/arithmetic.js";
import { latestBurns } from "../../../shared/queries/nutrition.js";
import { allLoadYears } from "../../../shared/queries/progress.js";
import useBodyFigures from "../activities/useBodyFigures.js";
import useDayTotals from "../progress/useDayTotals.js";
import useAthlete from "../session/useAthlete.js";
import useLatestRows from "./useLatestRows.js";

/** The athlete's { [day]: load }, in which an activity that still waits to upload already counts. */
export default function useLoadsWithWaiting(fromDay, toDay) {
    const { id: uid } = useAthlete();
    const stored = useDayTotals(allLoadYears({ uid }), { fromDay, toDay });
    const { data: activities, wholeFrom } = useLatestRows(latestBurns({ uid }));

    const onWaitingDays = useMemo(() => {
        const days = activities.filter(({ pending, day }) => pending && day >= wholeFrom).map(({ day }) => day);
        return activities.filter(({ day, duplicateOf }) => days.includes(day) && !duplicateOf);
    }, [activities, wholeFrom]);
    const { data: recounted } = useBodyFigures(onWaitingDays);

    const data = useMemo(() => {
        const loads = { ...stored.data };
        for (const { day } of recounted) {
            const ofDay = recounted.filter((activity) => activity.day === day).map(({ load }) => load);
            if (ofDay.every(Number.isFinite)) loads[day] = sum(ofDay);
        }
        return loads;
    }, [stored.data, recounted]);

    return { ...stored, data };
}
