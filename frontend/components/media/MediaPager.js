import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import useSize from "../../hooks/useSize.js";

/** Pages that fill the parent and swipe sideways. `children(mediaId)` draws one, and only while it is in view. */
export default function MediaPager({ mediaIds, page, onPage, children }) {
    const [size, onLayout] = useSize();
    const [entering, setEntering] = useState(null);
    const scroller = useRef(null);
    const shownPage = useRef(0);
    const x = page * size?.width;

    useEffect(() => {
        if (shownPage.current !== page) scroller.current?.scrollTo({ x, animated: false });
    }, [page, x]);

    function follow({ nativeEvent: { contentOffset, contentSize } }) {
        const position = (contentOffset.x / contentSize.width) * mediaIds.length;
        const nearest = Math.round(position);
        if (!mediaIds[nearest]) return;
        shownPage.current = nearest;
        setEntering(Math.abs(position - nearest) > 0.01 ? nearest + Math.sign(position - nearest) : null);
        if (nearest !== page) onPage(nearest);
    }

    return (
        <View style={styles.pager} onLayout={onLayout}>
            {size && (
                <ScrollView
                    ref={scroller}
                    horizontal
                    pagingEnabled
                    scrollEnabled={mediaIds.length > 1}
                    showsHorizontalScrollIndicator={false}
                    scrollEventThrottle={16}
                    onScroll={follow}
                    onContentSizeChange={() => scroller.current.scrollTo({ x, animated: false })}
                    style={StyleSheet.absoluteFill}
                >
                    {mediaIds.map((mediaId, index) => (
                        <View key={mediaId} style={size}>
                            {(index === page || index === entering) && children(mediaId)}
                        </View>
                    ))}
                </ScrollView>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    pager: { flex: 1 },
});
