import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useController, useFieldArray } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import newId from "../../../backend/data/newId.js";
import { ROUTINE_LIMITS } from "../../../shared/routines/routines.js";
import { sizes, space } from "../../theme/index.js";
import ActionPill from "../common/ActionPill.js";
import Button from "../common/Button.js";
import Heading from "../common/Heading.js";
import IconButton from "../common/IconButton.js";
import BareInput from "../forms/BareInput.js";
import FieldFrame from "../forms/FieldFrame.js";
import MoveButtons from "./MoveButtons.js";

function ItemInput({ control, index, ...inputProps }) {
    const { ref, value, onChange } = useController({ control, name: `items.${index}.text` }).field;
    return (
        <BareInput
            ref={ref}
            label={`Item ${index + 1}`}
            value={value}
            onChangeText={onChange}
            maxLength={ROUTINE_LIMITS.itemText}
            style={styles.input}
            {...inputProps}
        />
    );
}

export default function RoutineItemsField({ control, error }) {
    const { fields, insert, remove, move } = useFieldArray({ control, name: "items" });
    const [isReordering, setReordering] = useState(false);
    const hasRoom = fields.length < ROUTINE_LIMITS.items;
    const addAt = (index) => hasRoom && insert(index, { id: newId(), text: "" }, { focusName: `items.${index}.text` });

    const renderButtons = (index, name) =>
        isReordering ? (
            <MoveButtons name={name} index={index} count={fields.length} onMove={(step) => move(index, index + step)} />
        ) : (
            <IconButton
                icon={X}
                size={sizes.icon}
                color="muted"
                label={`Remove ${name}`}
                onPress={() => remove(index)}
            />
        );

    return (
        <>
            <Heading
                title="Checklist"
                action={
                    <ActionPill
                        label={isReordering ? "Done" : "Reorder"}
                        onPress={() => setReordering(!isReordering)}
                    />
                }
            />
            <FieldFrame error={error} hint={!hasRoom && `A routine holds at most ${ROUTINE_LIMITS.items} items.`}>
                {fields.map((field, index) => (
                    <View key={field.id} style={styles.item}>
                        <ItemInput
                            control={control}
                            index={index}
                            returnKeyType="next"
                            submitBehavior="submit"
                            onSubmitEditing={() => addAt(index + 1)}
                        />
                        {renderButtons(index, `item ${index + 1}`)}
                    </View>
                ))}
            </FieldFrame>
            {hasRoom && (
                <Button variant="secondary" label="Add item" icon={Plus} onPress={() => addAt(fields.length)} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    item: { flexDirection: "row", alignItems: "center", gap: space.xs },
    input: { flex: 1 },
});
