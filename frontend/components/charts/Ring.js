import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { colorOf, colors } from "../../theme/index.js";
import filledShare from "./filledShare.js";

/** Fills clockwise to `share` (0 to 1) around its children. `label` should say the figures that they show. */
export default function Ring({ share, label, color = "primary", size = 139, stroke = size * 0.08, children }) {
    const { filled, meterProps } = filledShare(share, label);
    const centre = size / 2;
    const circle = { cx: centre, cy: centre, r: (size - stroke) / 2, fill: "none", strokeWidth: stroke };
    const length = 2 * Math.PI * circle.r;

    return (
        <View style={{ width: size, height: size }} {...meterProps}>
            <Svg width={size} height={size}>
                <Circle {...circle} stroke={colors.track} />
                {filled > 0 && (
                    <Circle
                        {...circle}
                        stroke={colorOf(color)}
                        strokeLinecap="round"
                        strokeDasharray={[filled * length, length]}
                        transform={`rotate(-90 ${centre} ${centre})`}
                    />
                )}
            </Svg>
            <View style={[StyleSheet.absoluteFill, styles.centre]}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    centre: { alignItems: "center", justifyContent: "center" },
});
