import { followAthlete, unblockAthlete, unfollowAthlete } from "../../../backend/social/ties.js";
import { tieWith } from "../../../shared/social/circle.js";
import { confirm } from "../../state/overlayStore.js";
import useAction from "../useAction.js";
import useCircle from "./useCircle.js";

async function confirmAndUnfollow(uid) {
    const agreed = await confirm({
        title: "Unfollow this athlete?",
        message: "Their activities leave your Feed. Following again may need their approval.",
        confirmLabel: "Unfollow",
        destructive: true,
    });
    if (agreed) await unfollowAthlete(uid);
}

const FOLLOW = { label: "Follow", change: followAthlete };
const BY_TIE = {
    following: { label: "Following", change: confirmAndUnfollow },
    requested: { label: "Requested", change: unfollowAthlete },
    blocked: { label: "Unblock", change: unblockAthlete },
};

/** The athlete's `tie` with another, and the props of the `button` that shows and changes it. */
export default function useFollowAction(uid) {
    const tie = tieWith(useCircle(), uid);
    const { label, change } = BY_TIE[tie] ?? FOLLOW;
    const { run, busy } = useAction(() => change(uid));
    return { tie, button: { label, busy, onPress: run } };
}
