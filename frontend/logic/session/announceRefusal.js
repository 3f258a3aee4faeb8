import { navigationRef } from "../../navigation/navigationRef.js";
import { notifyError } from "../../utils/notify.js";

// At launch the outbox is at work before there is a screen to show a toast on.
function whenOnScreen(show) {
    if (navigationRef.isReady()) return show();
    const stop = navigationRef.addListener("ready", () => {
        stop();
        show();
    });
}

export default function announceRefusal({ label }, { code }) {
    const message =
        code === "data-loss"
            ? `"${label}" cannot be sent: its data on this phone is damaged.`
            : `The server refused "${label}". It is still on this phone.`;
    const action = { label: "Review", onPress: () => navigationRef.navigate("Outbox") };
    whenOnScreen(() => notifyError(message, { action }));
}
