import { useNavigation } from "@react-navigation/native";
import { raceResult } from "../../../shared/races/races.js";
import { formatDuration } from "../../../shared/units/format.js";
import useRaceDayActivities from "../../hooks/races/useRaceDayActivities.js";
import useToday from "../../hooks/session/useToday.js";
import useUnits from "../../hooks/session/useUnits.js";
import AppText from "../common/AppText.js";
import Band from "../common/Band.js";
import Button from "../common/Button.js";
import LinkRow from "../common/LinkRow.js";
import SportIcon from "../common/SportIcon.js";
import { againstTarget, describeRace } from "./raceWords.js";

function PastRaceRow({ race }) {
    const navigation = useNavigation();
    const activities = useRaceDayActivities(race);
    const result = raceResult(race, activities.data);

    return (
        <LinkRow
            leading={<SportIcon sport={race.sport} disc />}
            title={race.name}
            subtitle={describeRace(race, useUnits(), useToday())}
            value={!result && activities.status === "ready" && "No result"}
            onPress={() => navigation.navigate("Race", { raceId: race.id })}
        >
            {result && (
                <AppText variant="figureSmall" color={againstTarget(result.elapsedSec, race).color}>
                    {formatDuration(result.elapsedSec)}
                </AppText>
            )}
        </LinkRow>
    );
}

export default function PastRaces({ races }) {
    if (races.past.length === 0) return null;
    return (
        <Band title="Past races" term="raceResult" flush>
            {races.past.map((race) => (
                <PastRaceRow key={race.id} race={race} />
            ))}
            {races.hasMore && <Button variant="plain" label="Show earlier races" onPress={() => races.loadMore()} />}
        </Band>
    );
}
