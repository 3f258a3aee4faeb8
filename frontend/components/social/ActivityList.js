import { useIsFocused } from "@react-navigation/native";
import { memo, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import ActivityCard from "../activities/ActivityCard.js";
import Banner from "../common/Banner.js";
import Loaded from "../common/Loaded.js";
import Skeleton from "../common/Skeleton.js";
import CrashBoundary from "../shell/CrashBoundary.js";
import ReactionBar from "./ReactionBar.js";

// No spinner: it would turn for as long as there is more, and a list puts off drawing rows while an animation runs.
const COMING = <Skeleton rows={1} blockHeight={190} />;
const UNREADABLE = <Banner inset message="An activity can't be shown." />;

// Rules cannot check the inside of a list, so another athlete's activity may be malformed.
const Item = memo(function Item({ activity }) {
    return (
        <CrashBoundary fallback={UNREADABLE}>
            <ActivityCard activity={activity} footer={<ReactionBar activity={activity} />} />
        </CrashBoundary>
    );
});

const renderItem = ({ item }) => <Item activity={item} />;

/** Under another screen the cards stand still, or an import would spend most of its time drawing them. */
function useRowsLastSeen(rows) {
    const isFocused = useIsFocused();
    const [seen, setSeen] = useState(rows);
    if (seen !== rows && (isFocused || seen.length === 0)) setSeen(rows);
    return seen;
}

/** Cards with kudos and comments for a `paged` result of activities. Other props go to the FlatList. */
export default function ActivityList({ paged, empty, contentStyle, ...listProps }) {
    const activities = useRowsLastSeen(paged.data);
    return (
        <FlatList
            data={activities}
            renderItem={renderItem}
            initialNumToRender={2}
            windowSize={7}
            onEndReached={paged.loadMore}
            onEndReachedThreshold={2}
            ListEmptyComponent={<Loaded result={paged} skeleton={<Skeleton blockHeight={190} />} empty={empty} />}
            ListFooterComponent={paged.hasMore || paged.loadingMore ? COMING : null}
            contentContainerStyle={[styles.content, contentStyle]}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
});
