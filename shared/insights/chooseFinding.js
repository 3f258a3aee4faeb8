import { clamp, sum } from "../arithmetic.js";
import { DAY_MS, daysBetween, localDay } from "../time/days.js";

export const CARDS_A_DAY = 3;
export const REMEMBERED_MS = 60 * DAY_MS;

const LIKING_STEP = 1.25;
const MOST_VOTES = { helpful: 2, dismissed: 3 };
const PAUSE_DAYS_A_DISMISSAL = 2;
// Dismissing a card about sleep must not silence a first warning of overload.
const URGENT_WEIGHT = 85;

/** "Helpful" less "dismissed", among the cards of a kind. */
function votesFor(kind, rated) {
    const votes = rated.filter((card) => card.kind === kind).map(({ status }) => (status === "helpful" ? 1 : -1));
    return clamp(sum(votes), -MOST_VOTES.dismissed, MOST_VOTES.helpful);
}

/**
 * The finding that deserves a card from `showFrom` on, or null. `said` is the cards so far, as
 * `{ key, kind, showFrom, showUntil }`, and `rated` those that the athlete dismissed or found helpful.
 */
export default function chooseFinding(findings, { said, rated, showFrom, timeZone }) {
    const day = localDay(showFrom, timeZone);
    const ageOf = (card) => daysBetween(localDay(card.showFrom, timeZone), day);
    if (said.filter((card) => ageOf(card) === 0).length >= CARDS_A_DAY) return null;

    const recentlyRated = rated.filter((card) => card.showFrom > showFrom - REMEMBERED_MS);
    const isResting = said.some(({ kind, showUntil }) => kind === "rest" && showUntil > showFrom);

    function scoreOf({ key, kind, weight, liveDays, repeatDays }) {
        const votes = votesFor(kind, recentlyRated);
        const liking = LIKING_STEP ** votes;
        const isRepeat = (card) => card.key === key && ageOf(card) < Math.max(liveDays, repeatDays / liking);
        const isTooSoon = (card) => card.kind === kind && ageOf(card) < -votes * PAUSE_DAYS_A_DISMISSAL;
        const isPaused = votes < 0 && weight < URGENT_WEIGHT && said.some(isTooSoon);
        if ((kind === "push" && isResting) || said.some(isRepeat) || isPaused) return 0;
        return weight * liking;
    }

    const [best = null] = findings.filter(scoreOf).sort((a, b) => scoreOf(b) - scoreOf(a));
    return best;
}
