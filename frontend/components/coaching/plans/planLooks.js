import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import CircleX from "lucide-react-native/icons/circle-x";
import Contrast from "lucide-react-native/icons/contrast";

export const OUTCOME_LOOKS = {
    done: { label: "Done", color: "success", icon: CircleCheck },
    partial: { label: "Partly done", color: "warning", icon: Contrast },
    missed: { label: "Missed", color: "danger", icon: CircleX },
    planned: { label: "Planned", color: "accent", icon: CircleDashed },
};

export const SYNC_FAILURES = {
    notConnected: "No watch is connected.",
    expired: "The watch connection has expired.",
    platform: "The watch platform had an error.",
    unreadable: "Its steps could not be read.",
};
