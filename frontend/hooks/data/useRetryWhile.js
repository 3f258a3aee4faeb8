import { useEffect, useEffectEvent } from "react";

import backOffMs from "../../../backend/data/backOffMs.js";

/** Asks again, ever more rarely, for something of which no listener will tell. */
export default function useRetryWhile(isMissing, retry) {
    const tryAgain = useEffectEvent(retry);
    useEffect(() => {
        if (!isMissing) return undefined;
        let timer;
        function wait(tries) {
            timer = setTimeout(() => {
                tryAgain();
                wait(tries + 1);
            }, backOffMs(tries));
        }
        wait(0);
        return () => clearTimeout(timer);
    }, [isMissing]);
}
