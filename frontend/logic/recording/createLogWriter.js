import { encodeEvent } from "../../../shared/recording/log.js";
import setAlarm from "./setAlarm.js";

const RETRY_MS = 5000;

/** Appends events in order, one write at a time. What could not be written is kept and tried again. */
export default function createLogWriter({ append, nextNumber, onOutcome }) {
    let number = nextNumber;
    let unwritten = "";
    let writing = Promise.resolve();
    let cancelRetry = null;
    let closed = false;

    async function writeWaiting() {
        const text = unwritten;
        if (text === "" || cancelRetry !== null || closed) return;
        try {
            await append(text);
        } catch {
            cancelRetry = setAlarm(retry, RETRY_MS);
            onOutcome(false);
            return;
        }
        unwritten = unwritten.slice(text.length);
        onOutcome(true);
    }

    const flush = () => (writing = writing.then(writeWaiting));

    function retry() {
        cancelRetry?.();
        cancelRetry = null;
        return flush();
    }

    return {
        add(events) {
            for (const event of events) unwritten += encodeEvent(number++, event);
            return flush();
        },
        async close() {
            await retry();
            cancelRetry?.();
            closed = true;
        },
    };
}
