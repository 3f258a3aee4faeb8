import { athletePath } from "../../../shared/account/paths.js";
import endOfQuietHours from "../../../shared/insights/endOfQuietHours.js";
import findPatterns from "../../../shared/insights/findPatterns.js";
import { COACH_MODES } from "../../../shared/insights/modes.js";
import { ratedInsights } from "../../../shared/queries/insights.js";
import { localDay } from "../../../shared/time/days.js";
import readDocument from "../common/readDocument.js";
import readRows from "../common/readRows.js";
import { claimSlot, fillSlot, releaseSlot } from "./cardSlots.js";
import readHistory from "./readHistory.js";
import readMode from "./readMode.js";
import wordCard from "./wordCard.js";

export const RUN_TIMEOUT_MS = 45_000;

async function contentOf({ db, gateways: { ai } }, athlete, finding) {
    const { title, body, next, figures, chart = null, link } = finding;
    // Read again, since agreement may have been taken back while the run waited for its turn.
    const mayAsk = ai && (await readMode(db, athlete.id)) === COACH_MODES.ai;
    const wording = mayAsk ? await wordCard(ai, finding, athlete) : null;
    return { title, body, next, figures, chart, link, ...wording, isAiWorded: wording !== null };
}

/** Looks at an athlete's history after the event that `cause` names, and writes at most one card. */
export default async function runCoach(context, uid, cause) {
    const { db, clock } = context;
    const createdAt = clock.now();
    const [athlete, mode] = await Promise.all([readDocument(db, athletePath(uid)), readMode(db, uid)]);
    if (!athlete || mode === COACH_MODES.off) return;

    const { timeZone } = athlete;
    const claimedUntil = createdAt + RUN_TIMEOUT_MS;
    // A run that begins just before the quiet hours may end in them.
    const showFrom = endOfQuietHours(createdAt, timeZone) ?? endOfQuietHours(claimedUntil, timeZone) ?? createdAt;
    // A held card has to be true on the morning on which it shows.
    const findings = findPatterns(await readHistory(db, athlete, localDay(showFrom, timeZone)));
    if (findings.length === 0) return;

    const rated = await readRows(db, ratedInsights({ uid }));
    const slot = await claimSlot(context, athlete, { findings, rated, cause, showFrom, claimedUntil });
    if (!slot) return;
    try {
        const finding = findings.find(({ pattern }) => pattern === slot.pattern);
        await fillSlot(context, uid, slot, { ...(await contentOf(context, athlete, finding)), createdAt });
    } catch (error) {
        await releaseSlot(context, uid, slot);
        throw error;
    }
}
