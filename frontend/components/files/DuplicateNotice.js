import { useNavigation } from "@react-navigation/native";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Copy from "lucide-react-native/icons/copy";
import Split from "lucide-react-native/icons/split";
import { useState } from "react";
import editActivity from "../../../backend/activities/editActivity.js";
import { copiesOfActivity } from "../../../shared/queries/files.js";
import useQuery from "../../hooks/data/useQuery.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useAction from "../../hooks/useAction.js";
import { getServices } from "../../state/services.js";
import { notifyDone } from "../../utils/notify.js";
import ActionSheet from "../common/ActionSheet.js";
import Banner from "../common/Banner.js";

function UncountedNotice({ activity, onOpen }) {
    const [isChoosing, setChoosing] = useState(false);
    const decide = useAction(async (changes, message) => {
        await editActivity(activity, changes);
        notifyDone(message);
    });
    const preferIt = () => decide.run({ preferredAt: Math.round(getServices().clock.now()) }, "This one will count");
    const actions = [
        { label: "Open the one that counts", icon: ArrowRight, onPress: () => onOpen(activity.duplicateOf) },
        { label: "Count this one instead", icon: CircleCheck, onPress: preferIt },
        {
            label: "They are different workouts",
            subtitle: "Count both",
            icon: Split,
            onPress: () => decide.run({ standsAlone: true }, "Both will count"),
        },
    ];
    return (
        <>
            <Banner
                inset
                tone="warning"
                icon={Copy}
                title="Not counted"
                message="Another activity covers the same time, so this one stays out of your totals and the Feed."
                action={{ label: "Review", onPress: () => setChoosing(true) }}
            />
            <ActionSheet
                open={isChoosing}
                onClose={() => setChoosing(false)}
                title="Recorded twice"
                actions={actions}
            />
        </>
    );
}

/** Tells the owner when an activity is one of several records of a workout, and lets them say which counts. */
export default function DuplicateNotice({ activity }) {
    const navigation = useNavigation();
    const uid = useAthlete().id;
    const isOwn = activity.ownerId === uid;
    const [copy] = useQuery(isOwn ? copiesOfActivity({ uid, activityId: activity.id }) : null).data ?? [];
    const countOnce = useAction(() => editActivity(activity, { standsAlone: false }));
    const open = (activityId) => navigation.push("ActivityDetail", { activityId });

    if (!isOwn) return null;
    if (activity.standsAlone) {
        const action = { label: "Undo", onPress: countOnce.run };
        return (
            <Banner inset icon={Copy} message="You chose to count this beside any at the same time." action={action} />
        );
    }
    if (activity.duplicateOf) return <UncountedNotice activity={activity} onOpen={open} />;
    if (!copy) return null;
    const action = { label: "See other", onPress: () => open(copy.id) };
    return <Banner inset icon={Copy} message="This workout was recorded twice. This one counts." action={action} />;
}
