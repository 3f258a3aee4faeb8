import { useState } from "react";
import useAction from "../useAction.js";
import useGoBack from "../useGoBack.js";
import useLeaveGuard from "../useLeaveGuard.js";

/** The props of a form's Save button, which closes the screen. Closing it otherwise asks first while `isDirty`. */
export default function useSaveAndClose(handleSubmit, isDirty, save) {
    const goBack = useGoBack();
    const allowLeave = useLeaveGuard(isDirty);
    // The screen is still there while it slides away, and a second tap would save twice.
    const [isSaved, setSaved] = useState(false);
    const { run, busy } = useAction(
        handleSubmit(async (values) => {
            await save(values);
            setSaved(true);
            allowLeave();
            goBack();
        }),
    );
    return { busy, disabled: isSaved, onPress: run };
}
