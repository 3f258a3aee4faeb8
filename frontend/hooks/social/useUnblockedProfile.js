import { isBlockedWith } from "../../../shared/social/circle.js";
import useProfile from "../session/useProfile.js";
import useCircle from "./useCircle.js";

/** An athlete's profile, or null across a block. A ranking keeps such an athlete's place but not their name. */
export default function useUnblockedProfile(uid) {
    return useProfile(isBlockedWith(useCircle(), uid) ? null : uid);
}
