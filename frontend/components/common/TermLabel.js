import { StyleSheet, View } from "react-native";

import AppText from "./AppText.js";
import HelpButton from "./HelpButton.js";

/** A label followed by the "?" of its glossary `term`, if it has one. Other props go to the text. */
export default function TermLabel({ label, term, style, ...textProps }) {
    return (
        <View style={[styles.row, style]}>
            <AppText variant="label" color="secondary" style={styles.label} {...textProps}>
                {label}
            </AppText>
            {term && <HelpButton term={term} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: 5, maxWidth: "100%" },
    label: { flexShrink: 1, maxWidth: "100%" },
});
