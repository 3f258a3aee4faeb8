import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { sum } from "../../../../shared/arithmetic.js";
import { mainSetText } from "../../../../shared/coaching/describe.js";
import { profileOf } from "../../../../shared/coaching/profile.js";
import useUnits from "../../../hooks/session/useUnits.js";
import useSize from "../../../hooks/useSize.js";
import { lapZoneColors } from "../../../theme/index.js";

const UNTIMED_SEC = 180;
const WIDEST_GAP = 2;

function barsOf(workout, { width, height }) {
    const profile = profileOf(workout);
    const seconds = profile.map(({ durationSec }) => durationSec || UNTIMED_SEC);
    const scale = width / sum(seconds);
    let left = 0;
    return profile.map(({ kind, zone }, index) => {
        const [x, room, tall] = [left, seconds[index] * scale, (height * (zone + 0.4)) / 5.4];
        left += room;
        const gap = Math.min(WIDEST_GAP, room / 4);
        return { x, y: height - tall, width: room - gap, height: tall, rx: gap * 1.5, fill: lapZoneColors[kind] };
    });
}

/** A bar for each step: wider is longer and taller is harder. */
export default function ProfileChart({ workout, height = 72, width }) {
    const [size, onLayout] = useSize();
    const label = `Workout profile: ${mainSetText(workout, useUnits())}`;
    return (
        <View accessible role="img" aria-label={label} onLayout={onLayout} style={{ height, width }}>
            {size && (
                <Svg {...size}>
                    {barsOf(workout, size).map((bar, index) => (
                        <Rect key={index} {...bar} />
                    ))}
                </Svg>
            )}
        </View>
    );
}
