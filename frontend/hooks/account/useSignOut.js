import { outbox } from "../../../backend/outbox/outbox.js";
import signOut from "../../logic/session/signOut.js";
import { confirm } from "../../state/overlayStore.js";
import useAction from "../useAction.js";

function questionFor(unsent) {
    if (unsent === 0)
        return { title: "Sign out?", message: "Everything you logged is in your account.", confirmLabel: "Sign out" };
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
        if (await confirm(questionFor(outbox.getState().entries.length))) await signOut();
    });
}
