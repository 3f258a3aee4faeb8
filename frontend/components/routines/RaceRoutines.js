import { useNavigation } from "@react-navigation/native";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import ListChecks from "lucide-react-native/icons/list-checks";
import Pencil from "lucide-react-native/icons/pencil";
import { StyleSheet } from "react-native";
import { tickRoutineItem } from "../../../backend/races/raceEntries.js";
import { ROUTINE_KINDS, routinesFor, tickedCount } from "../../../shared/routines/routines.js";
import useRoutines from "../../hooks/routines/useRoutines.js";
import { colors, sizes, space } from "../../theme/index.js";
import { notifyError } from "../../utils/notify.js";
import ProgressBar from "../charts/ProgressBar.js";
import AppText from "../common/AppText.js";
import Band from "../common/Band.js";
import IconButton from "../common/IconButton.js";
import Tappable from "../common/Tappable.js";
import WaitingSection from "../progress/WaitingSection.js";
import NewRoutineButton from "./NewRoutineButton.js";

const ADVICE = "Make a checklist for before or after a race. It starts clean for every race.";

function ChecklistItem({ item, race }) {
    const done = Boolean(race.ticks[item.id]);
    const Mark = done ? CircleCheck : Circle;
    return (
        <Tappable
            role="checkbox"
            aria-checked={done}
            haptic="select"
            bounce={false}
            onPress={() => tickRoutineItem(race, item.id, !done).catch(notifyError)}
            style={styles.item}
        >
            <Mark size={sizes.iconLarge} color={done ? colors.success : colors.muted} />
            <AppText variant="paragraph" color={done ? "muted" : "text"} style={[styles.text, done && styles.struck]}>
                {item.text}
            </AppText>
        </Tappable>
    );
}

function Checklist({ routine, race }) {
    const navigation = useNavigation();
    const { id: routineId, kind, title, items } = routine;
    const ticked = tickedCount(routine, race);
    const edit = () => navigation.navigate("EditRoutine", { routineId });

    return (
        <Band
            flush
            title={title}
            subtitle={`${ROUTINE_KINDS[kind]} · ${ticked} of ${items.length} done`}
            action={
                <IconButton icon={Pencil} size={sizes.iconSmall} color="muted" label={`Edit ${title}`} onPress={edit} />
            }
        >
            <ProgressBar label={title} share={ticked / items.length} color="success" height={4} style={styles.bar} />
            {items.map((item) => (
                <ChecklistItem key={item.id} item={item} race={race} />
            ))}
        </Band>
    );
}

/** The routines for a race's sport, with that race's ticks. */
export default function RaceRoutines({ race }) {
    const routines = useRoutines();
    const fitting = routinesFor(race, routines.data);
    if (fitting.length > 0) {
        return (
            <>
                {fitting.map((routine) => (
                    <Checklist key={routine.id} routine={routine} race={race} />
                ))}
                <NewRoutineButton variant="secondary" style={styles.add} />
            </>
        );
    }
    return (
        <WaitingSection title="Routines" result={routines} icon={ListChecks} advice={ADVICE}>
            <NewRoutineButton variant="secondary" />
        </WaitingSection>
    );
}

const styles = StyleSheet.create({
    add: { marginHorizontal: space.gutter },
    bar: { marginHorizontal: space.gutter, marginBottom: space.sm },
    item: {
        minHeight: sizes.control,
        flexDirection: "row",
        alignItems: "center",
        columnGap: space.md,
        paddingVertical: space.sm,
        paddingHorizontal: space.gutter,
    },
    text: { flex: 1 },
    struck: { textDecorationLine: "line-through" },
});
