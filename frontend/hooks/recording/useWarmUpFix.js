import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { SIGNAL_GAP_SEC } from "../../../shared/recording/motion.js";
import { getServices } from "../../state/services.js";
import { notifyError } from "../../utils/notify.js";

/** Runs the GPS while `wanted`, so that it is ready at the start. Gives the latest fix, or null without a signal. */
export default function useWarmUpFix(wanted) {
    const [fix, setFix] = useState(null);
    useFocusEffect(
        useCallback(() => {
            if (!wanted) return undefined;
            let expiry = null;
            function show(latest) {
                setFix(latest);
                clearTimeout(expiry);
                expiry = setTimeout(() => setFix(null), SIGNAL_GAP_SEC * 1000);
            }
            const watching = getServices().location.watch(show).catch(notifyError);
            return () => {
                clearTimeout(expiry);
                setFix(null);
                watching.then((stop) => stop?.());
            };
        }, [wanted]),
    );
    return fix;
}
