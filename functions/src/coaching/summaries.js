// Keeps the summary on each active link: see shared/coaching/roster.js.
import { isDeepStrictEqual } from "node:util";
import { isTimeZone } from "../../../shared/account/athleteSchema.js";
import { athletePath } from "../../../shared/account/paths.js";
import { isActive, linkPath } from "../../../shared/coaching/links.js";
import { planPath } from "../../../shared/coaching/plans.js";
import { planDigest, SUMMARY_DAYS } from "../../../shared/coaching/roster.js";
import { assignedPlansBetween, openLinksAsAthlete } from "../../../shared/queries/coaching.js";
import { followedActivitiesByStart } from "../../../shared/queries/social.js";
import { addDays, dayAtOffset } from "../../../shared/time/days.js";
import readDocument from "../common/readDocument.js";
import readRows from "../common/readRows.js";
import readDailyLoads from "../progress/readDailyLoads.js";

const LAST_DAY = "2999-12-31";
// A week of plans, or an import, arrives at once and queues for the one link.
const PATIENT = { maxAttempts: 15 };

const daysAgo = (clock, count) => addDays(dayAtOffset(clock.now(), 0), -count);

const activityDigest = ({ id, title, sport, day }) => ({ id, title, sport, day });

async function readTraining({ db, clock }, uid, transaction) {
    const [athlete, [last], loads] = await Promise.all([
        readDocument(db, athletePath(uid)),
        readRows(db, followedActivitiesByStart({ ownerIds: [uid], sinceAt: 0, limit: 1 }), transaction),
        readDailyLoads(db, uid, daysAgo(clock, SUMMARY_DAYS.loads), daysAgo(clock, -1), { forCoach: true }),
    ]);
    // Rules check only the letters of a time zone, and one that does not exist would break the coach's whole list.
    const timeZone = athlete && isTimeZone(athlete.timeZone) ? athlete.timeZone : "UTC";
    return { timeZone, lastActivity: last ? activityDigest(last) : null, loads };
}

export async function readSummary(context, { coachId, athleteId: uid }, transaction) {
    const range = { uid, coachId, fromDay: daysAgo(context.clock, SUMMARY_DAYS.plans), toDay: LAST_DAY };
    const plans = await readRows(context.db, assignedPlansBetween(range), transaction);
    return {
        ...(await readTraining(context, uid, transaction)),
        plans: Object.fromEntries(plans.map((plan) => [plan.id, planDigest(plan)])),
    };
}

function changeSummary(db, { coachId, athleteId }, changesTo) {
    const path = linkPath(coachId, athleteId);
    return db.runTransaction(async (transaction) => {
        const link = await readDocument(db, path, transaction);
        if (!isActive(link)) return;
        const summary = { ...link.summary, ...(await changesTo(link.summary, transaction)) };
        if (!isDeepStrictEqual(summary, link.summary)) transaction.update(db.doc(path), { summary });
    }, PATIENT);
}

export async function summariseActivity(context, { ownerId: uid }) {
    const links = await readRows(context.db, openLinksAsAthlete({ uid }));
    for (const link of links.filter(isActive)) {
        await changeSummary(context.db, link, (_, transaction) => readTraining(context, uid, transaction));
    }
}

export function summarisePlan({ db, clock }, { coachId, athleteId }, planId) {
    return changeSummary(db, { coachId, athleteId }, async (summary, transaction) => {
        const plan = await readDocument(db, planPath(athleteId, planId), transaction);
        const plans = { ...summary.plans, [planId]: plan?.coachId === coachId ? planDigest(plan) : null };
        const isKept = ([, digest]) => digest?.date >= daysAgo(clock, SUMMARY_DAYS.plans);
        return { plans: Object.fromEntries(Object.entries(plans).filter(isKept)) };
    });
}
