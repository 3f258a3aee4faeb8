import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Copy from "lucide-react-native/icons/copy";
import Plus from "lucide-react-native/icons/plus";
import Repeat from "lucide-react-native/icons/repeat";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { addStep, moveStep, replaceStep } from "../../../../shared/coaching/editSteps.js";
import { NEW_REPEAT, NEW_STEP, STARTERS } from "../../../../shared/coaching/starters.js";
import { isBlock } from "../../../../shared/coaching/steps.js";
import { space } from "../../../theme/index.js";
import ActionSheet from "../../common/ActionSheet.js";
import Button from "../../common/Button.js";
import FieldFrame from "../../forms/FieldFrame.js";
import FieldRow from "../../forms/FieldRow.js";
import FormSheet from "../../forms/FormSheet.js";
import EditableSteps from "./EditableSteps.js";
import StarterTile from "./StarterTile.js";
import StepForm from "./StepForm.js";

export default function StepsField({ control, sport }) {
    const { field, fieldState } = useController({ control, name: "steps" });
    const { value: steps, onChange } = field;
    const [editing, setEditing] = useState(null);
    const [chosen, setChosen] = useState(null);

    const replace = ({ path }, ...replacements) => onChange(replaceStep(steps, path, ...replacements));
    const edit = (place) => setEditing({ title: "Edit step", step: place.step, save: (step) => replace(place, step) });
    const add = (listPath) =>
        setEditing({ title: "New step", step: NEW_STEP, save: (step) => onChange(addStep(steps, listPath, step)) });

    function actionsFor(place) {
        const { step, path, isLast } = place;
        const move = (places) => () => onChange(moveStep(steps, path, places));
        return [
            { label: "Move up", icon: ArrowUp, disabled: path.at(-1) === 0, onPress: move(-1) },
            { label: "Move down", icon: ArrowDown, disabled: isLast, onPress: move(1) },
            { label: "Duplicate", icon: Copy, onPress: () => replace(place, step, step) },
            path.length === 1 &&
                !isBlock(step) && {
                    label: "Make it a repeat",
                    icon: Repeat,
                    onPress: () => replace(place, { ...NEW_REPEAT, steps: [step, NEW_REPEAT.steps[1]] }),
                },
            { label: "Delete", icon: Trash, destructive: true, onPress: () => replace(place) },
        ];
    }

    return (
        <FieldFrame label="Steps" error={(fieldState.error?.root ?? fieldState.error)?.message}>
            {steps.length === 0 && (
                <FieldRow>
                    {Object.entries(STARTERS).map(([name, starter]) => (
                        <StarterTile
                            key={name}
                            workout={{ name, sport, steps: starter }}
                            onPress={() => onChange(starter)}
                        />
                    ))}
                </FieldRow>
            )}
            <View style={styles.list}>
                <EditableSteps
                    steps={steps}
                    sport={sport}
                    onEdit={edit}
                    onMenu={setChosen}
                    onReplace={replace}
                    onAdd={add}
                />
            </View>
            <FieldRow>
                <Button variant="secondary" icon={Plus} label="Add step" onPress={() => add([])} />
                <Button
                    variant="secondary"
                    icon={Repeat}
                    label="Add repeat"
                    onPress={() => onChange(addStep(steps, [], NEW_REPEAT))}
                />
            </FieldRow>
            <FormSheet
                form={StepForm}
                subject={editing}
                titleOf={({ title }) => title}
                sport={sport}
                onClose={() => setEditing(null)}
            />
            <ActionSheet
                open={chosen}
                onClose={() => setChosen(null)}
                title={chosen?.name}
                actions={chosen ? actionsFor(chosen) : []}
            />
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    list: { marginBottom: space.xs },
});
