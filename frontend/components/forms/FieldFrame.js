import { StyleSheet, View } from "react-native";

import AppText from "../common/AppText.js";
import TermLabel from "../common/TermLabel.js";

/** A field's label (with the "?" of `term`) above its control, and its `error` text or `hint` below. */
export default function FieldFrame({ label, term, hint, error, style, children }) {
    return (
        <View style={[styles.field, style]}>
            {Boolean(label) && <TermLabel label={label} term={term} />}
            {children}
            {Boolean(error) && (
                <AppText role="alert" aria-live="polite" variant="caption" color="danger">
                    {error}
                </AppText>
            )}
            {Boolean(hint) && !error && (
                <AppText variant="caption" color="muted">
                    {hint}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
});
