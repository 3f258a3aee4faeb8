import { StyleSheet, View } from "react-native";
import { space } from "../../theme/index.js";
import FieldRow from "../forms/FieldRow.js";

/** Buttons or a switch of views across the page, between its bands. */
export default function PageActions({ children }) {
    return (
        <View style={styles.actions}>
            <FieldRow>{children}</FieldRow>
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.betweenBands },
});
