import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { describeGroup } from "../../../../backend/social/groups.js";
import { groupDescription } from "../../../../shared/social/groupForms.js";
import useAction from "../../../hooks/useAction.js";
import Button from "../../common/Button.js";
import Sheet from "../../common/Sheet.js";
import DescriptionFields from "./DescriptionFields.js";

export default function EditGroupSheet({ kind, group, open, onClose }) {
    const { control, handleSubmit, formState, reset } = useForm({
        resolver: zodResolver(groupDescription),
        values: { name: group[kind.nameField], description: group.description },
    });

    function discard() {
        reset();
        onClose();
    }

    const save = useAction(async (fields) => {
        await describeGroup(kind, group.id, fields);
        onClose();
    });

    return (
        <Sheet open={open} onClose={discard} title={`Edit ${kind.noun}`} dirty={formState.isDirty}>
            <DescriptionFields control={control} />
            <Button label="Save" busy={save.busy} onPress={handleSubmit(save.run)} />
        </Sheet>
    );
}
