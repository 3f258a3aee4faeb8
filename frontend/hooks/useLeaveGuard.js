import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useRef } from "react";

import { confirmDiscard } from "../state/overlayStore.js";

/** Asks before the screen closes while `dirty`. Call the returned `allowLeave()` after a save, before navigating. */
export default function useLeaveGuard(dirty) {
    const navigation = useNavigation();
    const allowed = useRef(false);

    usePreventRemove(dirty, async ({ data }) => {
        if (allowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
    });

    return useCallback(() => {
        allowed.current = true;
    }, []);
}
