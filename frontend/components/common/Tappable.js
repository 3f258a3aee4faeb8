import { createContext, useContext, useState } from "react";
import { Pressable, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { haptic as playHaptic } from "../../utils/haptics.js";

const SPRING = { damping: 18, stiffness: 420, mass: 0.6 };
const SpringPressable = Animated.createAnimatedComponent(Pressable);
const InsideButton = createContext(false);

/** True around something that is being dragged, so that letting go of it is not a press. */
export const Dragging = createContext(false);

/**
 * The one pressable. `label` is its accessible name (its text when left out) and `haptic` a kind of haptic or null.
 * A wide row looks better with `bounce={false}`. Give a card that holds other buttons `role="link"`.
 */
export default function Tappable({
    onPress,
    label,
    role = "button",
    haptic = "light",
    bounce = true,
    disabled = false,
    style,
    children,
    ...pressableProps
}) {
    const insideButton = useContext(InsideButton);
    const dragging = useContext(Dragging);
    const [pressed, setPressed] = useState(false);
    const scale = useSharedValue(1);
    const springStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

    function showPressed(isDown) {
        setPressed(isDown);
        if (bounce) scale.set(withSpring(isDown ? 0.96 : 1, SPRING));
    }

    function press(event) {
        if (dragging) return;
        if (haptic) playHaptic(haptic);
        onPress?.(event);
    }

    return (
        <SpringPressable
            // A button may not hold another button.
            role={insideButton && role === "button" ? "link" : role}
            aria-label={label}
            disabled={disabled}
            onPress={press}
            onPressIn={() => showPressed(true)}
            onPressOut={() => showPressed(false)}
            style={[style, pressed && styles.pressed, disabled && styles.disabled, springStyle]}
            {...pressableProps}
        >
            <InsideButton value={insideButton || role === "button"}>{children}</InsideButton>
        </SpringPressable>
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.55 },
});
