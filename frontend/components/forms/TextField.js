import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { sizes, space } from "../../theme/index.js";
import IconButton from "../common/IconButton.js";
import BareInput from "./BareInput.js";
import FieldFrame from "./FieldFrame.js";

/**
 * The form's value is the text as typed. `error` shows a problem that the form does not know of. Other props
 * (`unit`, `keypad`, `placeholder`…) go to BareInput.
 */
export default function TextField({
    control,
    name,
    label,
    term,
    hint,
    error,
    secure = false,
    multiline = false,
    style,
    ...inputProps
}) {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController({ control, name });
    const [revealed, setRevealed] = useState(false);
    const problem = fieldState.error?.message ?? error;

    const secureProps = secure && {
        keypad: "verbatim",
        secureTextEntry: !revealed,
        trailing: (
            <IconButton
                icon={revealed ? EyeOff : Eye}
                label={revealed ? "Hide characters" : "Show characters"}
                size={sizes.icon}
                color="secondary"
                onPress={() => setRevealed(!revealed)}
                style={styles.reveal}
            />
        ),
    };

    return (
        <FieldFrame label={label} term={term} hint={hint} error={problem} style={style}>
            <BareInput
                ref={ref}
                label={label}
                value={String(value ?? "")}
                onChangeText={onChange}
                onBlur={onBlur}
                invalid={Boolean(problem)}
                multiline={multiline}
                inputStyle={multiline && styles.multiline}
                {...secureProps}
                {...inputProps}
            />
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: "top" },
    reveal: { marginRight: -space.sm },
});
