import { useNavigation } from "@react-navigation/native";
import FileUp from "lucide-react-native/icons/file-up";
import Footprints from "lucide-react-native/icons/footprints";
import ListChecks from "lucide-react-native/icons/list-checks";
import Route from "lucide-react-native/icons/route";
import Settings from "lucide-react-native/icons/settings";
import Trophy from "lucide-react-native/icons/trophy";
import Band from "../../common/Band.js";
import LinkRow from "../../common/LinkRow.js";

const LINKS = {
    ClubsAndChallenges: {
        title: "Clubs & Challenges",
        subtitle: "Leaderboards and shared targets",
        icon: Trophy,
        color: "gold",
    },
    Gear: { title: "Gear", subtitle: "Shoes, bikes and their distance", icon: Footprints, color: "pink" },
    Routes: { title: "Routes", subtitle: "Courses to follow turn by turn", icon: Route, color: "success" },
    Routines: {
        title: "Routines",
        subtitle: "Checklists for before and after a race",
        icon: ListChecks,
        color: "amber",
    },
    Import: { title: "Import", subtitle: "Bring in activities from files", icon: FileUp, color: "blue" },
    Settings: { title: "Settings", subtitle: "Units, privacy, watch and account", icon: Settings, color: "secondary" },
};

export default function OwnLinks() {
    const navigation = useNavigation();
    return (
        <Band flush>
            {Object.entries(LINKS).map(([route, link]) => (
                <LinkRow key={route} label={link.title} {...link} onPress={() => navigation.navigate(route)} />
            ))}
        </Band>
    );
}
