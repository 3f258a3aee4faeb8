import Ban from "lucide-react-native/icons/ban";
import Screen from "../../components/common/Screen.js";
import CircleList from "../../components/social/CircleList.js";

const NOBODY = {
    icon: Ban,
    title: "You have blocked nobody",
    message: "Block an athlete from the options on their profile.",
};

export default function BlockedAthletes() {
    return (
        <Screen title="Blocked athletes">
            <CircleList lists={["blocked"]} empty={NOBODY} />
        </Screen>
    );
}
