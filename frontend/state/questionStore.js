import { create } from "zustand";
import { COACH_UNAVAILABLE } from "../../shared/insights/chat.js";
import { getServices } from "./services.js";

const keyOf = (uid) => `coach-questions:${uid}`;

/** By uid, what was asked on this phone: `{ id, question, insightId, about }`, and later an `answer` or a `problem`. */
export const useQuestionStore = create(() => ({}));

/** Unanswered questions also go to storage, to outlast the app. A full disk must not stop the chat. */
export function changeQuestions(uid, change) {
    const questions = change(useQuestionStore.getState()[uid] ?? []);
    useQuestionStore.setState({ [uid]: questions });
    const unanswered = questions.filter(({ answer }) => !answer);
    return Promise.allSettled([getServices().storage.setItem(keyOf(uid), JSON.stringify(unanswered))]);
}

export async function restoreQuestions(uid) {
    const [{ value }] = await Promise.allSettled([getServices().storage.getItem(keyOf(uid))]);
    const restored = JSON.parse(value ?? "[]").map((asked) => ({ ...asked, problem: COACH_UNAVAILABLE }));
    useQuestionStore.setState((all) => ({ [uid]: all[uid] ?? restored }));
}
