import useAthlete from "../../hooks/session/useAthlete.js";
import useFollowAction from "../../hooks/social/useFollowAction.js";
import ActionPill from "../common/ActionPill.js";

export default function FollowPill({ uid }) {
    const athlete = useAthlete();
    const { tie, button } = useFollowAction(uid);
    if (uid === athlete.id || tie === "blockedBy") return null;
    return <ActionPill color={tie ? "secondary" : "primary"} {...button} />;
}
