import { useBottomSheetInternal } from "@gorhom/bottom-sheet";
import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { colors, sizes, space, text } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import boxStyles from "./boxStyles.js";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false };

const KEYPADS = {
    text: {},
    verbatim: VERBATIM,
    email: { ...VERBATIM, inputMode: "email", autoComplete: "email" },
    integer: { inputMode: "numeric" },
    decimal: { inputMode: "decimal" },
    // Times and paces need a colon, which the number pads lack.
    duration: { ...VERBATIM, keyboardType: "numbers-and-punctuation" },
};

/**
 * The input box alone, with `value` and `onChangeText`, for set rows and composers. `label` is its accessible name,
 * `keypad` a key of KEYPADS, and `leading` and `trailing` are elements inside the box. `style` is the box's.
 */
export default function BareInput({
    label,
    keypad = "text",
    unit,
    invalid = false,
    leading,
    trailing,
    onFocus,
    onBlur,
    style,
    inputStyle,
    ...inputProps
}) {
    const [focused, setFocused] = useState(false);
    // A sheet rises above the keyboard only for an input that it has been told about.
    const sheetKeyboard = useBottomSheetInternal(true)?.animatedKeyboardState;

    function focus(event) {
        const { target } = event.nativeEvent;
        sheetKeyboard?.set({ ...sheetKeyboard.get(), target });
        setFocused(true);
        onFocus?.(event);
    }

    function blur(event) {
        const keyboard = sheetKeyboard?.get();
        if (keyboard && keyboard.target === event.nativeEvent.target)
            sheetKeyboard.set({ ...keyboard, target: undefined });
        setFocused(false);
        onBlur?.(event);
    }

    return (
        <View style={[boxStyles.box, styles.row, focused && boxStyles.focused, invalid && boxStyles.invalid, style]}>
            {leading}
            <TextInput
                aria-label={label}
                aria-invalid={invalid}
                keyboardAppearance="dark"
                placeholderTextColor={colors.muted}
                selectionColor={colors.primary}
                maxFontSizeMultiplier={1.6}
                onFocus={focus}
                onBlur={blur}
                style={[styles.input, inputStyle]}
                {...KEYPADS[keypad]}
                {...inputProps}
            />
            {Boolean(unit) && <AppText color="secondary">{unit}</AppText>}
            {trailing}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.sm },
    input: {
        ...text.input,
        flex: 1,
        minWidth: 0,
        minHeight: sizes.target,
        paddingVertical: 10,
        paddingHorizontal: 0,
        color: colors.text,
        outlineWidth: 0,
        outlineStyle: "solid",
    },
});
