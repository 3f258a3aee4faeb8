import { StyleSheet, View } from "react-native";

import { space } from "../../theme/index.js";
import AppText from "../common/AppText.js";

/** The large title and lead that open a form. */
export default function Intro({ title, message }) {
    return (
        <View style={styles.intro}>
            <AppText role="heading" variant="display">
                {title}
            </AppText>
            <AppText variant="paragraph" color="secondary">
                {message}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    intro: { gap: space.xs, marginBottom: space.xs },
});
