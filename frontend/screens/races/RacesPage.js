import { useNavigation } from "@react-navigation/native";
import Flag from "lucide-react-native/icons/flag";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import ActionPill from "../../components/common/ActionPill.js";
import Band from "../../components/common/Band.js";
import Heading from "../../components/common/Heading.js";
import LinkRow from "../../components/common/LinkRow.js";
import Page from "../../components/common/Page.js";
import WaitingSection from "../../components/progress/WaitingSection.js";
import PastRaces from "../../components/races/PastRaces.js";
import UpcomingRace from "../../components/races/UpcomingRace.js";
import WeeklyGoals from "../../components/races/WeeklyGoals.js";
import useRaces from "../../hooks/races/useRaces.js";

const ADVICE = "Add your next race for a countdown, the pace that your target needs, and advice that leads up to it.";

export default function RacesPage() {
    const navigation = useNavigation();
    const races = useRaces();

    return (
        <Page>
            <Heading
                inset
                title="Upcoming races"
                action={<ActionPill label="Add race" icon={Plus} onPress={() => navigation.navigate("NewRace")} />}
            />
            {races.upcoming.length === 0 && <WaitingSection result={races} icon={Flag} advice={ADVICE} />}
            {races.upcoming.map((race) => (
                <UpcomingRace key={race.id} race={race} />
            ))}
            <WeeklyGoals />
            <Band flush>
                <LinkRow
                    icon={ListChecks}
                    title="Routines"
                    subtitle="Checklists for before and after a race"
                    onPress={() => navigation.navigate("Routines")}
                />
            </Band>
            <PastRaces races={races} />
        </Page>
    );
}
