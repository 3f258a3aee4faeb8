import Globe from "lucide-react-native/icons/globe";
import Lock from "lucide-react-native/icons/lock";
import Users from "lucide-react-native/icons/users";

export const VISIBILITY_OPTIONS = [
    { value: "public", label: "Everyone", icon: Globe, hint: "Anyone on Tercet can see it." },
    { value: "followers", label: "Followers", icon: Users, hint: "Your followers and your coach can see it." },
    { value: "private", label: "Only me", icon: Lock, hint: "Nobody else sees it, and it counts on no leaderboard." },
];

export const visibilityOption = (visibility) => VISIBILITY_OPTIONS.find(({ value }) => value === visibility);
