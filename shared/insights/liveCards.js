export const saysRest = (cards) => cards.some(({ kind }) => kind === "rest");

export const restBeforePush = (cards) => (saysRest(cards) ? cards.filter(({ kind }) => kind !== "push") : cards);

/** The cards to show at `now`. Only a held one waits for the phone's clock, which may be behind the server's. */
export default function liveCards(cards, now) {
    const isDue = ({ showFrom, createdAt }) => showFrom === createdAt || showFrom <= now;
    const live = cards.filter((card) => card.status !== "dismissed" && isDue(card) && now < card.showUntil);
    return restBeforePush(live);
}
