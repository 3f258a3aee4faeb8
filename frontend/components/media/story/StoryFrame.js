import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from "react-native-svg";

import { colors, sportColors } from "../../../theme/index.js";
import Wordmark from "../../common/Wordmark.js";
import { GRID, useGrid } from "./storyScale.js";

// Story apps lay their own controls over the top and the bottom.
const MARGINS = { paddingTop: 68, paddingBottom: 60, paddingHorizontal: 28, gap: 20 };
const LANES = [150, 186, 222].map((bend) => `M${420 - bend} 640V560a${bend} ${bend} 0 0 1 ${bend} ${-bend}`);
const SHADE = [
    [0, 0.45],
    [0.3, 0],
    [0.42, 0],
    [0.64, 0.72],
    [1, 0.92],
];

function Glow({ id, color }) {
    return (
        <>
            <Defs>
                <RadialGradient id={id} gradientUnits="userSpaceOnUse" cx={30} cy={20} r={520}>
                    <Stop offset={0} stopColor={color} stopOpacity={0.34} />
                    <Stop offset={0.5} stopColor={colors.primary} stopOpacity={0.1} />
                    <Stop offset={1} stopColor={colors.primary} stopOpacity={0.02} />
                </RadialGradient>
            </Defs>
            <Path d={LANES.join("")} fill="none" stroke={colors.accent} strokeOpacity={0.05} strokeWidth={24} />
        </>
    );
}

function Shade({ id }) {
    return (
        <Defs>
            <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
                {SHADE.map(([offset, opacity]) => (
                    <Stop key={offset} offset={offset} stopColor={colors.page} stopOpacity={opacity} />
                ))}
            </LinearGradient>
        </Defs>
    );
}

/** A story's ground, margins and mark: a glow in the sport's colour, or a shaded `picture`. */
export default function StoryFrame({ sport, picture, children }) {
    const grid = useGrid();
    const id = `wash${useId().replace(/\W/g, "")}`;
    return (
        <View style={[styles.frame, grid(GRID)]}>
            {picture}
            <View style={StyleSheet.absoluteFill}>
                <Svg {...grid(GRID)} viewBox={`0 0 ${GRID.width} ${GRID.height}`}>
                    {picture ? <Shade id={id} /> : <Glow id={id} color={sportColors[sport]} />}
                    <Rect {...GRID} fill={`url(#${id})`} />
                </Svg>
            </View>
            <View style={[styles.content, grid(MARGINS)]}>
                {children}
                <Wordmark {...grid({ size: 17 })} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { backgroundColor: colors.page, overflow: "hidden" },
    content: { flex: 1 },
});
