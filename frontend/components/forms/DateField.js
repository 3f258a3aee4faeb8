import PickerField from "./PickerField.js";

/** The form's value, `min`, `max` and `opensOn` (where an empty picker opens) are days, "YYYY-MM-DD". */
export default function DateField(props) {
    return <PickerField mode="date" {...props} />;
}
