import { useNavigation } from "@react-navigation/native";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useState } from "react";
import { saveRoutine } from "../../../backend/routines/routineEntries.js";
import { reordered } from "../../../shared/routines/routines.js";
import { SPORTS } from "../../../shared/sports.js";
import { countOf } from "../../../shared/text/plurals.js";
import useAction from "../../hooks/useAction.js";
import ActionPill from "../common/ActionPill.js";
import Band from "../common/Band.js";
import LinkRow from "../common/LinkRow.js";
import ListRow from "../common/ListRow.js";
import WaitingTag from "../common/WaitingTag.js";
import MoveButtons from "./MoveButtons.js";

/** The routines of one kind, to open or to put in order. */
export default function RoutineGroup({ title, routines }) {
    const navigation = useNavigation();
    const [isReordering, setReordering] = useState(false);
    const move = useAction((index, step) => Promise.all(reordered(routines, index, step).map(saveRoutine)));
    if (routines.length === 0) return null;

    function renderRoutine({ id, title: name, sport, items, pending }, index) {
        const row = {
            icon: ListChecks,
            title: name,
            subtitle: `${countOf(items.length, "item")} · ${SPORTS[sport]?.label ?? "Every race"}`,
        };
        return isReordering ? (
            <ListRow key={id} {...row}>
                <MoveButtons
                    name={name}
                    index={index}
                    count={routines.length}
                    onMove={(step) => move.run(index, step)}
                />
            </ListRow>
        ) : (
            <LinkRow key={id} {...row} onPress={() => navigation.navigate("EditRoutine", { routineId: id })}>
                {pending && <WaitingTag />}
            </LinkRow>
        );
    }

    const toggle = (
        <ActionPill label={isReordering ? "Done" : "Reorder"} onPress={() => setReordering(!isReordering)} />
    );
    return (
        <Band title={title} flush action={(routines.length > 1 || isReordering) && toggle}>
            {routines.map(renderRoutine)}
        </Band>
    );
}
