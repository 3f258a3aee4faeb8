import { healthDayPath } from "../../../shared/health/summary.js";
import { latestHealthDays } from "../../../shared/queries/health.js";
import useDocument from "../data/useDocument.js";
import useAthlete from "../session/useAthlete.js";
import useLatestRows from "./useLatestRows.js";

/** A day's document with every source's readings, or null. */
export default function useHealthDocument(day) {
    const { id: uid } = useAthlete();
    const latest = useLatestRows(latestHealthDays({ uid }));
    const older = useDocument(day < latest.wholeFrom ? healthDayPath(uid, day) : null);
    return latest.data.find((row) => row.date === day) ?? older.data;
}
