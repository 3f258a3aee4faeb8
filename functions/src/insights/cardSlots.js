// One document lists what the coach has said. A run claims its place there before it asks for wording, so that racing
// runs neither pass the day's cap nor pay for wording that is then thrown away.
import { randomUUID } from "node:crypto";
import chooseFinding, { REMEMBERED_MS } from "../../../shared/insights/chooseFinding.js";
import { insightPath, saidPath } from "../../../shared/insights/paths.js";
import { addDays, instantAt, localDay } from "../../../shared/time/days.js";
import accountExists from "../common/accountExists.js";
import readDocument from "../common/readDocument.js";

const PATIENT = { maxAttempts: 12 };

/** `change(said, transaction)` returns the new list, or nothing to leave it. A claim whose run died has lapsed. */
function changeSaid({ db, clock }, uid, change) {
    return db.runTransaction(async (transaction) => {
        if (!(await accountExists(db, uid, transaction))) return null;
        const now = clock.now();
        const { cards = [] } = (await readDocument(db, saidPath(uid), transaction)) ?? {};
        const kept = cards.filter((card) => card.showFrom > now - REMEMBERED_MS && (card.claimedUntil ?? now) >= now);
        const changed = change(kept, transaction);
        if (changed) transaction.set(db.doc(saidPath(uid)), { cards: changed });
        return changed;
    }, PATIENT);
}

function showUntilOf({ liveDays, lastDay }, showFrom, timeZone) {
    const usualLastDay = addDays(localDay(showFrom, timeZone), liveDays - 1);
    return instantAt(addDays(lastDay < usualLastDay ? lastDay : usualLastDay, 1), 0, timeZone);
}

/** The slot of the finding that is to be said, or null. One `cause` gives one card, however often its trigger arrives. */
export async function claimSlot(context, { id: uid, timeZone }, { findings, rated, cause, showFrom, claimedUntil }) {
    const cards = await changeSaid(context, uid, (said) => {
        const finding = chooseFinding(findings, { said, rated, showFrom, timeZone });
        if (!finding || said.some((card) => card.cause === cause)) return null;
        const { key, kind, pattern } = finding;
        const showUntil = showUntilOf(finding, showFrom, timeZone);
        return [...said, { id: randomUUID(), key, kind, pattern, cause, showFrom, showUntil, claimedUntil }];
    });
    return cards?.at(-1) ?? null;
}

export const releaseSlot = (context, uid, slot) =>
    changeSaid(context, uid, (said) => said.filter(({ id }) => id !== slot.id));

/** Writes the card, if its claim still stands. One that says "rest" ends those that say "push". */
export function fillSlot(context, uid, slot, content) {
    const { id, kind, pattern, showFrom, showUntil } = slot;
    const cardAt = (cardId) => context.db.doc(insightPath(uid, cardId));
    const isContradicted = (card) => kind === "rest" && card.kind === "push" && card.showUntil > showFrom;

    return changeSaid(context, uid, (said, transaction) => {
        if (!said.some((card) => card.id === id)) return null;
        transaction.create(cardAt(id), { ...content, kind, pattern, showFrom, showUntil, status: "new" });
        return said.flatMap((card) => {
            if (card.id === id) return { ...card, claimedUntil: null };
            if (!isContradicted(card)) return card;
            if (card.claimedUntil) return [];
            transaction.update(cardAt(card.id), { showUntil: showFrom });
            return { ...card, showUntil: showFrom };
        });
    });
}
