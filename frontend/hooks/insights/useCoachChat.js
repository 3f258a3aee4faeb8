import { useEffect } from "react";
import newId from "../../../backend/data/newId.js";
import { latestExchanges } from "../../../shared/queries/insights.js";
import sendQuestion from "../../logic/insights/sendQuestion.js";
import { changeQuestions, restoreQuestions, useQuestionStore } from "../../state/questionStore.js";
import usePagedQuery from "../data/usePagedQuery.js";
import useAthlete from "../session/useAthlete.js";

const PAGE_SIZE = 20;

/** The `kept` history as a paged result, and as `exchanges`, oldest first, with what this phone has asked since. */
export default function useCoachChat() {
    const { id: uid } = useAthlete();
    const kept = usePagedQuery(latestExchanges({ uid, limit: PAGE_SIZE }));
    const asked = useQuestionStore((all) => all[uid]) ?? [];
    useEffect(() => void restoreQuestions(uid), [uid]);

    const isOnlyHere = ({ id }) => !kept.data.some((exchange) => exchange.id === id);
    useEffect(() => {
        if (!asked.every(isOnlyHere)) changeQuestions(uid, (questions) => questions.filter(isOnlyHere));
    });

    return {
        kept,
        exchanges: [...[...kept.data].reverse(), ...asked.filter(isOnlyHere)],
        ask: (question, card) =>
            sendQuestion(uid, { id: newId(), question, insightId: card?.id ?? null, about: card?.title ?? null }),
        retry: (exchange) => sendQuestion(uid, exchange),
        remove: (exchange) => changeQuestions(uid, (questions) => questions.filter(({ id }) => id !== exchange.id)),
    };
}
