import { useState } from "react";

import useAction from "../useAction.js";

/** Like useAction, but the failure's words stay in `error` until the next try. */
export default function useAuthAction(action) {
    const [error, setError] = useState(null);
    const { run, busy } = useAction(
        (input) => {
            setError(null);
            return action(input);
        },
        { onError: ({ message }) => setError(message) },
    );
    return { run, busy, error };
}
