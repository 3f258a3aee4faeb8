import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { clubMembers } from "../../../shared/queries/social.js";
import { countOf } from "../../../shared/text/plurals.js";
import Band from "../../components/common/Band.js";
import LinkRow from "../../components/common/LinkRow.js";
import Sheet from "../../components/common/Sheet.js";
import AthleteList from "../../components/social/AthleteList.js";
import ClubLeaderboard from "../../components/social/groups/ClubLeaderboard.js";
import GroupScreen from "../../components/social/groups/GroupScreen.js";
import { CLUBS } from "../../components/social/groups/groupViews.js";
import { sportLabel } from "../../components/social/groups/groupWords.js";
import useProfile from "../../hooks/session/useProfile.js";

function Members({ club }) {
    const owner = useProfile(club.ownerId);
    const [isOpen, setIsOpen] = useState(false);
    return (
        <Band flush>
            <LinkRow
                icon={Users}
                // The owner is a member from the start, a moment before the server has counted them.
                title={countOf(Math.max(1, club.memberCount), "member")}
                subtitle={sportLabel(club.sport) + (owner ? ` · Run by ${owner.displayName}` : "")}
                onPress={() => setIsOpen(true)}
            />
            <Sheet flush open={isOpen} onClose={() => setIsOpen(false)} title="Members">
                <AthleteList query={clubMembers({ groupId: club.id })} />
            </Sheet>
        </Band>
    );
}

export default function Club({ route }) {
    return (
        <GroupScreen view={CLUBS} groupId={route.params.clubId} title="Club">
            {(club, membership) => (
                <>
                    <Members club={club} />
                    <ClubLeaderboard club={club} membership={membership} />
                </>
            )}
        </GroupScreen>
    );
}
