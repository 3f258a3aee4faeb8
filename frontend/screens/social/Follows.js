import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { followsOfAthlete } from "../../../shared/queries/social.js";
import ActionPill from "../../components/common/ActionPill.js";
import PageTabs from "../../components/common/PageTabs.js";
import Screen from "../../components/common/Screen.js";
import AthleteList from "../../components/social/AthleteList.js";
import CircleList from "../../components/social/CircleList.js";
import RequestAnswers from "../../components/social/RequestAnswers.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useRemoveFollower from "../../hooks/social/useRemoveFollower.js";

const TABS = [
    { value: "followers", label: "Followers" },
    { value: "following", label: "Following" },
    { value: "requests", label: "Requests" },
];

function RemovePill({ uid }) {
    const { run, busy } = useRemoveFollower(uid);
    return <ActionPill label="Remove" color="secondary" busy={busy} onPress={run} />;
}

const INCOMING = {
    followers: {
        status: "active",
        Action: RemovePill,
        empty: { icon: Users, title: "No followers yet", message: "Friends can find you by your name or @handle." },
    },
    requests: {
        status: "requested",
        Action: RequestAnswers,
        empty: { icon: UserPlus, title: "No requests", message: "Athletes who ask to follow you wait here." },
    },
};

export default function Follows({ navigation, route }) {
    const { id: uid } = useAthlete();
    const incoming = INCOMING[route.params.list];
    const followingNobody = {
        icon: Users,
        title: "You follow nobody yet",
        action: { label: "Find athletes", onPress: () => navigation.navigate("Search") },
    };

    return (
        <Screen title="Your circle">
            <PageTabs
                options={TABS}
                value={incoming ? route.params.list : "following"}
                onChange={(list) => navigation.setParams({ list })}
            />
            {incoming ? (
                <AthleteList
                    query={followsOfAthlete({ uid, status: incoming.status })}
                    idField="followerId"
                    compact={false}
                    empty={incoming.empty}
                    Action={incoming.Action}
                />
            ) : (
                <CircleList lists={["following", "requested"]} empty={followingNobody} />
            )}
        </Screen>
    );
}
