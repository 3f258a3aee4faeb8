import createScriptedPush from "./createScriptedPush.js";

// Only tests hand in ports, and there a banner must not cover a control unasked.
let relaysInbox = !globalThis.TERCET_PORTS;
const push = createScriptedPush({ relaysInbox: () => relaysInbox });

function Panel() {
    return (
        <fieldset>
            <legend>Push</legend>
            <button onClick={() => push.emit()}>Send a scripted message</button>
        </fieldset>
    );
}

function relayInbox() {
    relaysInbox = true;
}

export default { services: { push }, controls: { emitPush: push.emit, relayInbox }, Panel };
