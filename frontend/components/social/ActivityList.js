import { memo } from "react";
import { FlatList, StyleSheet } from "react-native";
import { space } from "../../theme/index.js";
import ActivityCard from "../activities/ActivityCard.js";
import Banner from "../common/Banner.js";
import Loaded from "../common/Loaded.js";
import Skeleton from "../common/Skeleton.js";
import Spinner from "../common/Spinner.js";
import CrashBoundary from "../shell/CrashBoundary.js";
import ReactionBar from "./ReactionBar.js";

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

/** Cards with kudos and comments for a `paged` result of activities. Other props go to the FlatList. */
export default function ActivityList({ paged, empty, contentStyle, ...listProps }) {
    return (
        <FlatList
            data={paged.data}
            renderItem={renderItem}
            initialNumToRender={2}
            windowSize={7}
            onEndReached={paged.loadMore}
            onEndReachedThreshold={2}
            ListEmptyComponent={<Loaded result={paged} skeleton={<Skeleton blockHeight={190} />} empty={empty} />}
            ListFooterComponent={paged.hasMore || paged.loadingMore ? <Spinner style={styles.more} /> : null}
            contentContainerStyle={[styles.content, contentStyle]}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
    more: { padding: space.xl },
});
