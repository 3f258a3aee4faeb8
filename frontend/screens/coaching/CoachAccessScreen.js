import Activity from "lucide-react-native/icons/activity";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Lock from "lucide-react-native/icons/lock";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { useState } from "react";
import { acceptCoach, leaveCoach } from "../../../backend/coaching/links.js";
import { isActive } from "../../../shared/coaching/links.js";
import Band from "../../components/common/Band.js";
import Button from "../../components/common/Button.js";
import ListRow from "../../components/common/ListRow.js";
import Loaded from "../../components/common/Loaded.js";
import Screen from "../../components/common/Screen.js";
import SwitchRow from "../../components/common/SwitchRow.js";
import FieldRow from "../../components/forms/FieldRow.js";
import AthleteRow from "../../components/social/AthleteRow.js";
import useLinks from "../../hooks/coaching/useLinks.js";
import useAction from "../../hooks/useAction.js";
import useGoBack from "../../hooks/useGoBack.js";
import { confirm } from "../../state/overlayStore.js";
import { notifyDone } from "../../utils/notify.js";

const SHARED = [
    { icon: Activity, title: "Activities", subtitle: "All but private ones, with maps cut by your privacy zones." },
    { icon: TrendingUp, title: "Training load", subtitle: "Counted without private activities." },
    {
        icon: CalendarCheck,
        title: "Their workouts for you",
        subtitle: "They plan them, send them to your watch and see how each step went.",
    },
];
const NEVER_SHARED = "Private activities, hidden maps, food, races, routines, your own workouts and the AI coach.";
const NO_LINK = { icon: Lock, title: "Nothing is shared", message: "This invitation or link has ended." };
const END = {
    title: "End coaching?",
    message: "Your coach loses access at once. You keep the workouts that they planned.",
    confirmLabel: "End coaching",
    destructive: true,
};

function Access({ link }) {
    const { coachId } = link;
    const goBack = useGoBack();
    const [wouldShare, setWouldShare] = useState(false);
    const share = useAction((sharesHealth) => acceptCoach(coachId, sharesHealth));
    const accept = useAction(async () => {
        await acceptCoach(coachId, wouldShare);
        notifyDone("You have a new coach");
        goBack();
    });
    const leave = useAction(async () => {
        if (!isActive(link) || (await confirm(END))) await leaveCoach(coachId).then(goBack);
    });

    const isSettled = isActive(link) && !accept.busy;
    const footer = isSettled ? (
        <Button variant="destructive" label="End coaching" busy={leave.busy} onPress={leave.run} />
    ) : (
        <FieldRow>
            <Button variant="secondary" label="Decline" busy={leave.busy} disabled={accept.busy} onPress={leave.run} />
            <Button label="Accept" busy={accept.busy} disabled={leave.busy} onPress={accept.run} />
        </FieldRow>
    );

    return (
        <Screen title={isSettled ? "Your coach" : "Invitation"} footer={footer}>
            <Band flush>
                <AthleteRow uid={coachId} />
            </Band>
            <Band
                flush
                title={isSettled ? "Your coach sees" : "As your coach, they would see"}
                subtitle="Either of you can end this at any time."
            >
                {SHARED.map((row) => (
                    <ListRow key={row.title} {...row} />
                ))}
                <SwitchRow
                    icon={HeartPulse}
                    title="Recovery & Health"
                    subtitle="Your choice: readiness, sleep, HRV, resting heart rate, stress, body energy, weight and body fat."
                    value={isSettled ? link.sharesHealth : wouldShare}
                    disabled={share.busy || accept.busy}
                    onChange={isSettled ? share.run : setWouldShare}
                />
            </Band>
            <Band flush>
                <ListRow icon={Lock} color="success" title="Never shared" subtitle={NEVER_SHARED} />
            </Band>
        </Screen>
    );
}

/** What a coach sees of the athlete: before accepting their invitation, and afterwards. */
export default function CoachAccessScreen({ route }) {
    const links = useLinks("athlete");
    const link = links.data.find(({ coachId }) => coachId === route.params.coachId);
    if (link) return <Access link={link} />;
    return (
        <Screen title="Coach">
            <Loaded result={{ ...links, data: null }} empty={NO_LINK} />
        </Screen>
    );
}
