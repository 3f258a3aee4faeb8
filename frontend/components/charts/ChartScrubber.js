import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import ChartCursor from "./ChartCursor.js";

/**
 * A sideways drag follows the nearest row and a tap pins one. Chart-kit's own scrubbing is not used, because it
 * takes every touch, so that a page could not be scrolled from a chart.
 */
export default function ChartScrubber({ data, onScrub, ...cursorProps }) {
    const { plot, xAxis } = cursorProps;
    const [chosenX, setChosenX] = useState(null);
    const chosen = chosenX === null ? null : data.find((row) => row.x === chosenX);

    function rowAt(touch) {
        const gapTo = (row) => Math.abs(plot.left + xAxis.shareOf(row.x) * plot.width - touch.x);
        return data.reduce((nearest, row) => (gapTo(row) < gapTo(nearest) ? row : nearest));
    }

    function choose(row) {
        setChosenX(row?.x ?? null);
        onScrub?.(row);
    }

    const drag = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-6, 6])
        .failOffsetY([-12, 12])
        .onUpdate((touch) => choose(rowAt(touch)))
        .onEnd(() => choose(null));
    const tap = Gesture.Tap()
        .runOnJS(true)
        .maxDistance(6)
        .onStart((touch) => choose(rowAt(touch) === chosen ? null : rowAt(touch)));

    return (
        <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
            <View style={StyleSheet.absoluteFill}>{chosen && <ChartCursor row={chosen} {...cursorProps} />}</View>
        </GestureDetector>
    );
}
