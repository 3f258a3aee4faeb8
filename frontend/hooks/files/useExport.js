import { useEffect, useRef, useState } from "react";
import exportEverything from "../../logic/files/exportEverything.js";
import useToday from "../session/useToday.js";
import useAction from "../useAction.js";

const NOT_STARTED = { share: 0, archive: null, fault: null };

/** Builds the archive of everything. Leaving the screen stops it. */
export default function useExport() {
    const today = useToday();
    const [state, setState] = useState(NOT_STARTED);
    const stopped = useRef(false);
    const stop = () => {
        stopped.current = true;
    };
    useEffect(() => stop, []);

    async function build() {
        stopped.current = false;
        setState(NOT_STARTED);
        const onProgress = (done, total) => setState({ ...NOT_STARTED, share: Math.min(1, done / total) });
        const archive = await exportEverything({ today, onProgress, isStopped: () => stopped.current });
        setState({ ...NOT_STARTED, archive });
    }
    const { run, busy } = useAction(build, { onError: ({ message }) => setState({ ...NOT_STARTED, fault: message }) });
    return { ...state, isRunning: busy, start: run, stop };
}
