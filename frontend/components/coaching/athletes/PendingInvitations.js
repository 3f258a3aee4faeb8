import { dismissAthlete } from "../../../../backend/coaching/links.js";
import useLinks from "../../../hooks/coaching/useLinks.js";
import useAction from "../../../hooks/useAction.js";
import ActionPill from "../../common/ActionPill.js";
import Band from "../../common/Band.js";
import AthleteRow from "../../social/AthleteRow.js";

function InvitedRow({ athleteId }) {
    const withdraw = useAction(() => dismissAthlete(athleteId));
    return (
        <AthleteRow uid={athleteId} subtitle="Has not answered yet">
            <ActionPill label="Withdraw" color="secondary" busy={withdraw.busy} onPress={withdraw.run} />
        </AthleteRow>
    );
}

/** The athletes whom the coach has invited. */
export default function PendingInvitations() {
    const invited = useLinks("coach").data.filter(({ status }) => status === "invited");
    if (invited.length === 0) return null;
    return (
        <Band flush title="Invited">
            {invited.map(({ athleteId }) => (
                <InvitedRow key={athleteId} athleteId={athleteId} />
            ))}
        </Band>
    );
}
