import { useNavigation } from "@react-navigation/native";
import Band from "../common/Band.js";
import Tappable from "../common/Tappable.js";
import WaitingTag from "../common/WaitingTag.js";
import RaceHeadline from "./RaceHeadline.js";
import RaceTarget from "./RaceTarget.js";

export default function UpcomingRace({ race }) {
    const navigation = useNavigation();
    return (
        <Band role="article" aria-label={race.name}>
            <Tappable bounce={false} onPress={() => navigation.navigate("Race", { raceId: race.id })}>
                <RaceHeadline race={race} />
            </Tappable>
            <RaceTarget race={race} />
            {race.pending && <WaitingTag />}
        </Band>
    );
}
