import { View } from "react-native";

import { colors, text } from "../../../frontend/theme/index.js";

const INPUT_STYLE = {
    ...text.input,
    flex: 1,
    width: "100%",
    padding: 0,
    border: 0,
    outline: 0,
    background: "none",
    colorScheme: "dark",
};

/** The browser's own date and time inputs, which hold the same "YYYY-MM-DD" and "HH:mm" as the phone's picker. */
export default function DatePicker({ mode, label, value, onChange, min, max, style }) {
    // The phone's picker cannot leave its limits. Typing can, so the value is brought back once typing ends.
    function keepWithinLimits() {
        if (value && min && value < min) onChange(min);
        if (value && max && value > max) onChange(max);
    }

    return (
        <View style={style}>
            <input
                type={mode}
                aria-label={label}
                value={value ?? ""}
                min={min}
                max={max ?? (mode === "date" ? "9999-12-31" : undefined)}
                onChange={(event) => event.target.value && onChange(event.target.value)}
                onBlur={keepWithinLimits}
                style={{ ...INPUT_STYLE, color: value ? colors.text : colors.muted }}
            />
        </View>
    );
}
