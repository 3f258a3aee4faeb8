import { useState } from "react";
import { useStore } from "zustand";
import { outbox } from "../../../backend/outbox/outbox.js";
import { tallyPath } from "../../../shared/social/reactionPaths.js";
import { toggleReaction, useReactionStore } from "../../state/reactionStore.js";
import useDocument from "../data/useDocument.js";

/**
 * The athlete's own kudos or like, `{ path, recipientId, label }`, and the count to show with it. The server's count
 * lags behind a tap, so the athlete's part in it is taken out by its tally and put back as they now want it.
 */
export default function useReaction(reaction, serverCount = 0) {
    const { path } = reaction;
    const own = useDocument(path);
    const wish = useReactionStore((wishes) => wishes[path]);
    const isQueued = useStore(outbox, ({ writes }) => writes.some((write) => write.path === path));
    // Someone who has not reacted has no tally, which saves a read on most cards.
    const [hasReacted, setHasReacted] = useState(false);
    if (!hasReacted && (own.data || wish || isQueued)) setHasReacted(true);
    const tally = useDocument(hasReacted && serverCount > 0 ? tallyPath(path) : null);

    const isSent = Boolean(own.data) && !own.data.pending;
    const isCounted = tally.status === "ready" ? Boolean(tally.data) : isSent;
    const isGiven = wish ?? (own.status === "ready" ? Boolean(own.data) : isCounted);
    return {
        isGiven,
        count: serverCount - Number(isCounted) + Number(isGiven),
        toggle: () => toggleReaction(reaction, isGiven),
    };
}
