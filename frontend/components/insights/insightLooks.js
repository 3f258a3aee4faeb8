import BedDouble from "lucide-react-native/icons/bed-double";
import Feather from "lucide-react-native/icons/feather";
import Flag from "lucide-react-native/icons/flag";
import Flame from "lucide-react-native/icons/flame";
import Lightbulb from "lucide-react-native/icons/lightbulb";

export const KIND_LOOKS = {
    rest: { label: "Rest", icon: BedDouble, color: "warning" },
    push: { label: "Push", icon: Flame, color: "success" },
    race: { label: "Race", icon: Flag, color: "pink" },
    pattern: { label: "Pattern", icon: Lightbulb, color: "blue" },
};

export const LEVEL_LOOKS = {
    rest: { ...KIND_LOOKS.rest, label: "Rest day" },
    easy: { label: "Easy day", icon: Feather, color: "accent" },
    hard: { ...KIND_LOOKS.push, label: "Hard day" },
    race: { ...KIND_LOOKS.race, label: "Race day" },
};
