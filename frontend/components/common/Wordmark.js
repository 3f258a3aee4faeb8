import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { colors, fontFaces } from "../../theme/index.js";
import AppText from "./AppText.js";

// The same three lines as assets/mark.svg.
const LINES = [
    { path: "M14 10H44", color: colors.text },
    { path: "M9 24H33", color: colors.accent },
    { path: "M4 38H22", color: colors.primary },
];

/** The three-line mark and the name. `size` is the name's font size. */
export default function Wordmark({ size = 22 }) {
    return (
        <View accessible role="img" aria-label="Tercet" style={[styles.row, { gap: size * 0.3 }]}>
            <Svg width={size} height={size} viewBox="0 0 48 48">
                {LINES.map(({ path, color }) => (
                    <Path
                        key={path}
                        d={path}
                        fill="none"
                        stroke={color}
                        strokeWidth={8}
                        strokeLinecap="round"
                        strokeLinejoin="round"
                    />
                ))}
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
