import createInboxPushGateway from "../../../backend/social/createInboxPushGateway.js";
import { DEMO_LOGINS } from "../../logins.js";

const [runner, cyclist, swimmer] = DEMO_LOGINS.slice(2).map(({ displayName }) => displayName);
const INBOX = { name: "Inbox" };

const SCRIPT = [
    { title: `${runner} gave you kudos for Morning Run`, body: null, route: INBOX },
    { title: `${cyclist} commented on Morning Ride`, body: "That last climb looked hard.", route: INBOX },
    { title: `${swimmer} asked to follow you`, body: null, route: INBOX },
];

/** A PushGateway whose `emit` sends a given message or the next of a script, and which can pass on the real ones. */
export default function createScriptedPush({ relaysInbox }) {
    const real = createInboxPushGateway();
    const listeners = new Set();
    let emitted = 0;

    function emit(message = SCRIPT[emitted++ % SCRIPT.length]) {
        listeners.forEach((listener) => listener(message));
    }

    real.onMessage((message) => relaysInbox() && emit(message));
    return {
        emit,
        register: real.register,
        onMessage(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
