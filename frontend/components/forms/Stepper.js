import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";

import { clamp } from "../../../shared/arithmetic.js";
import { sizes, space } from "../../theme/index.js";
import IconButton from "../common/IconButton.js";

/** A minus and a plus button, named by `labels`, on either side of whatever shows the `value`. */
export default function Stepper({ labels, value, min, max, step = 1, onChange, style, children }) {
    const button = { filled: true, size: sizes.icon, haptic: "select" };
    return (
        <View style={[styles.row, style]}>
            <IconButton
                {...button}
                icon={Minus}
                label={labels[0]}
                disabled={value <= min}
                onPress={() => onChange(clamp(value - step, min, max))}
            />
            <View style={styles.value}>{children}</View>
            <IconButton
                {...button}
                icon={Plus}
                label={labels[1]}
                disabled={value >= max}
                onPress={() => onChange(clamp(value + step, min, max))}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.sm },
    value: { flex: 1 },
});
