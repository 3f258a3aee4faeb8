import { StyleSheet, View } from "react-native";

import { space } from "../../theme/index.js";
import AppText from "./AppText.js";
import TermLabel from "./TermLabel.js";

/** A section's title with an optional "?" `term` and an `action` element. `inset` is for use between bands. */
export default function Heading({ title, subtitle, term, action, inset = false }) {
    return (
        <View style={[styles.row, inset && styles.inset]}>
            <View style={styles.words}>
                <TermLabel role="heading" variant="heading" color="text" label={title} term={term} />
                {Boolean(subtitle) && (
                    <AppText variant="caption" color="secondary">
                        {subtitle}
                    </AppText>
                )}
            </View>
            {action && <View style={styles.action}>{action}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.md },
    inset: { paddingHorizontal: space.gutter, paddingVertical: space.md },
    words: { flex: 1 },
    // The action's touch target is taller than the title, and should not push the content down.
    action: { flexDirection: "row", alignItems: "center", gap: space.sm, marginVertical: -space.sm },
});
