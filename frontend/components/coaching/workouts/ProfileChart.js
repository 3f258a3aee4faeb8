import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { workoutSummary } from "../../../../shared/coaching/describe.js";
import { profileOf } from "../../../../shared/coaching/profile.js";
import useSize from "../../../hooks/maps/useSize.js";
import useUnits from "../../../hooks/session/useUnits.js";
import { lapZoneColors } from "../../../theme/index.js";

const UNTIMED_SEC = 180;
const WIDEST_GAP = 2;

function barsOf(workout, { width, height }) {
    const profile = profileOf(workout);
    const seconds = profile.map(({ durationSec }) => durationSec || UNTIMED_SEC);
    const scale = width / seconds.reduce((sum, value) => sum + value, 0);
    let left = 0;
    return profile.map(({ kind, zone }, index) => {
        const [x, room, tall] = [left, seconds[index] * scale, (height * (zone + 0.4)) / 5.4];
        left += room;
        const gap = Math.min(WIDEST_GAP, room / 4);
        return { x, y: height - tall, width: room - gap, height: tall, rx: gap * 1.5, fill: lapZoneColors[kind] };
    });
}

/** A bar for each step: wider is longer and taller is harder. With a `position`, the other steps are dimmed. */
export default function ProfileChart({ workout, height = 72, width, position }) {
    const [size, onLayout] = useSize();
    const label = `Workout profile: ${workoutSummary(workout, useUnits())}`;
    return (
        <View accessible role="img" aria-label={label} onLayout={onLayout} style={{ height, width }}>
            {size && (
                <Svg {...size}>
                    {barsOf(workout, size).map((bar, index) => (
                        <Rect key={index} {...bar} opacity={(position ?? index) === index ? 1 : 0.3} />
                    ))}
                </Svg>
            )}
        </View>
    );
}
