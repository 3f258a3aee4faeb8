import Earth from "lucide-react-native/icons/earth";
import Lock from "lucide-react-native/icons/lock";
import Users from "lucide-react-native/icons/users";

export const VISIBILITY_OPTIONS = [
    { value: "public", label: "Everyone", icon: Earth, hint: "Anyone on Tercet can see it." },
    { value: "followers", label: "Followers", icon: Users, hint: "Your followers and your coach can see it." },
    { value: "private", label: "Only me", icon: Lock, hint: "Nobody else can see it, not even your coach." },
];
