import { StyleSheet, View } from "react-native";

import { colors, sizes, space } from "../../theme/index.js";
import Heading from "./Heading.js";

/**
 * The edge-to-edge card, which keeps its own distance from the next. `term` adds a "?" to the title and `action` is an
 * element at its right. `flush` drops the padding and gaps, for rows that bring their own (LinkRow, SwitchRow, SwipeRow).
 */
export default function Band({ title, subtitle, term, action, flush = false, style, children, ...viewProps }) {
    return (
        <View
            role={title ? "region" : undefined}
            aria-label={title}
            style={[styles.band, flush ? Boolean(title) && styles.titledRows : styles.padded, style]}
            {...viewProps}
        >
            {Boolean(title) && <Heading title={title} subtitle={subtitle} term={term} action={action} inset={flush} />}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    band: {
        marginBottom: space.betweenBands,
        backgroundColor: colors.card,
        borderColor: colors.grid,
        borderTopWidth: sizes.hairline,
        borderBottomWidth: sizes.hairline,
    },
    titledRows: { paddingVertical: space.xs },
    padded: { paddingHorizontal: space.gutter, paddingVertical: space.lg, gap: space.md },
});
