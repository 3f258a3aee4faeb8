import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { StyleSheet } from "react-native";
import { radius, sizes, space } from "../../theme/index.js";
import IconButton from "../common/IconButton.js";
import BareInput from "./BareInput.js";

/** A capsule that grows with its text, and the button that sends it. */
export default function MessageInput({ sendLabel, canSend, onSend, leading, ...inputProps }) {
    return (
        <BareInput
            multiline
            leading={leading}
            trailing={
                <IconButton
                    icon={SendHorizontal}
                    label={sendLabel}
                    size={sizes.icon}
                    color="primary"
                    disabled={!canSend}
                    onPress={onSend}
                />
            }
            style={[styles.capsule, leading && styles.withLeading]}
            inputStyle={styles.input}
            {...inputProps}
        />
    );
}

const styles = StyleSheet.create({
    capsule: { borderRadius: radius.sheet, paddingLeft: space.lg, paddingRight: space.xs },
    withLeading: { paddingLeft: space.sm },
    input: { minHeight: 0, maxHeight: 120, paddingVertical: space.xs, alignContent: "center" },
});
