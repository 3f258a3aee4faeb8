import { useEffect, useEffectEvent, useState } from "react";

import loadRecorded from "../../../backend/activities/loadRecorded.js";
import storedDraft from "../../../shared/activities/storedDraft.js";
import { pathsOfDraft } from "../../../shared/routes/routeShape.js";

const LOADING = { status: "loading", data: [] };

/** What an activity of the athlete's own offers as routes. Its samples are read, since its stored track is coarser. */
export default function useActivityPaths(activity) {
    const [result, setResult] = useState(LOADING);
    const loadPaths = useEffectEvent(async () =>
        pathsOfDraft(storedDraft({ activity, ...(await loadRecorded(activity)) })),
    );

    useEffect(() => {
        if (result !== LOADING) return;
        loadPaths().then(
            (data) => setResult({ status: "ready", data }),
            ({ code }) => setResult({ status: code === "unavailable" ? "offline" : "error", data: [] }),
        );
    }, [result]);

    return { ...result, retry: () => setResult(LOADING) };
}
