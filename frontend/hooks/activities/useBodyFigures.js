import { useMemo } from "react";

import { withBodyFigures } from "../../../shared/activities/bodyFigures.js";
import { ownAnalysisPath } from "../../../shared/activities/paths.js";
import { ledgerMonthPath } from "../../../shared/progress/paths.js";
import { keptLedgerMonths } from "../../../shared/queries/progress.js";
import { monthOf } from "../../../shared/time/months.js";
import useQuery from "../data/useQuery.js";
import useSources from "../data/useSources.js";
import useAthlete from "../session/useAthlete.js";

const isLoading = ({ status }) => status === "loading";

/** The entry in the ledger's `results`, unless the server has yet to count the activity's latest figures. */
function entryOf({ id, trackRevision }, results) {
    const entries = results.flatMap(({ data }) => data ?? []).map((month) => month.entries[id]);
    return entries.find((entry) => entry?.body && entry.trackRevision === trackRevision);
}

/**
 * A result whose `data` is the athlete's own `activities` with their calories, load and VO₂ max. The ledger has a
 * month of them in one document. Only what it lacks, such as a duplicate or an unsent activity, is looked up singly.
 */
export default function useBodyFigures(activities) {
    const { id: uid } = useAthlete();
    const kept = useQuery(activities.length > 0 ? keptLedgerMonths({ uid }) : null);
    const months = new Set(
        activities.map(({ day }) => monthOf(day)).filter((month) => month < kept.data.at(-1)?.month),
    );
    const older = useSources([...months].map((month) => ledgerMonthPath(uid, month)));

    const uncounted = useMemo(() => {
        const ledger = [kept, ...older];
        return activities.filter(
            (activity) => !entryOf(activity, ledger) && (activity.pending || !ledger.some(isLoading)),
        );
    }, [activities, kept, older]);
    const singles = useSources(uncounted.map(({ id }) => ownAnalysisPath(id)));

    return useMemo(() => {
        const ownOf = (activity) => singles[uncounted.indexOf(activity)]?.data ?? entryOf(activity, [kept, ...older]);
        const data = activities.map((activity) => withBodyFigures(activity, ownOf(activity)));
        const unready = [kept, ...older, ...singles].filter(({ status }) => status !== "ready");
        return {
            data,
            status: unready.length === 0 || data.every((activity) => "kcal" in activity) ? "ready" : unready[0].status,
            retry: () => unready.forEach(({ retry }) => retry()),
        };
    }, [activities, kept, older, uncounted, singles]);
}
