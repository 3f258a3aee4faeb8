import ChevronRight from "lucide-react-native/icons/chevron-right";

import { colors, sizes } from "../../theme/index.js";
import ListRow from "./ListRow.js";
import Tappable from "./Tappable.js";

const DESTRUCTIVE = { color: "danger", titleColor: "danger" };

/** A ListRow that leads somewhere. */
export default function LinkRow({
    onPress,
    label,
    disabled,
    destructive = false,
    chevron = true,
    children,
    ...rowProps
}) {
    return (
        <Tappable label={label} bounce={false} disabled={disabled} onPress={onPress}>
            <ListRow {...rowProps} {...(destructive && DESTRUCTIVE)}>
                {children}
                {chevron && <ChevronRight size={sizes.icon} color={colors.muted} />}
            </ListRow>
        </Tappable>
    );
}
