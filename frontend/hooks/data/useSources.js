import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { keyOf, liveSources, openSource, retrySource } from "../../../backend/data/liveSources.js";
import withPendingWrites from "../../../backend/data/pendingWrites.js";
import { outbox } from "../../../backend/outbox/outbox.js";
import { touches } from "../../../shared/data/overlayWrites.js";

/**
 * A `{ data, status, retry }` for each document path or query. Each paints from its stored copy (unless `keep` is
 * off), goes live, and shows what waits in the outbox. `status` is "ready" whenever there is something to show, and
 * otherwise "loading", "offline", "error" or "denied".
 */
export default function useSources(wanted, { keep = true } = {}) {
    const description = JSON.stringify(wanted);
    const sources = useMemo(() => JSON.parse(description), [description]);
    const keys = useMemo(() => sources.map(keyOf), [sources]);

    useEffect(() => {
        const releases = sources.map((source) => openSource(source, { keep }));
        return () => releases.forEach((release) => release());
    }, [sources, keep]);

    const states = useStore(
        liveSources,
        useShallow((all) => keys.map((key) => all[key])),
    );
    const writes = useStore(
        outbox,
        useShallow((queued) => queued.writes.filter((write) => sources.some((source) => touches(source, write)))),
    );

    return useMemo(
        () =>
            sources.map((source, index) => ({
                ...withPendingWrites(source, states[index], writes),
                retry: () => retrySource(keys[index]),
            })),
        [sources, keys, states, writes],
    );
}
