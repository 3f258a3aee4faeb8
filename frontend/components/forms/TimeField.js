import PickerField from "./PickerField.js";

/** The form's value is a time of day, "HH:mm". */
export default function TimeField(props) {
    return <PickerField mode="time" {...props} />;
}
