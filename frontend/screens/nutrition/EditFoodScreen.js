import Utensils from "lucide-react-native/icons/utensils";
import { useState } from "react";
import { isLoggableDay } from "../../../shared/health/loggableDay.js";
import Loaded from "../../components/common/Loaded.js";
import Screen from "../../components/common/Screen.js";
import FoodComposer from "../../components/nutrition/FoodComposer.js";
import useFoodEntries from "../../hooks/nutrition/useFoodEntries.js";
import useToday from "../../hooks/session/useToday.js";

const GONE = {
    icon: Utensils,
    title: "This food is not in your log",
    message: "It was deleted, or moved to another day.",
};

export default function EditFoodScreen({ route: { params } }) {
    const today = useToday();
    const entries = useFoodEntries(isLoggableDay(params.day, today) ? params.day : today);
    const found = entries.data.find(({ id }) => id === params.entryId);
    // Saving to another day takes the entry out of these rows while its form is still open.
    const [entry, setEntry] = useState(found);
    if (found && found.editedAt !== entry?.editedAt) setEntry(found);

    if (entry) return <FoodComposer start={entry} edited={entry} />;
    return (
        <Screen back="close" title="Edit food">
            <Loaded result={{ ...entries, data: null }} empty={GONE} />
        </Screen>
    );
}
