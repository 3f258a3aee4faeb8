import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { colorOf } from "../../theme/index.js";

const INSET = 4;

/** The shape of `values` (null is a gap), with a dot on the last. Without a `label` it counts as decoration. */
export default function Sparkline({ values, label, color = "blue", width = 72, height = 28 }) {
    const known = values.filter(Number.isFinite);
    if (known.length === 0) return null;

    const [low, high] = [Math.min(...known), Math.max(...known)];
    const points = values.flatMap((value, index) => {
        if (!Number.isFinite(value)) return [];
        const x = INSET + (width - 2 * INSET) * (values.length > 1 ? index / (values.length - 1) : 1);
        const y = INSET + (height - 2 * INSET) * (high > low ? (high - value) / (high - low) : 0.5);
        return { x, y, joined: Number.isFinite(values[index - 1]) };
    });
    const path = points.map(({ x, y, joined }) => (joined ? `L${x} ${y}` : `M${x} ${y}h0.01`)).join("");
    const ink = colorOf(color);

    return (
        <View {...(label ? { accessible: true, role: "img", "aria-label": label } : { "aria-hidden": true })}>
            <Svg width={width} height={height}>
                <Path d={path} fill="none" stroke={ink} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" />
                <Circle cx={points.at(-1).x} cy={points.at(-1).y} r={3} fill={ink} />
            </Svg>
        </View>
    );
}
