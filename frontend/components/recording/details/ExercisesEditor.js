import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { DETAIL_LIMITS } from "../../../../shared/recording/details.js";
import { sameExercise } from "../../../../shared/recording/strength.js";
import useLatestExercises from "../../../hooks/recording/useLatestExercises.js";
import { confirm } from "../../../state/overlayStore.js";
import { sizes, space } from "../../../theme/index.js";
import ActionPill from "../../common/ActionPill.js";
import AppText from "../../common/AppText.js";
import Button from "../../common/Button.js";
import IconButton from "../../common/IconButton.js";
import Sheet from "../../common/Sheet.js";
import { changedAt, removedAt } from "./editList.js";
import ExercisePicker from "./ExercisePicker.js";
import SetTable from "./SetTable.js";

const BLANK_SET = { reps: null, weightKg: null };

/** A new exercise starts with last time's sets. `onSetDone` makes it a live session; see SetTable. */
export default function ExercisesEditor({ value: exercises = [], onChange, onSetDone }) {
    const latest = useLatestExercises();
    const [picking, setPicking] = useState(false);
    const copyOf = ({ reps, weightKg } = BLANK_SET) => ({ reps, weightKg, ...(onSetDone && { done: false }) });
    const setSets = (index, sets) => onChange(changedAt(exercises, index, { sets }));

    function add({ name, sets }) {
        if (!picking) return;
        setPicking(false);
        onChange([...exercises, { name, sets: sets.length > 0 ? sets.map(copyOf) : [copyOf()] }]);
    }

    async function remove(index) {
        const { name, sets } = exercises[index];
        const question = { title: `Remove ${name}?`, message: "Its sets go with it.", confirmLabel: "Remove" };
        if (sets.some((set) => set.reps > 0) && !(await confirm({ ...question, destructive: true }))) return;
        onChange(removedAt(exercises, index));
    }

    return (
        <View style={styles.list}>
            {exercises.map(({ name, sets }, index) => (
                <View key={index} role="group" aria-label={name}>
                    <View style={styles.row}>
                        <AppText variant="heading" color="accent" style={styles.wide}>
                            {name}
                        </AppText>
                        <IconButton
                            icon={Trash}
                            size={sizes.icon}
                            color="muted"
                            label={`Remove ${name}`}
                            onPress={() => remove(index)}
                        />
                    </View>
                    <SetTable
                        sets={sets}
                        lastSets={latest.find((exercise) => sameExercise(exercise.name, name))?.sets ?? []}
                        onChange={(changed) => setSets(index, changed)}
                        onSetDone={onSetDone}
                    />
                    <View style={styles.row}>
                        <ActionPill
                            label="Add set"
                            icon={Plus}
                            disabled={sets.length >= DETAIL_LIMITS.sets}
                            onPress={() => setSets(index, [...sets, copyOf(sets.at(-1))])}
                            style={styles.wide}
                        />
                        {sets.length > 1 && !sets.at(-1).done && (
                            <ActionPill
                                label="Remove last set"
                                icon={Minus}
                                color="secondary"
                                onPress={() => setSets(index, sets.slice(0, -1))}
                            />
                        )}
                    </View>
                </View>
            ))}
            {exercises.length === 0 && onSetDone && (
                <AppText color="secondary" align="center">
                    Add an exercise, and tick each set as you finish it. Last time’s sets are filled in.
                </AppText>
            )}
            <Button
                label="Add exercise"
                icon={Plus}
                variant="secondary"
                disabled={exercises.length >= DETAIL_LIMITS.exercises}
                onPress={() => setPicking(true)}
            />
            <Sheet open={picking} onClose={() => setPicking(false)} title="Add exercise" tall flush>
                <ExercisePicker latest={latest} onPick={add} />
            </Sheet>
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: space.md },
    row: { flexDirection: "row", alignItems: "center", gap: space.sm },
    wide: { flex: 1 },
});
