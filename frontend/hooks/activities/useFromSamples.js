import { useEffect, useEffectEvent, useState } from "react";

import loadRecorded from "../../../backend/activities/loadRecorded.js";
import storedDraft from "../../../shared/activities/storedDraft.js";
import useOnline from "../session/useOnline.js";

async function loadAndDerive(activity, derive) {
    try {
        const recorded = await loadRecorded(activity);
        return { status: "ready", data: derive(storedDraft({ activity, ...recorded }), recorded.own) };
    } catch (error) {
        return { status: error.code === "unavailable" ? "offline" : "error", data: null };
    }
}

/** A result whose `data` is `derive(draft, own)` of one of the athlete's own activities. Null asks for nothing. */
export default function useFromSamples(activity, derive) {
    const online = useOnline();
    const [attempt, setAttempt] = useState(0);
    const [loaded, setLoaded] = useState({});
    const key = activity ? `${activity.id}@${activity.trackRevision}#${attempt}` : null;
    const result = loaded.key === key ? loaded : { status: "loading", data: null };
    const isWanted = key !== null && result.status !== "ready";
    const load = useEffectEvent(() => loadAndDerive(activity, derive));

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
