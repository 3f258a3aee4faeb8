import Svg from "react-native-svg";

import { cameraFor, zoomed } from "../../../../shared/geo/camera.js";
import { regionOf } from "../../../../shared/geo/region.js";
import MapDrawing from "../../maps/MapDrawing.js";
import { linesOf } from "../../maps/mapMarks.js";
import { useGrid } from "./storyScale.js";

// Drawn this large whatever its size on screen, because a path keeps only whole points apart.
const SIDE = 900;
// Takes up most of the room that a map leaves around a track.
const CLOSER = 1.22;

/** A track's lines alone, in a square of `side` on the grid. */
export default function StoryTrack({ track, color, side, stroke }) {
    const size = useGrid()({ width: side, height: side });
    if (track.length === 0) return null;
    const camera = zoomed(cameraFor(regionOf(track), { width: SIDE, height: SIDE }), CLOSER);
    const lines = linesOf("track", track, { color, width: (stroke * SIDE) / side });
    return (
        <Svg {...size} viewBox={`${-SIDE / 2} ${-SIDE / 2} ${SIDE} ${SIDE}`}>
            <MapDrawing camera={camera} lines={lines} dots={[]} />
        </Svg>
    );
}
