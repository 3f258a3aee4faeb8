import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "../../theme/index.js";

/** Sets fields or buttons side by side at equal widths. */
export default function FieldRow({ children }) {
    return (
        <View style={styles.row}>
            {Children.map(children, (child) => child && <View style={styles.share}>{child}</View>)}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: space.md },
    share: { flex: 1 },
});
