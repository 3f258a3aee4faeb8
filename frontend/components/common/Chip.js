import { StyleSheet } from "react-native";

import { colorOf, colors, tint } from "../../theme/index.js";
import Pill from "./Pill.js";

/** `{ label, icon?, selected?, onPress, color? }`. A radio when `selected` is given, otherwise a button. */
export default function Chip({ selected, color, ...pillProps }) {
    const hue = colorOf(color ?? "primary");
    return (
        <Pill
            role={selected === undefined ? "button" : "radio"}
            aria-checked={selected}
            haptic="select"
            ink={selected ? colorOf(color ?? "text") : colors.secondary}
            pillStyle={[styles.chip, selected && { backgroundColor: tint(hue, 0.2), borderColor: hue }]}
            {...pillProps}
        />
    );
}

const styles = StyleSheet.create({
    chip: {
        minHeight: 36,
        borderWidth: 1,
        borderColor: colors.grid,
        backgroundColor: colors.divider,
    },
});
