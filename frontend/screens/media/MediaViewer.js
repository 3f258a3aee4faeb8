import { useIsFocused } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ImageOff from "lucide-react-native/icons/image-off";
import { StyleSheet, View } from "react-native";

import MissingActivity from "../../components/activities/MissingActivity.js";
import AppText from "../../components/common/AppText.js";
import EmptyState from "../../components/common/EmptyState.js";
import IconButton from "../../components/common/IconButton.js";
import Screen from "../../components/common/Screen.js";
import FullMedia from "../../components/media/FullMedia.js";
import MediaPager from "../../components/media/MediaPager.js";
import nameOfMedia from "../../components/media/nameOfMedia.js";
import useActivity from "../../hooks/activities/useActivity.js";
import { space } from "../../theme/index.js";

function Steps({ page, count, onPage }) {
    const stepTo = (next) => ({ disabled: next < 0 || next >= count, onPress: () => onPage(next) });
    return (
        <View style={styles.steps}>
            <IconButton filled icon={ChevronLeft} label="Previous" {...stepTo(page - 1)} />
            <AppText variant="cell" aria-live="polite">{`${page + 1} of ${count}`}</AppText>
            <IconButton filled icon={ChevronRight} label="Next" {...stepTo(page + 1)} />
        </View>
    );
}

export default function MediaViewer({ navigation, route }) {
    const isFocused = useIsFocused();
    const result = useActivity(route.params?.activityId);
    if (!result.data) return <MissingActivity title="Photos and videos" back="close" result={result} />;

    const { id: activityId, title, media } = result.data;
    const page = media.indexOf(route.params.mediaId);
    const paging = { page, onPage: (next) => navigation.setParams({ mediaId: media[next] }) };
    return (
        <Screen title={title} back="close" scroll={false}>
            {page < 0 ? (
                <EmptyState icon={ImageOff} title="No longer here" message="This photo or video has been removed." />
            ) : (
                <MediaPager mediaIds={media} {...paging}>
                    {(mediaId) => (
                        <FullMedia
                            attachment={{ activityId, mediaId }}
                            name={nameOfMedia(media, mediaId)}
                            isCurrent={isFocused && mediaId === media[page]}
                        />
                    )}
                </MediaPager>
            )}
            {page >= 0 && media.length > 1 && <Steps count={media.length} {...paging} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    steps: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.xl, padding: space.md },
});
