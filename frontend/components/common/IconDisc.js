import { StyleSheet, View } from "react-native";

import { colorOf, radius, tint } from "../../theme/index.js";

/** An icon on a disc tinted in its own colour. */
export default function IconDisc({ icon: Icon, color = "primary", size = 36 }) {
    const ink = colorOf(color);
    return (
        <View style={[styles.disc, { width: size, height: size, backgroundColor: tint(ink, 0.18) }]}>
            <Icon size={Math.round(size * 0.52)} color={ink} />
        </View>
    );
}

const styles = StyleSheet.create({
    disc: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
