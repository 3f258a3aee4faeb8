import Ban from "lucide-react-native/icons/ban";
import UserX from "lucide-react-native/icons/user-x";
import { profilePath } from "../../../shared/account/paths.js";
import EmptyState from "../../components/common/EmptyState.js";
import Loaded from "../../components/common/Loaded.js";
import Screen from "../../components/common/Screen.js";
import ProfileBody from "../../components/social/profile/ProfileBody.js";
import ProfileMenu from "../../components/social/profile/ProfileMenu.js";
import useDocument from "../../hooks/data/useDocument.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useFollowAction from "../../hooks/social/useFollowAction.js";

// An athlete who has blocked the viewer looks like one who has left.
const UNAVAILABLE = { icon: UserX, title: "Athlete not available", message: "This profile can't be shown." };

export default function AthleteProfile({ route }) {
    const { uid } = route.params;
    const isOwn = uid === useAthlete().id;
    const { tie, button } = useFollowAction(uid);
    const result = useDocument(tie === "blockedBy" ? null : profilePath(uid));
    const profile = result.data;

    return (
        <Screen
            scroll={false}
            title={profile ? `@${profile.handle}` : "Profile"}
            actions={profile && !isOwn && <ProfileMenu profile={profile} />}
        >
            <Loaded result={result} empty={UNAVAILABLE}>
                {() =>
                    tie === "blocked" ? (
                        <EmptyState
                            icon={Ban}
                            color="danger"
                            title={`You blocked ${profile.displayName}`}
                            message="Neither of you can see or reach the other."
                            action={{ ...button, variant: "secondary" }}
                        />
                    ) : (
                        <ProfileBody profile={profile} isOwn={isOwn} isFollowed={tie === "following"} />
                    )
                }
            </Loaded>
        </Screen>
    );
}
