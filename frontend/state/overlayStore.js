import { create } from "zustand";

/** What the app-wide tooltip sheet and confirm dialog show. */
export const useOverlayStore = create(() => ({ explanation: null, question: null }));

export const explain = (explanation) => useOverlayStore.setState({ explanation });

export function answerQuestion(agreed) {
    useOverlayStore.getState().question?.resolve(agreed);
    useOverlayStore.setState({ question: null });
}

/** Asks `{ title, message?, confirmLabel?, cancelLabel?, destructive?, icon? }` and resolves to true or false. */
export function confirm(question) {
    answerQuestion(false);
    return new Promise((resolve) => useOverlayStore.setState({ question: { ...question, resolve } }));
}

export const confirmDiscard = () =>
    confirm({
        title: "Discard changes?",
        message: "What you entered here has not been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        destructive: true,
    });
