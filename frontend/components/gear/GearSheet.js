import FormSheet from "../forms/FormSheet.js";
import GearForm from "./GearForm.js";

/** Edits `item`, or adds one when `item` has only a `type`. With `quick`, it asks for no more than type and name. */
export default function GearSheet({ item, ...sheetProps }) {
    return (
        <FormSheet
            form={GearForm}
            subject={item}
            titleOf={({ id }) => (id ? "Edit gear" : "Add gear")}
            {...sheetProps}
        />
    );
}
