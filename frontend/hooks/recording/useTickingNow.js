import { useEffect, useState } from "react";

import { getServices } from "../../state/services.js";
import { isOnScreen } from "./useLiveValue.js";

const LOOK_EVERY_MS = 200;

const wholeSecondsFrom = (originAt) => originAt + Math.round((getServices().clock.now() - originAt) / 1000) * 1000;

/** The time, moving in whole seconds from `originAt`, so that a timer ticks evenly and renders once a second. */
export default function useTickingNow(originAt = 0) {
    const [now, setNow] = useState(() => wholeSecondsFrom(originAt));
    useEffect(() => {
        const timer = setInterval(() => isOnScreen() && setNow(wholeSecondsFrom(originAt)), LOOK_EVERY_MS);
        return () => clearInterval(timer);
    }, [originAt]);
    return now;
}
