import Check from "lucide-react-native/icons/check";
import { StyleSheet } from "react-native";

import { colors, radius, sizes } from "../../../theme/index.js";
import IconButton from "../../common/IconButton.js";

export default function TickBox({ label, ticked, disabled, onChange }) {
    return (
        <IconButton
            role="checkbox"
            aria-checked={ticked}
            icon={Check}
            label={label}
            color={ticked ? "onPrimary" : "secondary"}
            haptic={ticked ? "select" : "success"}
            disabled={disabled}
            onPress={() => onChange(!ticked)}
            style={[styles.box, ticked && styles.ticked]}
        />
    );
}

const styles = StyleSheet.create({
    box: { height: sizes.control, borderRadius: radius.md, backgroundColor: colors.input },
    ticked: { backgroundColor: colors.success },
});
