import { useEffect, useEffectEvent, useState } from "react";

import loadRecorded from "../../../backend/activities/loadRecorded.js";
import storedDraft from "../../../shared/activities/storedDraft.js";
import legViews from "../../../shared/analysis/legViews.js";
import useOnline from "../session/useOnline.js";

async function loadViews(activity) {
    try {
        const recorded = await loadRecorded(activity);
        const legs = legViews(storedDraft({ activity, ...recorded }));
        return { status: "ready", data: { legs, own: recorded.own } };
    } catch (error) {
        return { status: error.code === "unavailable" ? "offline" : "error", data: null };
    }
}

/** The owner's uncut charts and splits, and their own analysis, as `data: { legs, own }`. Null asks for nothing. */
export default function useOwnViews(activity) {
    const online = useOnline();
    const [attempt, setAttempt] = useState(0);
    const [loaded, setLoaded] = useState({});
    const key = activity ? `${activity.id}@${activity.trackRevision}#${attempt}` : null;
    const result = loaded.key === key ? loaded : { status: "loading", data: null };
    const isWanted = key !== null && result.status !== "ready";
    const load = useEffectEvent(() => loadViews(activity));

    // What failed is tried again when the connection changes.
    useEffect(() => {
        if (!isWanted) return undefined;
        let isCurrent = true;
        load().then((outcome) => isCurrent && setLoaded({ key, ...outcome }));
        return () => {
            isCurrent = false;
        };
    }, [key, isWanted, online]);

    return { ...result, retry: () => setAttempt(attempt + 1) };
}
