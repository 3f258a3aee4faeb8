import ArrowDownLeft from "lucide-react-native/icons/arrow-down-left";
import ArrowDownRight from "lucide-react-native/icons/arrow-down-right";
import ArrowUpLeft from "lucide-react-native/icons/arrow-up-left";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import CornerUpLeft from "lucide-react-native/icons/corner-up-left";
import CornerUpRight from "lucide-react-native/icons/corner-up-right";
import Undo2 from "lucide-react-native/icons/undo-2";

const ICONS = {
    slight: { left: ArrowUpLeft, right: ArrowUpRight },
    turn: { left: CornerUpLeft, right: CornerUpRight },
    sharp: { left: ArrowDownLeft, right: ArrowDownRight },
    back: { left: Undo2, right: Undo2 },
};

export default function turnIcon({ shape, side }) {
    return ICONS[shape][side];
}
