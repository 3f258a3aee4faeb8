import LibraryBig from "lucide-react-native/icons/library-big";
import { useState } from "react";
import { View } from "react-native";
import useOwnTemplates from "../../../hooks/coaching/useOwnTemplates.js";
import ChipRow from "../../common/ChipRow.js";
import Loaded from "../../common/Loaded.js";
import { SPORT_OPTIONS } from "../../common/sportIcons.js";
import WaitingTag from "../../common/WaitingTag.js";
import ShowMore from "../../social/ShowMore.js";
import WorkoutRow from "./WorkoutRow.js";

const ALL_SPORTS = { value: null, label: "All" };
const NO_TEMPLATES = {
    icon: LibraryBig,
    title: "No templates yet",
    message: "Build a workout once, or import a FIT workout file, and use it again and again.",
};

export default function TemplateList({ onChoose }) {
    const templates = useOwnTemplates();
    const [chosen, setChosen] = useState(null);
    const sports = SPORT_OPTIONS.filter(({ value }) => templates.data.some(({ sport }) => sport === value));
    const filter = sports.some(({ value }) => value === chosen) ? chosen : null;

    return (
        <Loaded compact result={templates} empty={NO_TEMPLATES}>
            {(rows) => (
                <>
                    {sports.length > 1 && (
                        <ChipRow label="Sport" options={[ALL_SPORTS, ...sports]} value={filter} onChange={setChosen} />
                    )}
                    <View role="list">
                        {rows
                            .filter(({ sport }) => !filter || sport === filter)
                            .map((template) => (
                                <WorkoutRow key={template.id} workout={template} onPress={() => onChoose(template)}>
                                    {template.pending && <WaitingTag />}
                                </WorkoutRow>
                            ))}
                    </View>
                    <ShowMore paged={templates} />
                </>
            )}
        </Loaded>
    );
}
