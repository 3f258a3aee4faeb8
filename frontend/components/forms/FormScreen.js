import Button from "../common/Button.js";
import Screen from "../common/Screen.js";

/** A composer for one thing, with "Save <noun>" pinned below its fields. */
export default function FormScreen({ noun, isNew, saveButton, children }) {
    return (
        <Screen
            title={`${isNew ? "New" : "Edit"} ${noun}`}
            back="close"
            padded
            footer={saveButton && <Button label={`Save ${noun}`} {...saveButton} />}
        >
            {children}
        </Screen>
    );
}
