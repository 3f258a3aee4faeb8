import { useNavigation } from "@react-navigation/native";
import { createGroup } from "../../../../backend/social/groups.js";
import useAction from "../../../hooks/useAction.js";
import useLeaveGuard from "../../../hooks/useLeaveGuard.js";
import Button from "../../common/Button.js";
import Screen from "../../common/Screen.js";
import { SPORT_OPTIONS } from "../../common/sportIcons.js";
import SelectField from "../../forms/SelectField.js";
import DescriptionFields from "./DescriptionFields.js";
import { sportLabel } from "./groupWords.js";

/** The screen that creates a club or a challenge from a react-hook-form `form`. Children are further fields. */
export default function NewGroupForm({ view, form, children }) {
    const { kind } = view;
    const navigation = useNavigation();
    const allowLeave = useLeaveGuard(form.formState.isDirty);
    const create = useAction(async (fields) => {
        const groupId = await createGroup(kind, fields);
        allowLeave();
        navigation.replace(view.route, { [kind.idField]: groupId });
    });

    return (
        <Screen
            padded
            title={`New ${kind.noun}`}
            back="close"
            footer={<Button label={`Create ${kind.noun}`} busy={create.busy} onPress={form.handleSubmit(create.run)} />}
        >
            <DescriptionFields control={form.control} />
            <SelectField
                control={form.control}
                name="sport"
                label="Sport"
                hint={`Anyone on Tercet can find and join the ${kind.noun}. What counts in it can't be changed later.`}
                options={[{ value: null, label: sportLabel(null), icon: view.icon }, ...SPORT_OPTIONS]}
            />
            {children}
        </Screen>
    );
}
