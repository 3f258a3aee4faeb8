import { memo } from "react";
import { Circle, G, Path } from "react-native-svg";

import { metresPerPoint, pathThrough, toScreen } from "../../../shared/geo/camera.js";
import { ARROW, HALO_OPACITY, mapColors, RING_WIDTH } from "../../theme/mapLook.js";

// Drawn around its own first point, so that panning moves a line without working it out again.
const Stroke = memo(function Stroke({ line: { places, color, width }, scale }) {
    const path = pathThrough({ ...places[0], scale }, places);
    return (
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={path} stroke={color} strokeOpacity={0.1} strokeWidth={width * 3.6} />
            <Path d={path} stroke={mapColors.casing} strokeOpacity={0.55} strokeWidth={width * 1.7} />
            <Path d={path} stroke={color} strokeWidth={width} testID="map-line" />
        </G>
    );
});

function Dot({ dot: { color, ring, size, halo, heading } }) {
    return (
        <>
            {halo && <Circle r={size * 1.5} fill={color} fillOpacity={HALO_OPACITY} />}
            <Circle r={(size + RING_WIDTH) / 2} fill={color} stroke={ring} strokeWidth={RING_WIDTH} />
            {heading !== undefined && <Path {...ARROW} transform={`rotate(${heading})`} />}
        </>
    );
}

/** Circles, lines and dots as `camera` sees them, for an Svg whose origin is its middle. */
export default function MapDrawing({ camera, lines, dots, circles = [] }) {
    function at(place) {
        const { x, y } = toScreen(camera, place);
        return `translate(${x.toFixed(2)} ${y.toFixed(2)})`;
    }

    return (
        <>
            {circles.map((circle, index) => (
                <Circle
                    key={index}
                    transform={at(circle)}
                    r={circle.radiusM / metresPerPoint(camera)}
                    fill={mapColors.zoneFill}
                    stroke={mapColors.zone}
                    strokeWidth={1.5}
                    testID="map-circle"
                />
            ))}
            {lines.map((line) => (
                <G key={line.key} transform={at(line.places[0])}>
                    <Stroke line={line} scale={camera.scale} />
                </G>
            ))}
            {dots.map((dot) => (
                <G key={dot.key} transform={at(dot)}>
                    <Dot dot={dot} />
                </G>
            ))}
        </>
    );
}
