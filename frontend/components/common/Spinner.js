import { StyleSheet, View } from "react-native";
import { Flow } from "react-native-animated-spinkit";

import { colorOf, space } from "../../theme/index.js";

/** `fill` centres it in the room that there is. */
export default function Spinner({ color = "primary", label = "Loading", fill = false, style }) {
    return (
        <View accessible role="progressbar" aria-label={label} style={[styles.centred, fill && styles.fill, style]}>
            <Flow size={36} color={colorOf(color)} />
        </View>
    );
}

const styles = StyleSheet.create({
    centred: { alignItems: "center", justifyContent: "center" },
    fill: { flexGrow: 1, padding: space.xxl },
});
