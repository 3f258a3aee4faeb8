import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "../../theme/index.js";
import Tappable from "../common/Tappable.js";
import MediaPager from "./MediaPager.js";
import nameOfMedia from "./nameOfMedia.js";
import OverlayTag from "./OverlayTag.js";
import Poster from "./Poster.js";
import UploadProgress from "./UploadProgress.js";

/** An activity's photos and videos, from edge to edge of its card or band. Only the one in view is read. */
export default function MediaStrip({ activity: { id: activityId, media } }) {
    const navigation = useNavigation();
    const [reached, setReached] = useState(0);
    const page = Math.min(reached, media.length - 1);
    if (media.length === 0) return null;

    return (
        <View role="group" aria-label="Photos and videos">
            <View style={styles.frame}>
                <MediaPager mediaIds={media} page={page} onPage={setReached}>
                    {(mediaId) => (
                        <Tappable
                            label={nameOfMedia(media, mediaId)}
                            bounce={false}
                            onPress={() => navigation.navigate("MediaViewer", { activityId, mediaId })}
                            style={styles.page}
                        >
                            <Poster attachment={{ activityId, mediaId }} />
                        </Tappable>
                    )}
                </MediaPager>
                {media.length > 1 && <OverlayTag label={`${page + 1} / ${media.length}`} style={styles.count} />}
            </View>
            <UploadProgress mediaIds={media} style={styles.progress} />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { height: 280, marginHorizontal: -space.gutter },
    page: { flex: 1 },
    count: { top: space.md, right: space.gutter },
    progress: { marginTop: space.md },
});
