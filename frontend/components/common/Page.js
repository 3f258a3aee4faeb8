import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { colors, sizes, space } from "../../theme/index.js";

/** The scrolling body under a footer tab. A page that is a FlatList pads itself with `sizes.footerClearance`. */
export default function Page(scrollProps) {
    return (
        <KeyboardAwareScrollView
            bottomOffset={space.xxl}
            keyboardShouldPersistTaps="handled"
            style={styles.page}
            contentContainerStyle={styles.content}
            {...scrollProps}
        />
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    content: { flexGrow: 1, paddingTop: space.xs, paddingBottom: sizes.footerClearance },
});
