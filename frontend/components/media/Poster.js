import CloudOff from "lucide-react-native/icons/cloud-off";
import Hourglass from "lucide-react-native/icons/hourglass";
import ImageOff from "lucide-react-native/icons/image-off";
import Play from "lucide-react-native/icons/play";
import { StyleSheet, View } from "react-native";

import { formatDuration } from "../../../shared/units/format.js";
import useMediaRecord from "../../hooks/media/useMediaRecord.js";
import { colors, radius, sizes, space } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import MediaImage from "./MediaImage.js";
import OverlayTag from "./OverlayTag.js";

const ABSENCES = {
    ready: { icon: Hourglass, text: "Still uploading" },
    offline: { icon: CloudOff, text: "Loads when you are back online" },
    denied: { icon: ImageOff, text: "No longer available" },
    error: { icon: ImageOff, text: "Did not load. Tercet keeps trying." },
};

function Absence({ icon: Icon, text, small }) {
    return (
        <>
            <Icon size={sizes.iconLarge} color={colors.secondary} />
            {!small && <AppText color="secondary">{text}</AppText>}
        </>
    );
}

/** An attachment's still picture, which fills its parent. `small` suits a thumbnail. */
export default function Poster({ attachment, small = false }) {
    const { status, data: record } = useMediaRecord(attachment);
    const isVideo = record?.kind === "video";
    return (
        <View style={styles.poster}>
            {record && <MediaImage uri={record.poster} />}
            {!record && status !== "loading" && <Absence small={small} {...ABSENCES[status]} />}
            {isVideo && !small && (
                <View style={styles.play}>
                    <Play size={sizes.iconLarge} color={colors.white} fill={colors.white} />
                </View>
            )}
            {isVideo && (
                <OverlayTag
                    icon={small ? Play : null}
                    label={formatDuration(record.durationSec)}
                    style={small ? styles.nearCorner : styles.corner}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    poster: { flex: 1, alignItems: "center", justifyContent: "center", gap: space.sm, backgroundColor: colors.well },
    play: { padding: space.lg, borderRadius: radius.pill, backgroundColor: colors.backdrop },
    corner: { bottom: space.md, left: space.gutter },
    nearCorner: { bottom: space.xs, left: space.xs },
});
