import { useShallow } from "zustand/react/shallow";
import liveCards from "../../../shared/insights/liveCards.js";
import { useMinuteStore } from "../../state/minuteStore.js";
import useQuery from "../data/useQuery.js";
import useAthlete from "../session/useAthlete.js";

/** Those cards of a query that are on show now. A held one joins them when its time comes. */
export default function useLiveCards(query) {
    const cards = useQuery(query({ uid: useAthlete().id }));
    return { ...cards, data: useMinuteStore(useShallow(({ now }) => liveCards(cards.data, now))) };
}
