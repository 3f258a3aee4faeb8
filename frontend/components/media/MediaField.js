import ImagePlus from "lucide-react-native/icons/image-plus";
import X from "lucide-react-native/icons/x";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { LONGEST_VIDEO_SEC, MOST } from "../../../shared/media/attachments.js";
import { colors, radius, sizes, space, tint } from "../../theme/index.js";
import Ring from "../charts/Ring.js";
import AppText from "../common/AppText.js";
import Tappable from "../common/Tappable.js";
import FieldFrame from "../forms/FieldFrame.js";
import nameOfMedia from "./nameOfMedia.js";
import Poster from "./Poster.js";

const LABEL = "Photos and videos";
const HINT = `Up to ${MOST.photo} photos, and ${MOST.video} videos of ${LONGEST_VIDEO_SEC} seconds. Location tags are removed.`;

function Tile({ closeLabel, onClose, children }) {
    return (
        <View style={styles.cell}>
            <View style={styles.tile}>{children}</View>
            {onClose && (
                <Tappable label={closeLabel} onPress={onClose} style={styles.close}>
                    <View style={styles.closeDisc}>
                        <X size={sizes.iconSmall} color={colors.white} />
                    </View>
                </Tappable>
            )}
        </View>
    );
}

/** A form's `media`. `attaching` comes from useAttaching, and `activityId` is that of an activity saved before. */
export default function MediaField({ control, attaching: { share, refusals, add, remove, stop }, activityId }) {
    const mediaIds = useWatch({ control, name: "media" });
    return (
        <FieldFrame label={LABEL} hint={HINT} error={refusals.join("\n")}>
            <View role="group" aria-label={LABEL} style={styles.grid}>
                {mediaIds.map((mediaId) => (
                    <Tile
                        key={mediaId}
                        closeLabel={`Remove ${nameOfMedia(mediaIds, mediaId).toLowerCase()}`}
                        onClose={() => remove(mediaId)}
                    >
                        <Poster small attachment={{ activityId, mediaId }} />
                    </Tile>
                ))}
                {share !== null && (
                    <Tile closeLabel="Stop preparing" onClose={stop}>
                        <View style={styles.centred}>
                            <Ring share={share} label="Preparing" size={32} stroke={4} />
                        </View>
                    </Tile>
                )}
                {share === null && mediaIds.length < MOST.photo + MOST.video && (
                    <Tile>
                        <Tappable label="Add photos or videos" onPress={() => add()} style={styles.centred}>
                            <ImagePlus size={sizes.iconLarge} color={colors.accent} />
                            <AppText variant="label" color="accent">
                                Add
                            </AppText>
                        </Tappable>
                    </Tile>
                )}
            </View>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -space.xs },
    cell: { width: "25%", aspectRatio: 1, padding: space.xs },
    tile: {
        flex: 1,
        borderWidth: sizes.hairline,
        borderColor: colors.hairline,
        borderRadius: radius.md,
        overflow: "hidden",
        backgroundColor: colors.well,
    },
    centred: { flex: 1, alignItems: "center", justifyContent: "center", gap: space.xs },
    close: {
        position: "absolute",
        top: 0,
        right: 0,
        width: sizes.target,
        height: sizes.target,
        alignItems: "flex-end",
        padding: space.sm,
    },
    closeDisc: { padding: space.xs, borderRadius: radius.pill, backgroundColor: tint(colors.page, 0.85) },
});
