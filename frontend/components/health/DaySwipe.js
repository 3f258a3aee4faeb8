import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { addDays } from "../../../shared/time/days.js";
import { haptic } from "../../utils/haptics.js";

const TURNING_DISTANCE = 50;
const FADING_DISTANCE = 300;

/** Swiping its content to the right shows the day before, and to the left the day after. */
export default function DaySwipe({ day, today, choose, children }) {
    const shift = useSharedValue(0);
    const isToday = day >= today;

    function turn(step) {
        haptic("select");
        choose(addDays(day, step));
    }

    const swipe = Gesture.Pan()
        .activeOffsetX([-16, 16])
        .failOffsetY([-12, 12])
        .onUpdate(({ translationX }) => shift.set(translationX * (isToday && translationX < 0 ? 0.15 : 0.6)))
        .onEnd(({ translationX }, isFinished) => {
            const turns =
                isFinished && (translationX > TURNING_DISTANCE || (!isToday && translationX < -TURNING_DISTANCE));
            if (turns) scheduleOnRN(turn, translationX > 0 ? -1 : 1);
            // The new day comes in from the side opposite to where the old one left.
            shift.set(withSequence(withTiming(turns ? -shift.get() : shift.get(), { duration: 0 }), withTiming(0)));
        });

    const style = useAnimatedStyle(() => ({
        opacity: Math.max(0, 1 - Math.abs(shift.get()) / FADING_DISTANCE),
        transform: [{ translateX: shift.get() }],
    }));

    return (
        <GestureDetector gesture={swipe} touchAction="pan-y">
            <Animated.View style={style}>{children}</Animated.View>
        </GestureDetector>
    );
}
