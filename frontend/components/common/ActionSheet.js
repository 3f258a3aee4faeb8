import Check from "lucide-react-native/icons/check";

import { colors, sizes } from "../../theme/index.js";
import LinkRow from "./LinkRow.js";
import Sheet from "./Sheet.js";

/**
 * A menu. `actions` are `{ label, onPress, icon?, subtitle?, destructive?, selected?, disabled? }`; false and null
 * entries are skipped. Choosing one closes the sheet.
 */
export default function ActionSheet({ open, onClose, title, actions }) {
    return (
        <Sheet open={open} onClose={onClose} title={title} flush>
            {actions.filter(Boolean).map(({ label, onPress, selected, ...rowProps }, index) => (
                <LinkRow
                    key={index}
                    title={label}
                    chevron={false}
                    onPress={() => {
                        onClose();
                        onPress();
                    }}
                    {...rowProps}
                >
                    {selected && <Check size={sizes.icon} color={colors.primary} aria-label="chosen" />}
                </LinkRow>
            ))}
        </Sheet>
    );
}
