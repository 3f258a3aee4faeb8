import GroupResults from "../../components/social/groups/GroupResults.js";
import { CHALLENGES, CLUBS } from "../../components/social/groups/groupViews.js";
import SearchLayout from "../../components/social/SearchLayout.js";

const TABS = [CLUBS, CHALLENGES];

export default function ClubsAndChallenges() {
    return (
        <SearchLayout title="Clubs & Challenges" tabs={TABS}>
            {({ tab, typed }) => <GroupResults view={tab} typed={typed} />}
        </SearchLayout>
    );
}
