import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Lock from "lucide-react-native/icons/lock";
import Medal from "lucide-react-native/icons/medal";
import { StyleSheet, View } from "react-native";
import { withRanks } from "../../../../shared/social/boardTotals.js";
import useDocument from "../../../hooks/data/useDocument.js";
import usePagedQuery from "../../../hooks/data/usePagedQuery.js";
import useAthlete from "../../../hooks/session/useAthlete.js";
import { space } from "../../../theme/index.js";
import EmptyState from "../../common/EmptyState.js";
import Loaded from "../../common/Loaded.js";
import ShowMore from "../ShowMore.js";
import RankRow from "./RankRow.js";
import TopThree from "./TopThree.js";

const PAGE_SIZE = 25;
// A stored copy would outlast leaving.
const UNKEPT = { keep: false };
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

function Places({ query, scoreField, ownPath, format }) {
    const { id: uid } = useAthlete();
    const paged = usePagedQuery({ ...query, limit: PAGE_SIZE }, UNKEPT);
    const scored = paged.data.map((row) => ({ uid: row.userId, score: row[scoreField] }));
    const places = withRanks(scored.filter(({ score }) => score > 0));
    const isFurtherDown = paged.hasMore && !scored.some((row) => row.uid === uid);
    const ownScore = useDocument(isFurtherDown ? ownPath : null, UNKEPT).data?.[scoreField];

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
                        {ownScore > 0 && <RankRow isOwn uid={uid} rank="…" text={format(ownScore)} />}
                    </View>
                </View>
            )}
        </Loaded>
    );
}

/** The rows of `query`, best first by `scoreField`, for those with a `membership`. The athlete's is at `ownPath`. */
export default function Ranking({ membership, ...placesProps }) {
    if (!membership || membership.pending) return <EmptyState compact {...(membership ? JOINING : NOT_JOINED)} />;
    return <Places {...placesProps} />;
}

const styles = StyleSheet.create({
    places: { paddingHorizontal: space.gutter, paddingTop: space.sm, gap: space.md },
    rows: { gap: space.sm },
});
