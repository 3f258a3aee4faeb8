import { useEffect, useEffectEvent, useReducer, useState } from "react";

import useOnline from "../session/useOnline.js";

const LOADING = { status: "loading", data: null };
const FAILURES = { unavailable: "offline", "permission-denied": "denied", "not-found": "denied" };

/** The `{ status, data, retry }` of `load(signal)`, run once for each `key`, and again when the network returns. */
export default function useLoad(key, load) {
    const [result, setResult] = useState(LOADING);
    const [tries, retry] = useReducer((count) => count + 1, 0);
    const online = useOnline();
    const current = result.key === key ? result : LOADING;

    const start = useEffectEvent((signal) => {
        if (key === null || current.data) return null;
        return load(signal).then(
            (data) => ({ status: "ready", data }),
            ({ code }) => ({ status: FAILURES[code] ?? (online ? "error" : "offline"), data: null }),
        );
    });

    useEffect(() => {
        const loading = new AbortController();
        start(loading.signal)?.then((outcome) => !loading.signal.aborted && setResult({ key, ...outcome }));
        return () => loading.abort();
    }, [key, tries, online]);

    return { ...current, retry };
}
