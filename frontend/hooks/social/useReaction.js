import { tallyPath } from "../../../shared/social/reactionPaths.js";
import { toggleReaction, useReactionStore } from "../../state/reactionStore.js";
import useSources from "../data/useSources.js";

/**
 * The athlete's own kudos or like, `{ path, recipientId, label }`, and the count to show with it. The server's count
 * lags behind a tap, so the athlete's part in it is taken out by its tally and put back as they now want it.
 */
export default function useReaction(reaction, serverCount = 0) {
    const { path } = reaction;
    const [own, tally] = useSources(serverCount > 0 ? [path, tallyPath(path)] : [path]);
    const wish = useReactionStore((wishes) => wishes[path]);

    const isSent = Boolean(own.data) && !own.data.pending;
    const isCounted = tally?.status === "ready" ? Boolean(tally.data) : serverCount > 0 && isSent;
    const isGiven = wish ?? (own.status === "ready" ? Boolean(own.data) : isCounted);
    return {
        isGiven,
        count: serverCount - Number(isCounted) + Number(isGiven),
        toggle: () => toggleReaction(reaction, isGiven),
    };
}
