import { encodeEvent } from "../../../shared/recording/log.js";

const RETRY_MS = 5000;

/** Appends events in order, one write at a time. What could not be written is kept and tried again. */
export default function createLogWriter({ append, nextNumber, onOutcome }) {
    let number = nextNumber;
    let unwritten = "";
    let writing = Promise.resolve();
    let retryTimer = null;
    let closed = false;

    async function writeWaiting() {
        const text = unwritten;
        if (text === "" || retryTimer !== null || closed) return;
        try {
            await append(text);
        } catch {
            retryTimer = setTimeout(retry, RETRY_MS);
            onOutcome(false);
            return;
        }
        unwritten = unwritten.slice(text.length);
        onOutcome(true);
    }

    const flush = () => (writing = writing.then(writeWaiting));

    function retry() {
        clearTimeout(retryTimer);
        retryTimer = null;
        return flush();
    }

    return {
        add(events) {
            for (const event of events) unwritten += encodeEvent(number++, event);
            return flush();
        },
        async close() {
            await retry();
            clearTimeout(retryTimer);
            closed = true;
        },
    };
}
