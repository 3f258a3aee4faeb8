import { Image, StyleSheet, View } from "react-native";

import StoryFrame from "./StoryFrame.js";
import { StoryWidth } from "./storyScale.js";
import StorySplits from "./StorySplits.js";
import StoryStats from "./StoryStats.js";
import StoryTitle from "./StoryTitle.js";
import StoryTrack from "./StoryTrack.js";

function RouteStory({ activity, cut: { track, color } }) {
    return (
        <StoryFrame sport={activity.sport}>
            <StoryTitle activity={activity} />
            <View style={styles.middle}>
                <StoryTrack track={track} color={color} side={288} stroke={4} />
            </View>
            <StoryStats activity={activity} />
        </StoryFrame>
    );
}

function PhotoStory({ activity, cut: { track }, photoUri, onPhotoShown }) {
    // Android's fade would be caught half-way.
    const picture = photoUri && (
        <Image source={{ uri: photoUri }} fadeDuration={0} onLoad={onPhotoShown} style={StyleSheet.absoluteFill} />
    );
    return (
        <StoryFrame sport={activity.sport} picture={picture}>
            <View style={styles.corner}>
                <StoryTrack track={track} color="white" side={96} stroke={2.2} />
            </View>
            <StoryTitle activity={activity} color="text" />
            <StoryStats activity={activity} />
        </StoryFrame>
    );
}

function SplitsStory({ activity }) {
    return (
        <StoryFrame sport={activity.sport}>
            <StoryTitle activity={activity} />
            <StorySplits activity={activity} />
        </StoryFrame>
    );
}

function FiguresStory({ activity }) {
    return (
        <StoryFrame sport={activity.sport}>
            <StoryTitle activity={activity} />
            <StoryStats stacked activity={activity} />
        </StoryFrame>
    );
}

const LAYOUTS = { splits: SplitsStory, route: RouteStory, photo: PhotoStory, figures: FiguresStory };

/** A story image, `width` points wide. `cut` is the track as others see it. */
export default function Story({ layout, width, ...content }) {
    const Layout = LAYOUTS[layout];
    return (
        <StoryWidth value={width}>
            <Layout {...content} />
        </StoryWidth>
    );
}

const styles = StyleSheet.create({
    middle: { flex: 1, alignItems: "center", justifyContent: "center" },
    corner: { flex: 1, alignItems: "flex-end" },
});
