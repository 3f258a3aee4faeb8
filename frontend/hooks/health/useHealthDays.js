import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { outbox } from "../../../backend/outbox/outbox.js";
import { overlayRows } from "../../../shared/data/overlayWrites.js";
import { currentDays } from "../../../shared/health/currentDays.js";
import { REPORT_HEALTH_DAYS } from "../../../shared/health/dayReport.js";
import { summaryDays } from "../../../shared/health/summary.js";
import { latestHealthDays, latestHealthYears } from "../../../shared/queries/health.js";
import { addDays } from "../../../shared/time/days.js";
import useQuery from "../data/useQuery.js";
import useAthlete from "../session/useAthlete.js";
import useHealthDocument from "./useHealthDocument.js";

const ALL_YEARS = 60;

/**
 * The athlete's resolved `days`, oldest first, with what waits in the outbox; the `document` of `day`; and the
 * `results` of the reads. It loads the last two years, or all of them when asked or when `day` lies further back.
 */
export default function useHealthDays(day, { allYears = false } = {}) {
    const { id: uid } = useAthlete();
    const { from } = latestHealthDays({ uid });
    const latest = useQuery(latestHealthDays({ uid }));
    const document = useHealthDocument(day);
    const waiting = useStore(
        outbox,
        useShallow(({ writes }) => writes.filter(({ path }) => path.startsWith(from))),
    );

    const usualYears = latestHealthYears({ uid });
    const recentYears = useQuery(usualYears);
    const oldestLoaded = recentYears.data[usualYears.limit - 1]?.year;
    const needsOlder = oldestLoaded && (allYears || addDays(day, -REPORT_HEALTH_DAYS) < `${oldestLoaded}-01-01`);
    const everyYear = useQuery(needsOlder ? latestHealthYears({ uid, count: ALL_YEARS }) : null);
    const years = everyYear.data.length > 0 ? everyYear.data : recentYears.data;

    const days = useMemo(() => {
        const documents = [...overlayRows({ from }, [], waiting), ...latest.data, document].filter(Boolean);
        return currentDays(years.flatMap(summaryDays), documents);
    }, [years, from, waiting, latest.data, document]);

    return { days, document, results: [latest, recentYears, everyYear] };
}
