import { useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { mapColors } from "../../theme/mapLook.js";

/** A softly lit dark ground of `size`, with the origin in its middle. */
export default function MapCanvas({ size: { width, height }, children }) {
    const light = `light${useId().replace(/\W/g, "")}`;
    const [left, top] = [-width / 2, -height / 2];
    return (
        <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`} style={styles.canvas}>
            <Defs>
                <RadialGradient id={light} cx="50%" cy="45%" r="70%">
                    <Stop offset={0} stopColor={mapColors.groundLit} />
                    <Stop offset={1} stopColor={mapColors.ground} />
                </RadialGradient>
            </Defs>
            <Rect x={left} y={top} width={width} height={height} fill={`url(#${light})`} />
            {children}
        </Svg>
    );
}

const styles = StyleSheet.create({
    canvas: { position: "absolute", pointerEvents: "none" },
});
