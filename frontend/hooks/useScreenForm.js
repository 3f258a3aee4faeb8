import { useEffect, useState } from "react";
import useEntryForm from "./useEntryForm.js";
import useGoBack from "./useGoBack.js";
import useLeaveGuard from "./useLeaveGuard.js";

/** useEntryForm for a whole screen, which asks before dropping changes and closes after `save` or on `close()`. */
export default function useScreenForm({ save, ...options }) {
    const goBack = useGoBack();
    const [isDone, setDone] = useState(false);
    const close = () => setDone(true);
    const form = useEntryForm({ ...options, onSave: (fields) => save(fields).then(close) });
    const allowLeave = useLeaveGuard(form.isDirty);

    useEffect(() => {
        if (!isDone) return;
        allowLeave();
        goBack();
    }, [isDone, allowLeave, goBack]);

    return { ...form, close };
}
