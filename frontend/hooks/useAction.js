import { useRef, useState } from "react";

import { notifyError } from "../utils/notify.js";

/** `run(...args)` calls the action unless it is still running. A failure goes to `onError`, by default a toast. */
export default function useAction(action, { onError = notifyError } = {}) {
    const [busy, setBusy] = useState(false);
    const running = useRef(false);

    async function run(...args) {
        if (running.current) return undefined;
        running.current = true;
        setBusy(true);
        try {
            return await action(...args);
        } catch (error) {
            onError(error);
            return undefined;
        } finally {
            running.current = false;
            setBusy(false);
        }
    }

    return { run, busy };
}
