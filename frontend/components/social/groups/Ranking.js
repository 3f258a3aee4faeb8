import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Lock from "lucide-react-native/icons/lock";
import Medal from "lucide-react-native/icons/medal";
import { StyleSheet, View } from "react-native";
import { withRanks } from "../../../../shared/social/boardTotals.js";
import usePagedQuery from "../../../hooks/data/usePagedQuery.js";
import useAthlete from "../../../hooks/session/useAthlete.js";
import { space } from "../../../theme/index.js";
import EmptyState from "../../common/EmptyState.js";
import Loaded from "../../common/Loaded.js";
import ShowMore from "../ShowMore.js";
import RankRow from "./RankRow.js";
import TopThree from "./TopThree.js";

const PAGE_SIZE = 25;
const NOT_JOINED = {
    icon: Lock,
    title: "Join to see the ranking",
    message: "Only those who join see each other's totals.",
};
const JOINING = { icon: CloudUpload, title: "Almost there", message: "The ranking shows once this has synced." };
const NOBODY_YET = {
    icon: Medal,
    title: "Nothing counted yet",
    message: "Activities in these dates count unless they are private.",
};

function Places({ query, scoreField, ownScore, format }) {
    const { id: uid } = useAthlete();
    // No copy is kept, since it would outlast leaving.
    const paged = usePagedQuery({ ...query, limit: PAGE_SIZE }, { keep: false });
    const scored = paged.data.map((row) => ({ uid: row.userId, score: row[scoreField] }));
    const places = withRanks(scored.filter(({ score }) => score > 0));
    const isFurtherDown = paged.hasMore && ownScore > 0 && !places.some((place) => place.uid === uid);

    return (
        <Loaded compact result={{ ...paged, data: places }} empty={NOBODY_YET}>
            {() => (
                <View style={styles.places}>
                    {places.length >= 3 && <TopThree places={places} />}
                    <View role="list" aria-label="Ranking" style={styles.rows}>
                        {places.map((place) => (
                            <RankRow key={place.uid} {...place} text={format(place.score)} isOwn={place.uid === uid} />
                        ))}
                        {places.length === paged.data.length && <ShowMore paged={paged} />}
                        {isFurtherDown && <RankRow isOwn uid={uid} rank="…" text={format(ownScore)} />}
                    </View>
                </View>
            )}
        </Loaded>
    );
}

/** The rows of `query`, best first by `scoreField`, for those with a `membership`. */
export default function Ranking({ membership, ...placesProps }) {
    if (!membership || membership.pending) return <EmptyState compact {...(membership ? JOINING : NOT_JOINED)} />;
    return <Places {...placesProps} />;
}

const styles = StyleSheet.create({
    places: { paddingHorizontal: space.gutter, paddingTop: space.sm, gap: space.md },
    rows: { gap: space.sm },
});
