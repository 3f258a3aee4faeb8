import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { sizes } from "../../theme/index.js";
import IconButton from "../common/IconButton.js";

/** Moves the row called `name`, at `index` of `count`, one place: `onMove` gets -1 or 1. */
export default function MoveButtons({ name, index, count, onMove }) {
    const button = (step) => ({
        filled: true,
        size: sizes.icon,
        disabled: index + step < 0 || index + step >= count,
        onPress: () => onMove(step),
    });
    return (
        <>
            <IconButton icon={ArrowUp} label={`Move ${name} up`} {...button(-1)} />
            <IconButton icon={ArrowDown} label={`Move ${name} down`} {...button(1)} />
        </>
    );
}
