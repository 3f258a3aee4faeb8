import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";

import { regionAround } from "../../../shared/geo/region.js";
import useRecentTracks from "../../hooks/maps/useRecentTracks.js";
import useAction from "../../hooks/useAction.js";
import { getServices } from "../../state/services.js";
import { radius, sizes, space } from "../../theme/index.js";
import { mapColors } from "../../theme/mapLook.js";
import AppText from "../common/AppText.js";
import MapButton from "./MapButton.js";
import TrackMap from "./TrackMap.js";

const ALLOWED = ["foreground", "background"];

/**
 * A TrackMap for choosing places. The athlete finds their way by their recent tracks and their own position; asking
 * for that gives `onFocus` the region around it and `onLocated` the place.
 */
export default function PickingMap({ hint, onFocus, onLocated, ...mapProps }) {
    const { location } = getServices();
    const backdrop = useRecentTracks();
    const [position, setPosition] = useState(null);

    const locate = useAction(async () => {
        const place = await location.currentPosition();
        setPosition(place);
        onFocus(regionAround(place));
        onLocated?.(place);
    });

    // Opening the map asks for no permission, and a failure is worth a message only when the button was pressed.
    const quietly = useAction(
        async () => ALLOWED.includes(await location.access()) && setPosition(await location.currentPosition()),
        { onError: () => setPosition(null) },
    );
    const locateQuietly = useEffectEvent(quietly.run);
    useEffect(() => {
        locateQuietly();
    }, []);

    return (
        <TrackMap
            backdrop={backdrop}
            position={position}
            buttons={
                <MapButton icon={LocateFixed} label="Use my location" disabled={locate.busy} onPress={locate.run} />
            }
            style={styles.map}
            {...mapProps}
        >
            <View style={styles.hintRow}>
                <AppText variant="label" style={styles.hint}>
                    {hint}
                </AppText>
            </View>
        </TrackMap>
    );
}

const styles = StyleSheet.create({
    map: { flex: 1 },
    hintRow: {
        position: "absolute",
        top: space.lg,
        left: space.gutter,
        right: sizes.target + space.xl,
        alignItems: "flex-start",
        pointerEvents: "none",
    },
    hint: {
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radius.lg,
        overflow: "hidden",
        backgroundColor: mapColors.control,
    },
});
