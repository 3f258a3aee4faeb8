import { memo } from "react";
import { StyleSheet, View } from "react-native";

import liveTrack from "../../../../shared/recording/liveTrack.js";
import useDecodedTrack from "../../../hooks/maps/useDecodedTrack.js";
import { space } from "../../../theme/index.js";
import AppText from "../../common/AppText.js";
import TrackMap from "../../maps/TrackMap.js";

function LiveMap({ recording }) {
    const route = useDecodedTrack(recording.setup.route?.trackPolyline ?? "");
    const track = liveTrack(recording);
    const position = track.at(-1)?.at(-1);

    if (position || route.length > 0)
        return <TrackMap track={track} route={route} position={position} follow style={styles.map} />;
    return (
        <View style={[styles.map, styles.waiting]}>
            <AppText color="secondary" align="center">
                The map appears with the first GPS fix. Open sky helps.
            </AppText>
        </View>
    );
}

// The timer and the sensors change several times a second, and the track only when the athlete has moved.
export default memo(
    LiveMap,
    (before, after) => before.lastMove === after.lastMove && before.recording.setup === after.recording.setup,
);

const styles = StyleSheet.create({
    map: { flexGrow: 20, minHeight: 132 },
    waiting: { justifyContent: "center", padding: space.xxl },
});
