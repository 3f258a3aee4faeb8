import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useImperativeHandle, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { cameraFor, fromScreen, panned, zoomed } from "../../../shared/geo/camera.js";
import useSize from "../../hooks/useSize.js";
import { space } from "../../theme/index.js";
import GridGround from "./GridGround.js";
import MapButton from "./MapButton.js";
import MapCanvas from "./MapCanvas.js";
import MapDrawing from "./MapDrawing.js";
import ScaleBar from "./ScaleBar.js";

const TAP_SLOP = 10;

/** A map view that needs no map service. It takes the props of the MapView service, and `ref` offers `zoomBy`. */
export default function DrawnMap({ region, interactive, onPick, onMove, Ground = GridGround, ref, ...marks }) {
    const [size, onLayout] = useSize();
    const [moved, setMoved] = useState(null);
    const cameraAfter = (move) => (move?.region === region ? move.camera : cameraFor(region, size));
    const camera = size && cameraAfter(moved);
    const fromMiddle = (x, y) => ({ x: x - size.width / 2, y: y - size.height / 2 });

    function move(change) {
        setMoved((last) => ({ region, camera: change(cameraAfter(last)) }));
        onMove();
    }

    const zoomBy = (factor, focus) => move((from) => zoomed(from, factor, focus));
    useImperativeHandle(ref, () => ({ zoomBy }));

    const pan = Gesture.Pan()
        .runOnJS(true)
        .minDistance(TAP_SLOP)
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => move((from) => panned(from, { x: changeX, y: changeY })));
    const pinch = Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange, focalX, focalY }) => zoomBy(scaleChange, fromMiddle(focalX, focalY)));
    const tap = Gesture.Tap()
        .runOnJS(true)
        .maxDistance(TAP_SLOP)
        .onEnd(({ x, y }, succeeded) => succeeded && onPick?.(fromScreen(camera, fromMiddle(x, y))));

    const picture = camera && (
        <View collapsable={false} style={StyleSheet.absoluteFill}>
            <MapCanvas size={size}>
                <Ground camera={camera} size={size} />
                <MapDrawing camera={camera} {...marks} />
            </MapCanvas>
            <ScaleBar camera={camera} />
        </View>
    );

    return (
        <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
            {camera && interactive ? (
                <>
                    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
                        {picture}
                    </GestureDetector>
                    <View style={styles.zoom}>
                        <MapButton icon={Minus} label="Zoom out" onPress={() => zoomBy(0.5)} />
                        <MapButton icon={Plus} label="Zoom in" onPress={() => zoomBy(2)} />
                    </View>
                </>
            ) : (
                picture
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    zoom: { position: "absolute", right: space.md, bottom: space.md, flexDirection: "row", gap: space.sm },
});
