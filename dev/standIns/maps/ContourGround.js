import { memo } from "react";
import { G, Path } from "react-native-svg";

import { toScreen } from "../../../shared/geo/camera.js";
import { contourTile, TILE_CELLS } from "./contours.js";

const WIDEST_TILE = 300;

const Tile = memo(function Tile({ column, row, zoom }) {
    const { wood, minor, major } = contourTile(column, row, zoom);
    return (
        <>
            <Path d={wood} fill="#3FD396" fillOpacity={0.04} />
            <Path d={minor} stroke="#9DBBE0" strokeOpacity={0.09} vectorEffect="non-scaling-stroke" />
            <Path d={major} stroke="#9DBBE0" strokeOpacity={0.19} vectorEffect="non-scaling-stroke" />
        </>
    );
});

function tilesAcross(origin, tile, length) {
    const [first, last] = [-length / 2, length / 2].map((edge) => Math.floor((edge - origin) / tile));
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export default function ContourGround({ camera, size }) {
    const zoom = Math.ceil(Math.log2(camera.scale / WIDEST_TILE));
    const tile = camera.scale / 2 ** zoom;
    const origin = toScreen(camera, { lat: 0, lng: 0 });
    return tilesAcross(origin.y, tile, size.height).flatMap((row) =>
        tilesAcross(origin.x, tile, size.width).map((column) => (
            <G
                key={`${zoom} ${column} ${row}`}
                transform={`translate(${origin.x + column * tile} ${origin.y + row * tile}) scale(${tile / TILE_CELLS})`}
            >
                <Tile column={column} row={row} zoom={zoom} />
            </G>
        )),
    );
}
