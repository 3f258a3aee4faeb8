import { useEffect, useState } from "react";
import { useDebounce } from "use-debounce";

import checkHandle from "../../../backend/account/checkHandle.js";
import { handleSchema } from "../../../shared/account/athleteSchema.js";

const TYPING_PAUSE_MS = 300;

/** `{ handle, isFree }` once the server has answered for what is typed, otherwise null. */
export default function useHandleCheck(typed) {
    const handle = handleSchema.safeParse(typed).data;
    const [settled] = useDebounce(handle, TYPING_PAUSE_MS);
    const [answers, setAnswers] = useState(() => new Map());

    useEffect(() => {
        if (!settled) return;
        checkHandle(settled).then(
            (isFree) => setAnswers((known) => new Map(known).set(settled, isFree)),
            // Only a hint is lost: the server checks again when the handle is saved.
            () => null,
        );
    }, [settled]);

    return answers.has(handle) ? { handle, isFree: answers.get(handle) } : null;
}
