import { removeFollower } from "../../../backend/social/ties.js";
import { confirm } from "../../state/overlayStore.js";
import useAction from "../useAction.js";

const QUESTION = {
    title: "Remove this follower?",
    message: "They lose sight of your activities for followers. They are not told.",
    confirmLabel: "Remove",
    destructive: true,
};

export default function useRemoveFollower(uid) {
    return useAction(async () => (await confirm(QUESTION)) && removeFollower(uid));
}
