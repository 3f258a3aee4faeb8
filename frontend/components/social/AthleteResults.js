import UserSearch from "lucide-react-native/icons/user-search";
import { View } from "react-native";
import { mostFollowedAthletes } from "../../../shared/queries/social.js";
import { isBlockedWith } from "../../../shared/social/circle.js";
import useQuery from "../../hooks/data/useQuery.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import useAthleteSearch from "../../hooks/social/useAthleteSearch.js";
import useCircle from "../../hooks/social/useCircle.js";
import Heading from "../common/Heading.js";
import Loaded from "../common/Loaded.js";
import AthleteRow from "./AthleteRow.js";
import FollowPill from "./FollowPill.js";

const SUGGESTED = mostFollowedAthletes({ limit: 15 });
const NO_MATCH = { icon: UserSearch, title: "No athletes found", message: "Check the spelling, or try their @handle." };
const NO_SUGGESTIONS = { icon: UserSearch, title: "Find your friends", message: "Search by name or @handle." };

function ProfileRows({ result, empty, heading }) {
    return (
        <Loaded result={result} empty={empty}>
            {(profiles) => (
                <>
                    {heading && <Heading inset title={heading} />}
                    <View role="list">
                        {profiles.map((profile) => (
                            <AthleteRow key={profile.id} profile={profile}>
                                <FollowPill uid={profile.id} />
                            </AthleteRow>
                        ))}
                    </View>
                </>
            )}
        </Loaded>
    );
}

/** The athletes that match what was typed, or before any typing those with the most followers. */
export default function AthleteResults({ typed }) {
    const { id: uid } = useAthlete();
    const circle = useCircle();
    const found = useAthleteSearch(typed);
    const suggested = useQuery(SUGGESTED);
    if (typed) return <ProfileRows result={found} empty={NO_MATCH} />;

    const others = suggested.data.filter(({ id }) => id !== uid && !isBlockedWith(circle, id));
    return <ProfileRows result={{ ...suggested, data: others }} empty={NO_SUGGESTIONS} heading="Most followed" />;
}
