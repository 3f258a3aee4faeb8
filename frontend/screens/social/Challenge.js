import CalendarRange from "lucide-react-native/icons/calendar-range";
import Target from "lucide-react-native/icons/target";
import { challengeRanking } from "../../../shared/queries/social.js";
import { CHALLENGE, membershipPath } from "../../../shared/social/groups.js";
import { countOf } from "../../../shared/text/plurals.js";
import Band from "../../components/common/Band.js";
import Heading from "../../components/common/Heading.js";
import ListRow from "../../components/common/ListRow.js";
import ChallengeProgress from "../../components/social/groups/ChallengeProgress.js";
import GroupScreen from "../../components/social/groups/GroupScreen.js";
import { CHALLENGES } from "../../components/social/groups/groupViews.js";
import { challengeTiming, formatScore, formatTarget, sportLabel } from "../../components/social/groups/groupWords.js";
import Ranking from "../../components/social/groups/Ranking.js";
import useToday from "../../hooks/session/useToday.js";
import useUnits from "../../hooks/session/useUnits.js";
import { formatDayRange } from "../../utils/formatDates.js";

function ChallengeBody({ challenge, entry }) {
    const { id: challengeId, sport, target, startDate, endDate, memberCount } = challenge;
    const units = useUnits();
    const today = useToday();
    const format = (score) => formatScore(score, challenge, units);

    return (
        <>
            <Band flush>
                <ListRow icon={Target} title={formatTarget(challenge, units)} subtitle={sportLabel(sport)} />
                <ListRow
                    icon={CalendarRange}
                    title={formatDayRange(startDate, endDate, today)}
                    subtitle={challengeTiming(challenge, today)}
                />
            </Band>
            {entry && <ChallengeProgress progress={entry.progress} target={target} format={format} />}
            <Heading inset title="Ranking" subtitle={`${countOf(Math.max(1, memberCount), "athlete")} joined`} />
            <Ranking
                membership={entry}
                query={challengeRanking({ challengeId })}
                scoreField="progress"
                ownPath={entry && membershipPath(CHALLENGE, challengeId, entry.userId)}
                format={format}
            />
        </>
    );
}

export default function Challenge({ route }) {
    const today = useToday();
    return (
        <GroupScreen
            view={CHALLENGES}
            groupId={route.params.challengeId}
            title="Challenge"
            isOpen={({ endDate }) => endDate >= today}
        >
            {(challenge, entry) => <ChallengeBody challenge={challenge} entry={entry} />}
        </GroupScreen>
    );
}
