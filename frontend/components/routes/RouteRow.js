import { StyleSheet, View } from "react-native";

import { SPORTS } from "../../../shared/sports.js";
import { formatDistance, formatElevation } from "../../../shared/units/format.js";
import useDecodedTrack from "../../hooks/maps/useDecodedTrack.js";
import useUnits from "../../hooks/session/useUnits.js";
import { radius } from "../../theme/index.js";
import { mapColors } from "../../theme/mapLook.js";
import LinkRow from "../common/LinkRow.js";
import TrackPicture from "../maps/TrackPicture.js";

export default function RouteRow({ route, ...rowProps }) {
    const units = useUnits();
    const preview = useDecodedTrack(route.previewPolyline);
    const facts = [
        SPORTS[route.sport]?.label,
        formatDistance(route.distanceM, units),
        route.elevGainM > 0 && `${formatElevation(route.elevGainM, units)} up`,
        route.pending && "Waiting to sync",
    ].filter(Boolean);

    return (
        <LinkRow
            label={[route.name, ...facts].join(", ")}
            title={route.name}
            subtitle={facts.join(" · ")}
            leading={
                <View aria-hidden style={styles.thumbnail}>
                    <TrackPicture track={preview} color={mapColors.route} />
                </View>
            }
            {...rowProps}
        />
    );
}

const styles = StyleSheet.create({
    thumbnail: { width: 64, height: 64, borderRadius: radius.md, overflow: "hidden" },
});
