import createInboxPushGateway from "../../../backend/social/createInboxPushGateway.js";

const INBOX = { name: "Inbox" };

const SCRIPT = [
    { title: "Demo Runner gave you kudos for Morning Run", body: null, route: INBOX },
    { title: "Demo Cyclist commented on Morning Ride", body: "That last climb looked hard.", route: INBOX },
    { title: "Demo Swimmer asked to follow you", body: null, route: INBOX },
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
