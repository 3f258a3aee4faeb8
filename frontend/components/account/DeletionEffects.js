import Activity from "lucide-react-native/icons/activity";
import HeartPulse from "lucide-react-native/icons/heart-pulse";
import Smartphone from "lucide-react-native/icons/smartphone";
import Users from "lucide-react-native/icons/users";

import Band from "../common/Band.js";
import ListRow from "../common/ListRow.js";

const EFFECTS = [
    { icon: Activity, title: "Your training", subtitle: "Activities, photos, videos, records, routes, races and gear" },
    { icon: HeartPulse, title: "Your health data", subtitle: "Recovery, weight, food entries and coach chats" },
    {
        icon: Users,
        title: "Your profile",
        subtitle: "Follows, kudos and comments. Your clubs pass to another member, or close.",
    },
    { icon: Smartphone, title: "The copies on this phone", subtitle: "Also entries that are not sent yet" },
];

export default function DeletionEffects() {
    return (
        <Band flush title="What is deleted" subtitle="Nothing can be brought back afterwards.">
            {EFFECTS.map((effect) => (
                <ListRow key={effect.title} color="danger" {...effect} />
            ))}
        </Band>
    );
}
