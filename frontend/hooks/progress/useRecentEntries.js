import { useMemo } from "react";
import { recentEntries } from "../../../shared/progress/periods.js";
import { latestLedgerMonths } from "../../../shared/queries/progress.js";
import useQuery from "../data/useQuery.js";
import useAthlete from "../session/useAthlete.js";
import useToday from "../session/useToday.js";

/** The ledger entries of the last 90 days. The window is cut here, so it moves on even when nothing is saved. */
export default function useRecentEntries() {
    const today = useToday();
    const months = useQuery(latestLedgerMonths({ uid: useAthlete().id }));
    const data = useMemo(() => recentEntries(months.data, today), [months.data, today]);
    return { ...months, data };
}
