import { outbox } from "../../../backend/outbox/outbox.js";
import signOut from "../../logic/session/signOut.js";
import { confirm } from "../../state/overlayStore.js";
import { isRecording, useRecordingStore } from "../../state/recordingStore.js";
import useAction from "../useAction.js";

function questionFor(unsent, hasUnsavedRecording) {
    if (unsent === 0) {
        const message = hasUnsavedRecording
            ? "Your unsaved recording waits on this phone until you sign in here again."
            : "Everything you logged is in your account.";
        return { title: "Sign out?", message, confirmLabel: "Sign out" };
    }
    return {
        title: unsent === 1 ? "1 entry is not sent yet" : `${unsent} entries are not sent yet`,
        message:
            "Unsent entries exist only on this phone. They are sent when you next sign in here, and lost if the app is removed first.",
        confirmLabel: "Sign out anyway",
        cancelLabel: "Stay signed in",
        destructive: true,
    };
}

export default function useSignOut() {
    return useAction(async () => {
        if (isRecording()) throw new Error("Finish your recording before you sign out.");
        const question = questionFor(outbox.getState().entries.length, useRecordingStore.getState().recording !== null);
        if (await confirm(question)) await signOut();
    });
}
