import { liveSources, openSource, recheckSources } from "../../../backend/data/liveSources.js";
import { circlePath, EMPTY_CIRCLE } from "../../../shared/social/circle.js";
import { currentAthlete } from "../../state/sessionStore.js";

const TIES_THAT_GRANT_OR_BAR = ["following", "blocked", "blockedBy"];

function changedAthletes(before, after) {
    return TIES_THAT_GRANT_OR_BAR.flatMap((tie) => {
        const [was, is] = [before, after].map((circle) => new Set({ ...EMPTY_CIRCLE, ...circle }[tie]));
        return [...was, ...is].filter((uid) => was.has(uid) !== is.has(uid));
    });
}

/** When a follow or a block begins or ends, drops what the phone holds of that athlete's activities and asks again. */
export default function recheckOnCircleChange() {
    const path = circlePath(currentAthlete().id);
    const unsubscribe = liveSources.subscribe(({ [path]: now }, { [path]: before }) => {
        if (now === before || now?.status !== "ready" || before?.status !== "ready") return;
        const changed = changedAthletes(before.data, now.data);
        if (changed.length === 0) return;
        recheckSources((key) => key.includes("activities") && changed.some((uid) => key.includes(uid)));
    });
    const release = openSource(path);
    return () => {
        unsubscribe();
        release();
    };
}
