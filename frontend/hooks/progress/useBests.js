import { useMemo } from "react";
import { recordsPath } from "../../../shared/progress/paths.js";
import { allTimeBests } from "../../../shared/progress/records.js";
import useDocument from "../data/useDocument.js";
import useAthlete from "../session/useAthlete.js";

/** `data` is `{ allTime: bests, byYear: { [year]: bests } }`. */
export default function useBests() {
    const stored = useDocument(recordsPath(useAthlete().id));
    const data = useMemo(() => {
        const byYear = stored.data?.byYear ?? {};
        return { byYear, allTime: allTimeBests(byYear) };
    }, [stored.data]);
    return { ...stored, data };
}
