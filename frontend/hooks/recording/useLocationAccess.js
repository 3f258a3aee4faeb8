import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";

import { getServices } from "../../state/services.js";
import { notifyError } from "../../utils/notify.js";

/** `access` is null at first, then the location service's word. It is read again on return from the phone's settings. */
export default function useLocationAccess() {
    const { location } = getServices();
    const [access, setAccess] = useState(null);
    const check = useCallback(() => location.access().then(setAccess, notifyError), [location]);

    useEffect(() => {
        check();
        const subscription = AppState.addEventListener("change", check);
        return () => subscription.remove();
    }, [check]);

    return {
        access,
        check,
        askForForeground: () => location.askForForeground().then(check, notifyError),
        askForBackground: () => location.askForBackground().then(check, notifyError),
    };
}
