import { useState } from "react";
import { StyleSheet } from "react-native";

import { space } from "../../../theme/index.js";
import BareInput from "../../forms/BareInput.js";
import FieldFrame from "../../forms/FieldFrame.js";

/** A number typed through a `field` of shared/input. It reports null when empty, and NaN while it cannot be read. */
export default function AmountInput({ field, value, onChange, compact = true, style, ...inputProps }) {
    const [typed, setTyped] = useState(null);
    const isCurrent = typed !== null && Object.is(typed.value, value);

    function change(text) {
        const result = field.parse(text);
        const next = result.error ? NaN : result.value;
        setTyped({ text, value: next, error: result.error });
        onChange(next);
    }

    return (
        <FieldFrame error={isCurrent && typed.error} style={style}>
            <BareInput
                value={isCurrent ? typed.text : field.toText(value)}
                onChangeText={change}
                invalid={Number.isNaN(value)}
                keyboardType={field.keyboardType}
                selectTextOnFocus
                style={compact && styles.box}
                inputStyle={compact && styles.input}
                {...inputProps}
            />
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    box: { paddingHorizontal: space.sm, gap: space.xxs },
    input: { textAlign: "center" },
});
