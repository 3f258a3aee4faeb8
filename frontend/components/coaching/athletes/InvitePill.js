import { inviteAthlete } from "../../../../backend/coaching/links.js";
import { isActive } from "../../../../shared/coaching/links.js";
import useLinks from "../../../hooks/coaching/useLinks.js";
import useAction from "../../../hooks/useAction.js";
import ActionPill from "../../common/ActionPill.js";
import Tag from "../../common/Tag.js";

export default function InvitePill({ uid }) {
    const link = useLinks("coach").data.find(({ athleteId }) => athleteId === uid);
    const invite = useAction(() => inviteAthlete(uid));
    if (link) return isActive(link) ? <Tag label="Your athlete" color="success" /> : <Tag label="Invited" />;
    return <ActionPill label="Invite" busy={invite.busy} onPress={invite.run} />;
}
