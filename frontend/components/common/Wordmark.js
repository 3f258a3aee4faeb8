import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { colors, fontFaces } from "../../theme/index.js";
import AppText from "./AppText.js";

// The same three lines as assets/mark.svg.
const LINES = [
    { path: "M7 7H41", color: colors.text },
    { path: "M7 17.5H11a7.75 7.75 0 0 1 7.75 7.75V41", color: colors.accent },
    { path: "M41 17.5H37a7.75 7.75 0 0 0-7.75 7.75V41", color: colors.primary },
];

/** The three-line mark and the name. `size` is the name's font size. */
export default function Wordmark({ size = 22 }) {
    return (
        <View accessible role="img" aria-label="Tercet" style={[styles.row, { gap: size * 0.3 }]}>
            <Svg width={size} height={size} viewBox="0 0 48 48">
                <G fill="none" strokeWidth={6.5} strokeLinecap="round" transform="translate(3.2 0) skewX(-12)">
                    {LINES.map(({ path, color }) => (
                        <Path key={path} d={path} stroke={color} />
                    ))}
                </G>
            </Svg>
            <AppText allowFontScaling={false} style={[styles.name, { fontSize: size, lineHeight: size * 1.25 }]}>
                Tercet
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center" },
    name: { fontFamily: fontFaces.extraBold, letterSpacing: 0 },
});
