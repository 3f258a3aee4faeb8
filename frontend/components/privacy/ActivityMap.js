import { useNavigation } from "@react-navigation/native";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import { Pressable, StyleSheet, View } from "react-native";

import useActivityTrack from "../../hooks/privacy/useActivityTrack.js";
import { colors, space } from "../../theme/index.js";
import SegmentedControl from "../common/SegmentedControl.js";
import MapButton from "../maps/MapButton.js";
import ActivityTrackMap from "./ActivityTrackMap.js";
import NoZoneNotice from "./NoZoneNotice.js";

const VIEWS = [
    { value: false, label: "Your view" },
    { value: true, label: "As others see it" },
];

/**
 * The map on an activity's page, or of one `leg`. It lies still, so that the page scrolls over it, and opens at full
 * size. `onChangeView` gives the owner a switch for `asOthers`.
 */
export default function ActivityMap({ activity, leg = null, marker, asOthers = false, onChangeView }) {
    const navigation = useNavigation();
    const shown = useActivityTrack(activity, { asOthers, leg });
    if (shown.status === "none") return null;

    const params = {
        activityId: activity.id,
        ...(asOthers && { view: "others" }),
        ...(leg !== null && { leg: String(leg) }),
    };
    const isOwnAndShared = Boolean(onChangeView) && activity.listed;
    const enlarge = () => navigation.navigate("ActivityFullMap", params);

    return (
        <View style={styles.band}>
            <ActivityTrackMap
                shown={shown}
                marker={marker}
                interactive={false}
                buttons={<MapButton icon={Maximize2} label="Open the full map" onPress={enlarge} />}
                style={styles.map}
            >
                <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={enlarge} />
            </ActivityTrackMap>
            {isOwnAndShared && (
                <SegmentedControl
                    label="Whose view"
                    options={VIEWS}
                    value={asOthers}
                    onChange={onChangeView}
                    style={styles.views}
                />
            )}
            {isOwnAndShared && !activity.hideMap && <NoZoneNotice inset />}
        </View>
    );
}

const styles = StyleSheet.create({
    band: { marginBottom: space.betweenBands, backgroundColor: colors.card },
    map: { height: 280 },
    views: { marginHorizontal: space.gutter, marginVertical: space.sm },
});
