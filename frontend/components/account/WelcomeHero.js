import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import { colors, space } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import Wordmark from "../common/Wordmark.js";

const BEND = { x: 150, y: 0 };

// Three lanes round a track's bend, each with an athlete at `degrees` along it.
const LANES = [
    { radius: 110, degrees: 58, color: colors.text },
    { radius: 150, degrees: 40, color: colors.accent },
    { radius: 190, degrees: 24, color: colors.primary },
];

function Lane({ radius, degrees, color }) {
    const angle = (degrees * Math.PI) / 180;
    const athlete = { cx: BEND.x + radius * Math.cos(angle), cy: BEND.y + radius * Math.sin(angle) };
    const intoBend = `M-200 ${BEND.y + radius}H${BEND.x}A${radius} ${radius} 0 0 0`;
    return (
        <G fill="none" stroke={color} strokeWidth={10} strokeLinecap="round">
            <Path d={`${intoBend} ${BEND.x + radius} ${BEND.y}V-400`} opacity={0.12} />
            <Path d={`${intoBend} ${athlete.cx} ${athlete.cy}`} />
            <Circle {...athlete} r={9} fill={colors.page} strokeWidth={6} />
        </G>
    );
}

export default function WelcomeHero() {
    return (
        <View style={styles.hero}>
            <View aria-hidden style={styles.picture}>
                <Svg
                    style={StyleSheet.absoluteFill}
                    width="100%"
                    height="100%"
                    viewBox="0 -200 390 430"
                    preserveAspectRatio="xMidYMax slice"
                >
                    <Defs>
                        <LinearGradient id="laneFade" x1="0" y1="0" x2="1" y2="0">
                            <Stop offset="0" stopColor={colors.page} stopOpacity={0.95} />
                            <Stop offset="1" stopColor={colors.page} stopOpacity={0} />
                        </LinearGradient>
                    </Defs>
                    <G transform="rotate(-10 195 190)">
                        {LANES.map((lane) => (
                            <Lane key={lane.radius} {...lane} />
                        ))}
                    </G>
                    <Rect x={0} y={-200} width={210} height={430} fill="url(#laneFade)" />
                </Svg>
            </View>
            <Wordmark size={38} />
            <AppText variant="paragraph" color="secondary">
                Every sport you do, in one training log.
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    hero: { flexGrow: 1, gap: space.xs },
    picture: { flexGrow: 1, minHeight: 60, marginHorizontal: -space.gutter, marginTop: -space.md, overflow: "hidden" },
});
