import { useNavigation } from "@react-navigation/native";
import Flag from "lucide-react-native/icons/flag";
import { routinesFor, tickedCount } from "../../../shared/routines/routines.js";
import useRaces from "../../hooks/races/useRaces.js";
import useRoutines from "../../hooks/routines/useRoutines.js";
import useToday from "../../hooks/session/useToday.js";
import Banner from "../common/Banner.js";

function nextStep(routines, race) {
    const open = routines.find((routine) => tickedCount(routine, race) < routine.items.length);
    if (open) return `${open.title}: ${tickedCount(open, race)} of ${open.items.length} done`;
    return routines.length > 0 ? "Everything is ticked off." : "Have a good race.";
}

/** On race day, the way from the Feed to the race's routines. */
export default function RaceDayBanner() {
    const navigation = useNavigation();
    const today = useToday();
    const { upcoming } = useRaces();
    const routines = useRoutines().data;

    return upcoming
        .filter(({ date }) => date === today)
        .map((race) => (
            <Banner
                key={race.id}
                inset
                icon={Flag}
                title={`Race day: ${race.name}`}
                message={nextStep(routinesFor(race, routines), race)}
                action={{ label: "Open routine", onPress: () => navigation.navigate("Race", { raceId: race.id }) }}
            />
        ));
}
