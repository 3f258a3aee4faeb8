import { StyleSheet } from "react-native";

import { colors, radius, tint } from "../../theme/index.js";
import Tag from "../common/Tag.js";

/** A Tag that stays readable on any picture. Its `style` says where it lies. */
export default function OverlayTag({ style, ...tagProps }) {
    return <Tag color="text" style={[styles.tag, style]} {...tagProps} />;
}

const styles = StyleSheet.create({
    tag: {
        position: "absolute",
        borderRadius: radius.pill,
        backgroundColor: tint(colors.page, 0.85),
        pointerEvents: "none",
    },
});
