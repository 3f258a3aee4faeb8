import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Users from "lucide-react-native/icons/users";
import { setCoachMode } from "../../../backend/coaching/links.js";
import { isActive } from "../../../shared/coaching/links.js";
import useLinks from "../../hooks/coaching/useLinks.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useAction from "../../hooks/useAction.js";
import { openPage } from "../../navigation/navigationRef.js";
import { confirm } from "../../state/overlayStore.js";
import Band from "../common/Band.js";
import LinkRow from "../common/LinkRow.js";
import SwitchRow from "../common/SwitchRow.js";
import CoachRow from "./CoachRow.js";

const TURN_OFF = {
    title: "Turn off coach mode?",
    message:
        "This ends the link with every athlete and withdraws your invitations. They keep the workouts that you planned.",
    confirmLabel: "Turn off",
    destructive: true,
};

export default function CoachingSettings() {
    const { isCoach } = useAthlete();
    const athletes = useLinks("coach");
    const coaches = useLinks("athlete").data;
    const change = useAction(async (on) => {
        const endsNothing = on || (athletes.status === "ready" && athletes.data.length === 0);
        if (endsNothing || (await confirm(TURN_OFF))) await setCoachMode(on);
    });

    return (
        <Band flush title="Coaching">
            <SwitchRow
                icon={ClipboardList}
                title="Coach mode"
                subtitle="Invite athletes, plan their workouts and follow their training."
                value={isCoach}
                disabled={change.busy}
                onChange={change.run}
            />
            {isCoach && (
                <LinkRow
                    icon={Users}
                    title="Your athletes"
                    value={String(athletes.data.filter(isActive).length)}
                    onPress={() => openPage("Coach", "Athletes")}
                />
            )}
            {coaches.map((link) => (
                <CoachRow key={link.id} link={link} />
            ))}
        </Band>
    );
}
