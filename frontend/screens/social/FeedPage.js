import { useScrollToTop } from "@react-navigation/native";
import { memo, useRef, useState } from "react";
import { FlatList, RefreshControl, StyleSheet, View } from "react-native";
import ActivityCard from "../../components/activities/ActivityCard.js";
import ChipRow from "../../components/common/ChipRow.js";
import Loaded from "../../components/common/Loaded.js";
import OfflineBanner from "../../components/common/OfflineBanner.js";
import Skeleton from "../../components/common/Skeleton.js";
import Spinner from "../../components/common/Spinner.js";
import EmptyFeed from "../../components/social/feed/EmptyFeed.js";
import FeedTopBar from "../../components/social/feed/FeedTopBar.js";
import SortMenu from "../../components/social/feed/SortMenu.js";
import ReactionBar from "../../components/social/ReactionBar.js";
import useFeed from "../../hooks/social/useFeed.js";
import { colors, sizes, space } from "../../theme/index.js";

const PERIODS = [
    { value: null, label: "All time" },
    { value: 7, label: "7 days" },
    { value: 30, label: "30 days" },
    { value: 365, label: "Year" },
];

const FeedItem = memo(function FeedItem({ activity }) {
    return <ActivityCard activity={activity} footer={<ReactionBar activity={activity} />} />;
});

const renderItem = ({ item }) => <FeedItem activity={item} />;

export default function FeedPage() {
    const [{ sort, days }, setSelection] = useState({ sort: "newest", days: null });
    const [isChoosingSort, setIsChoosingSort] = useState(false);
    const feed = useFeed({ sort, days });
    const list = useRef(null);
    useScrollToTop(list);

    const choosePeriod = (chosen) => setSelection({ sort, days: chosen });

    function chooseSort(chosen) {
        setIsChoosingSort(false);
        if (chosen !== sort) setSelection({ sort: chosen, days: null });
    }

    return (
        <View style={styles.page}>
            <FeedTopBar sort={sort} isChoosingSort={isChoosingSort} onChooseSort={() => setIsChoosingSort(true)} />
            <OfflineBanner />
            {sort === "reactions" && (
                <ChipRow inset label="Period" options={PERIODS} value={days} onChange={choosePeriod} />
            )}
            <FlatList
                key={`${sort} ${days}`}
                ref={list}
                role="feed"
                data={feed.data}
                renderItem={renderItem}
                initialNumToRender={3}
                windowSize={7}
                onEndReached={feed.loadMore}
                onEndReachedThreshold={2}
                refreshControl={
                    <RefreshControl refreshing={feed.refreshing} onRefresh={feed.refresh} tintColor={colors.primary} />
                }
                ListEmptyComponent={
                    <Loaded
                        result={feed}
                        skeleton={<Skeleton blockHeight={190} />}
                        empty={<EmptyFeed days={days} onShowAllTime={() => choosePeriod(null)} />}
                    />
                }
                ListFooterComponent={feed.hasMore ? <Spinner style={styles.more} /> : null}
                contentContainerStyle={styles.content}
            />
            {isChoosingSort && <SortMenu sort={sort} onChoose={chooseSort} />}
        </View>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    content: { flexGrow: 1, paddingTop: space.xs, paddingBottom: sizes.footerClearance },
    more: { padding: space.xl },
});
