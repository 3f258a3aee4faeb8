import { disableNetwork } from "firebase/firestore";
import { useDeviceState } from "./deviceState.js";

const isConnected = () => navigator.onLine && !useDeviceState.getState().airplaneMode;

// The page's own assets, and blob: and data: addresses, stand for what is on the phone.
const staysOnPhone = (resource) =>
    [location.origin, "null"].includes(new URL(resource.url ?? resource, location).origin);
const isGrounded = (resource) => !isConnected() && !staysOnPhone(resource);

/** Makes requests fail in airplane mode. Called before Firebase starts, which sends its first one at once. */
export function groundRequests() {
    const send = globalThis.fetch;
    globalThis.fetch = (resource, options) =>
        isGrounded(resource) ? Promise.reject(new TypeError("Failed to fetch")) : send(resource, options);

    // Firestore sends its transactions this way.
    globalThis.XMLHttpRequest = class extends XMLHttpRequest {
        open(method, url, ...rest) {
            this.grounded = isGrounded(url);
            super.open(method, this.grounded ? "data:," : url, ...rest);
        }

        send(body) {
            super.send(body);
            if (this.grounded) queueMicrotask(() => this.abort());
        }
    };
}

/** Firestore's open streams are cut as well. The app reopens them itself when the network returns. */
export function groundDatabase(db) {
    if (useDeviceState.getState().airplaneMode) disableNetwork(db);
    useDeviceState.subscribe((now, before) => now.airplaneMode && !before.airplaneMode && disableNetwork(db));
    // The emulator goes on serving the listeners of a page that left without a word, and slows down with each.
    addEventListener("pagehide", ({ persisted }) => persisted || disableNetwork(db));
}

export default {
    watch(onChange) {
        const report = () => onChange(isConnected());
        const listening = new AbortController();
        for (const event of ["online", "offline"]) addEventListener(event, report, { signal: listening.signal });
        const unsubscribe = useDeviceState.subscribe(
            (now, before) => now.airplaneMode !== before.airplaneMode && report(),
        );
        report();
        return () => {
            listening.abort();
            unsubscribe();
        };
    },
};
