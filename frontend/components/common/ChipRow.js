import { StyleSheet, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { space } from "../../theme/index.js";
import Chip from "./Chip.js";

const toggled = (values, value) =>
    values.includes(value) ? values.filter((one) => one !== value) : [...values, value];

/**
 * `options` are `{ value, label, icon?, color? }`; with `multiple`, `value` is a list. Unless `wrap` is set, the row
 * scrolls sideways, out to the screen's edge. `inset` adds the page's gutter, for a row that stands outside a band.
 */
export default function ChipRow({
    options,
    value,
    onChange,
    label,
    multiple = false,
    wrap = false,
    inset = false,
    style,
}) {
    const chips = (
        <View
            role={multiple ? "group" : "radiogroup"}
            aria-label={label}
            style={[styles.row, (inset || !wrap) && styles.inset, wrap && [styles.wrap, style]]}
        >
            {options.map((option) => (
                <Chip
                    key={String(option.value)}
                    label={option.label}
                    icon={option.icon}
                    color={option.color}
                    role={multiple ? "checkbox" : "radio"}
                    selected={multiple ? value.includes(option.value) : value === option.value}
                    onPress={() => onChange(multiple ? toggled(value, option.value) : option.value)}
                />
            ))}
        </View>
    );
    if (wrap) return chips;
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.scroller, !inset && styles.overGutter, style]}
        >
            {chips}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0 },
    overGutter: { marginHorizontal: -space.gutter },
    row: { flexDirection: "row", columnGap: space.sm },
    wrap: { flexWrap: "wrap" },
    inset: { paddingHorizontal: space.gutter },
});
