import { useNavigation } from "@react-navigation/native";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { StyleSheet } from "react-native";

import liveFigures from "../../../shared/recording/liveFigures.js";
import { formatDistance, formatDuration } from "../../../shared/units/format.js";
import useLiveValue from "../../hooks/recording/useLiveValue.js";
import useTickingNow from "../../hooks/recording/useTickingNow.js";
import useUnits from "../../hooks/session/useUnits.js";
import { useRecordingStore } from "../../state/recordingStore.js";
import { colorOf, colors, radius, shadows, sizes, space, tint } from "../../theme/index.js";
import AppText from "../common/AppText.js";
import SportIcon from "../common/SportIcon.js";
import Tappable from "../common/Tappable.js";
import statusLooks from "./statusLooks.js";

/** A recording folded away above the footer. It renders nothing when there is none. */
export default function RecordingStrip() {
    const recording = useLiveValue("recording");
    return recording && <Strip recording={recording} />;
}

function lookOf({ status, signal }, troubled) {
    if (troubled) return { label: "Needs attention", color: "danger" };
    return status === "recording" && signal === "lost" ? { label: "GPS lost", color: "danger" } : statusLooks[status];
}

function Strip({ recording }) {
    const navigation = useNavigation();
    const units = useUnits();
    const troubled = useRecordingStore((state) => state.writeFailed || state.locationFailed);
    const figures = liveFigures(recording, useTickingNow(recording.startAt));
    const { movingSec, distanceM } = figures.whole;
    const { label, color } = lookOf(figures, troubled);
    const distance = distanceM > 0 ? `  ·  ${formatDistance(distanceM, units, recording.setup.sport)}` : "";

    return (
        <Tappable
            label={`Open recording: ${label}`}
            onPress={() => navigation.navigate("Record")}
            style={[styles.strip, { borderColor: tint(colorOf(color), 0.5) }]}
        >
            <SportIcon sport={figures.sport} color={color} />
            <AppText variant="strong" color={color} numberOfLines={1} style={styles.status}>
                {label}
            </AppText>
            <AppText variant="figureSmall">{formatDuration(movingSec) + distance}</AppText>
            <ChevronUp size={sizes.icon} color={colors.secondary} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    strip: {
        ...shadows.floating,
        minHeight: sizes.control,
        flexDirection: "row",
        alignItems: "center",
        gap: space.sm,
        marginHorizontal: space.md,
        marginBottom: space.sm,
        paddingHorizontal: space.lg,
        borderWidth: 1,
        borderRadius: radius.pill,
        backgroundColor: colors.card,
    },
    status: { flex: 1 },
});
