import { useState } from "react";
import Sheet from "../common/Sheet.js";

/**
 * A Sheet around a short form, open while there is a `subject` to edit. `form` is a component that gets `subject`,
 * `onDirty`, `onClose` and the other props; `titleOf(subject)` names the sheet.
 */
export default function FormSheet({ form: Form, subject, titleOf, onClose, ...formProps }) {
    const [dirty, setDirty] = useState(false);
    // The last subject stays while the sheet slides away.
    const [shown, setShown] = useState(subject);
    if (subject && subject !== shown) setShown(subject);

    return (
        <Sheet open={subject} onClose={onClose} title={shown && titleOf(shown)} dirty={dirty}>
            <Form subject={shown} onDirty={setDirty} onClose={onClose} {...formProps} />
        </Sheet>
    );
}
