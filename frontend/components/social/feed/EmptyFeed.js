import { useNavigation } from "@react-navigation/native";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import Footprints from "lucide-react-native/icons/footprints";
import Button from "../../common/Button.js";
import EmptyState from "../../common/EmptyState.js";

export default function EmptyFeed({ days, onShowAllTime }) {
    const navigation = useNavigation();
    if (days) {
        const action = { label: "Show all time", variant: "secondary", onPress: onShowAllTime };
        return <EmptyState icon={CalendarRange} title={`Nothing in the last ${days} days`} action={action} />;
    }
    return (
        <EmptyState
            icon={Footprints}
            title="Your Feed starts here"
            message="Follow athletes or record your first activity."
            action={{ label: "Record an activity", onPress: () => navigation.navigate("Record") }}
        >
            <Button variant="plain" label="Find athletes" onPress={() => navigation.navigate("Search")} />
        </EmptyState>
    );
}
