import { useScrollToTop } from "@react-navigation/native";
import { useRef, useState } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import ChipRow from "../../components/common/ChipRow.js";
import OfflineBanner from "../../components/common/OfflineBanner.js";
import RaceDayBanner from "../../components/races/RaceDayBanner.js";
import ActivityList from "../../components/social/ActivityList.js";
import EmptyFeed from "../../components/social/feed/EmptyFeed.js";
import FeedTopBar from "../../components/social/feed/FeedTopBar.js";
import SortMenu from "../../components/social/feed/SortMenu.js";
import ReconnectBanner from "../../components/watch/ReconnectBanner.js";
import useFeed from "../../hooks/social/useFeed.js";
import { colors, sizes, space } from "../../theme/index.js";

const PERIODS = [
    { value: null, label: "All time" },
    { value: 7, label: "7 days" },
    { value: 30, label: "30 days" },
    { value: 365, label: "Year" },
];

const Banners = () => (
    <>
        <ReconnectBanner />
        <RaceDayBanner />
    </>
);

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
            <ActivityList
                key={`${sort} ${days}`}
                ref={list}
                role="feed"
                paged={feed}
                empty={<EmptyFeed days={days} onShowAllTime={() => choosePeriod(null)} />}
                ListHeaderComponent={Banners}
                refreshControl={
                    <RefreshControl refreshing={feed.refreshing} onRefresh={feed.refresh} tintColor={colors.primary} />
                }
                contentStyle={styles.content}
            />
            {isChoosingSort && <SortMenu sort={sort} onChoose={chooseSort} />}
        </View>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    content: { paddingTop: space.xs, paddingBottom: sizes.footerClearance },
});
