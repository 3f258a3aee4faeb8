import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import useEntryForm from "./useEntryForm.js";
import useGoBack from "./useGoBack.js";
import useLeaveGuard from "./useLeaveGuard.js";

/** useEntryForm for a whole screen, which asks before dropping changes and closes after `save` or on `close()`. */
export default function useScreenForm({ save, ...options }) {
    const navigation = useNavigation();
    const goBack = useGoBack();
    const [isDirty, setDirty] = useState(false);
    const allowLeave = useLeaveGuard(isDirty);

    function close() {
        allowLeave();
        // The athlete may have left during a slow save.
        if (navigation.isFocused()) goBack();
    }

    const form = useEntryForm({ ...options, onDirty: setDirty, onSave: (fields) => save(fields).then(close) });
    return { ...form, close };
}
