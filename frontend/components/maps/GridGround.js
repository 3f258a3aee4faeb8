import { Path } from "react-native-svg";

import { toScreen } from "../../../shared/geo/camera.js";
import { mapColors } from "../../theme/mapLook.js";

const WIDEST_CELL = 44;

function ticks(origin, cell, length) {
    const first = origin - Math.ceil((origin + length / 2) / cell) * cell;
    return Array.from({ length: Math.ceil(length / cell) + 1 }, (_, index) => (first + index * cell).toFixed(1));
}

/** A grid that is fixed to the earth, so that a map without streets is seen to move and zoom. */
export default function GridGround({ camera, size: { width, height } }) {
    const cell = camera.scale * 2 ** Math.floor(Math.log2(WIDEST_CELL / camera.scale));
    const origin = toScreen(camera, { lat: 0, lng: 0 });
    const down = ticks(origin.x, cell, width).map((x) => `M${x} ${-height / 2}v${height}`);
    const across = ticks(origin.y, cell, height).map((y) => `M${-width / 2} ${y}h${width}`);
    return <Path d={[...down, ...across].join("")} stroke={mapColors.grid} />;
}
