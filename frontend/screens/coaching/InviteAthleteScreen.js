import UserSearch from "lucide-react-native/icons/user-search";
import { useState } from "react";
import { View } from "react-native";
import InvitePill from "../../components/coaching/athletes/InvitePill.js";
import PageActions from "../../components/coaching/PageActions.js";
import Heading from "../../components/common/Heading.js";
import Loaded from "../../components/common/Loaded.js";
import Screen from "../../components/common/Screen.js";
import SearchField from "../../components/common/SearchField.js";
import AthleteRow from "../../components/social/AthleteRow.js";
import useAthleteSearch from "../../hooks/social/useAthleteSearch.js";
import useCircle from "../../hooks/social/useCircle.js";

const MOST_SUGGESTED = 15;
const NO_MATCH = { icon: UserSearch, title: "No athletes found", message: "Check the spelling, or try their @handle." };
const NOT_SEARCHED = {
    icon: UserSearch,
    title: "Find your athlete",
    message: "Search by name or @handle. They see what would be shared, and decide.",
};

export default function InviteAthleteScreen() {
    const [typed, setTyped] = useState("");
    const found = useAthleteSearch(typed);
    const circle = useCircle();
    const followed = { ...circle, data: circle.following.slice(-MOST_SUGGESTED).map((id) => ({ id })) };

    return (
        <Screen title="Invite an athlete">
            <PageActions>
                <SearchField label="Search athletes" onSearch={setTyped} />
            </PageActions>
            <Loaded result={typed ? found : followed} empty={typed ? NO_MATCH : NOT_SEARCHED}>
                {(athletes) => (
                    <View role="list">
                        {!typed && <Heading inset title="Athletes you follow" />}
                        {athletes.map((athlete) => (
                            <AthleteRow key={athlete.id} uid={athlete.id} profile={typed ? athlete : undefined}>
                                <InvitePill uid={athlete.id} />
                            </AthleteRow>
                        ))}
                    </View>
                )}
            </Loaded>
        </Screen>
    );
}
