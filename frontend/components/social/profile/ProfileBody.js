import { useNavigation } from "@react-navigation/native";
import Footprints from "lucide-react-native/icons/footprints";
import Lock from "lucide-react-native/icons/lock";
import Pencil from "lucide-react-native/icons/pencil";
import { StyleSheet, View } from "react-native";
import { isActive } from "../../../../shared/coaching/links.js";
import {
    followedActivitiesByStart,
    ownActivitiesByStart,
    publicActivitiesByStart,
} from "../../../../shared/queries/social.js";
import useLinks from "../../../hooks/coaching/useLinks.js";
import usePagedQuery from "../../../hooks/data/usePagedQuery.js";
import { space } from "../../../theme/index.js";
import Button from "../../common/Button.js";
import EmptyState from "../../common/EmptyState.js";
import Heading from "../../common/Heading.js";
import ActivityList from "../ActivityList.js";
import OwnLinks from "./OwnLinks.js";
import ProfileIntroduction from "./ProfileIntroduction.js";
import RecentTotals from "./RecentTotals.js";
import TieControls from "./TieControls.js";

const PAGE_SIZE = 10;

const OWN = {
    query: ownActivitiesByStart,
    empty: { icon: Footprints, title: "No activities yet", message: "Record or import one, and it shows here." },
};
const FOLLOWED_OR_COACHED = {
    query: ({ uid, ...range }) => followedActivitiesByStart({ ownerIds: [uid], ...range }),
    empty: { icon: Footprints, title: "No activities yet", message: "What they share shows here." },
};
const STRANGER = {
    query: publicActivitiesByStart,
    empty: { icon: Lock, title: "No public activities", message: "Follow this athlete to see what they share." },
};

export default function ProfileBody({ profile, isOwn, isFollowed }) {
    const navigation = useNavigation();
    const isCoached = useLinks("coach").data.some((link) => link.athleteId === profile.id && isActive(link));
    const other = isFollowed || isCoached ? FOLLOWED_OR_COACHED : STRANGER;
    const { query, empty } = isOwn ? OWN : other;
    const queryFrom = (range) => query({ uid: profile.id, ...range });
    const paged = usePagedQuery(queryFrom({ sinceAt: 0, limit: PAGE_SIZE }));
    const activities = paged.data.filter(({ duplicateOf }) => !duplicateOf);

    const header = (
        <>
            <View style={styles.top}>
                <ProfileIntroduction profile={profile} isOwn={isOwn} />
                {isOwn ? (
                    <Button
                        variant="secondary"
                        icon={Pencil}
                        label="Edit profile"
                        onPress={() => navigation.navigate("EditProfile")}
                    />
                ) : (
                    <TieControls uid={profile.id} />
                )}
                {(isOwn || other !== STRANGER || activities.length > 0) && <RecentTotals queryFrom={queryFrom} />}
            </View>
            {isOwn && <OwnLinks />}
            <Heading inset title="Activities" />
        </>
    );

    return (
        <ActivityList
            paged={{ ...paged, data: activities }}
            empty={<EmptyState compact {...empty} />}
            ListHeaderComponent={header}
        />
    );
}

const styles = StyleSheet.create({
    top: { gap: space.lg, paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.lg },
});
