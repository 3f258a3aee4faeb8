import { memo, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { cameraFor } from "../../../shared/geo/camera.js";
import { regionOf } from "../../../shared/geo/region.js";
import useSize from "../../hooks/useSize.js";
import GridGround from "./GridGround.js";
import MapCanvas from "./MapCanvas.js";
import MapDrawing from "./MapDrawing.js";
import { mapColors } from "../../theme/mapLook.js";
import { endDots, linesOf } from "./mapMarks.js";

const THUMBNAIL_WIDTH = 100;
const END_SIZE = 8;

/** A still drawing of a track that fills its parent. `color` is one colour, or a list with one for each line. */
function TrackPicture({ track, color = "accent", ends = true }) {
    const [size, onLayout] = useSize();
    const region = useMemo(() => regionOf(track), [track]);
    const camera = size && region && cameraFor(region, size);
    const isThumbnail = size?.width < THUMBNAIL_WIDTH;

    return (
        <View accessible role="img" aria-label="Picture of the route" style={styles.picture} onLayout={onLayout}>
            {camera && (
                <MapCanvas size={size}>
                    {!isThumbnail && <GridGround camera={camera} size={size} />}
                    <MapDrawing
                        camera={camera}
                        lines={linesOf("track", track, { color, width: isThumbnail ? 1.8 : 2.8 })}
                        dots={ends && !isThumbnail ? endDots(track).map((dot) => ({ ...dot, size: END_SIZE })) : []}
                    />
                </MapCanvas>
            )}
        </View>
    );
}

export default memo(TrackPicture);

const styles = StyleSheet.create({
    picture: { flexGrow: 1, alignSelf: "stretch", overflow: "hidden", backgroundColor: mapColors.ground },
});
