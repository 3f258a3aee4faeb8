import AthleteResults from "../../components/social/AthleteResults.js";
import GroupResults from "../../components/social/groups/GroupResults.js";
import { CHALLENGES, CLUBS } from "../../components/social/groups/groupViews.js";
import SearchLayout from "../../components/social/SearchLayout.js";

const ATHLETES = { value: "athletes", label: "Athletes" };
const TABS = [ATHLETES, CLUBS, CHALLENGES];

export default function Search() {
    return (
        <SearchLayout title="Search" tabs={TABS} autoFocus>
            {({ tab, typed }) =>
                tab === ATHLETES ? <AthleteResults typed={typed} /> : <GroupResults view={tab} typed={typed} />
            }
        </SearchLayout>
    );
}
