import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import useSize from "../../hooks/useSize.js";

const AT_REST = { scale: 1, x: 0, y: 0 };
const MOST_ZOOM = 5;

/** Fills its parent. What is between two fingers grows and moves with them, and settles back when they let go. */
export default function PinchToZoom({ children }) {
    const [size, onLayout] = useSize();
    const [middleX, middleY] = [size?.width / 2, size?.height / 2];
    const held = useSharedValue(AT_REST);
    const zoom = useSharedValue(AT_REST);

    const pinch = Gesture.Pinch()
        .onStart(({ focalX, focalY }) => held.set({ x: focalX - middleX, y: focalY - middleY }))
        .onUpdate(({ focalX, focalY, scale: spread, numberOfPointers }) => {
            if (numberOfPointers < 2) return;
            const scale = clamp(spread, 1, MOST_ZOOM);
            zoom.set({ scale, x: focalX - middleX - held.get().x * scale, y: focalY - middleY - held.get().y * scale });
        })
        .onEnd(() => zoom.set(withTiming(AT_REST)));

    const zoomStyle = useAnimatedStyle(() => {
        const { scale, x, y } = zoom.get();
        return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    });

    return (
        <GestureDetector gesture={pinch} touchAction="pan-x">
            <View collapsable={false} style={StyleSheet.absoluteFill} onLayout={onLayout}>
                <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
            </View>
        </GestureDetector>
    );
}
