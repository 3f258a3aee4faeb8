import { PixelRatio, StyleSheet, View } from "react-native";

import useSize from "../../../hooks/useSize.js";
import { colors, radius } from "../../../theme/index.js";
import Story from "./Story.js";
import { GRID, STORY_PIXELS } from "./storyScale.js";

/**
 * The story as large as fits, under any `notice`. `captureRef` gets a second copy, out of sight and at the image's own
 * size, because a capture of the preview would be enlarged and blurred.
 */
export default function StoryPreview({ story, notice, captureRef, onPhotoShown }) {
    const [size, onLayout] = useSize();
    return (
        <View style={styles.room} onLayout={onLayout}>
            <View aria-hidden style={styles.unseen}>
                <View ref={captureRef} collapsable={false}>
                    <Story {...story} width={STORY_PIXELS.width / PixelRatio.get()} onPhotoShown={onPhotoShown} />
                </View>
            </View>
            {size && (
                <View style={styles.card}>
                    <View accessible role="img" aria-label="Preview of the story">
                        <Story {...story} width={Math.min(size.width, (size.height * GRID.width) / GRID.height)} />
                    </View>
                    {notice && <View style={[StyleSheet.absoluteFill, styles.notice]}>{notice}</View>}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    room: { flex: 1, alignItems: "center", justifyContent: "center" },
    unseen: { position: "absolute", bottom: 0, left: -2 * STORY_PIXELS.width },
    card: {
        position: "absolute",
        borderRadius: radius.lg,
        borderWidth: 1,
        borderColor: colors.hairline,
        overflow: "hidden",
    },
    notice: { justifyContent: "center", backgroundColor: colors.card },
});
