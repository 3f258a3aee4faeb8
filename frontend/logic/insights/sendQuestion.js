import askCoach from "../../../backend/insights/askCoach.js";
import { changeQuestions } from "../../state/questionStore.js";

/** Asks a new question, or an earlier one again. It carries on when the chat is closed. */
export default async function sendQuestion(uid, { problem, ...asked }) {
    changeQuestions(uid, (questions) => [...questions.filter(({ id }) => id !== asked.id), asked]);
    const outcome = await askCoach(asked).catch((error) => ({ ...asked, problem: error.message }));
    await changeQuestions(uid, (questions) => questions.map((other) => (other.id === asked.id ? outcome : other)));
}
