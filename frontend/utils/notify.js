import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

const SHORT_MS = 3000;
const LONG_MS = 6000;

function show(type, message, visibilityTime, action) {
    Toast.show({ type, text1: message, visibilityTime, props: { action } });
    AccessibilityInfo.announceForAccessibility(message);
}

export function notifyError(errorOrText, { action } = {}) {
    const message = typeof errorOrText === "string" ? errorOrText : errorOrText?.message;
    show("error", message || "Something went wrong. Try again.", LONG_MS, action);
}

/** `action` is `{ label, onPress }`, such as an undo. */
export function notifyDone(message, { action } = {}) {
    show("success", message, action ? LONG_MS : SHORT_MS, action);
}
