import { useRef, useState } from "react";
import { useDebouncedCallback } from "use-debounce";

import { logEvent } from "../../logic/recording/recorder.js";

const TYPING_PAUSE_MS = 500;

const logDescription = (description) => logEvent("describe", { description });

/**
 * Keeps all that is entered on Save in the recording's log. `describe` takes the form's fields. `correct` takes
 * `details` or a distance `typedM` in place of the recorded ones, which no longer hold once the recording goes on.
 */
export default function useDescription({ description }) {
    const latest = useRef(description);
    const [corrections, setCorrections] = useState(description.corrections ?? {});
    const logSoon = useDebouncedCallback(logDescription, TYPING_PAUSE_MS, { leading: true, flushOnExit: true });

    function describe(changes) {
        latest.current = { ...latest.current, ...changes };
        logSoon(latest.current);
    }

    function correct(changes) {
        describe({ corrections: { ...latest.current.corrections, ...changes } });
        setCorrections(latest.current.corrections);
    }

    function dropCorrections() {
        describe({ corrections: {} });
        logSoon.flush();
    }

    return { corrections, correct, describe, dropCorrections };
}
