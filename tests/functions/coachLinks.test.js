import assert from "node:assert/strict";
import { test } from "node:test";
import eraseAccount from "../../functions/src/account/eraseAccount.js";
import coaching from "../../functions/src/coaching/index.js";
import readDocument from "../../functions/src/common/readDocument.js";
import readRows from "../../functions/src/common/readRows.js";
import { linkPath, MOST_ATHLETES } from "../../shared/coaching/links.js";
import { planPath } from "../../shared/coaching/plans.js";
import { inboxItems } from "../../shared/queries/social.js";
import { addPlan, linkCoach, TWO_REPEATS } from "../support/coaching.js";
import { callAs, isolatedContext, newAthlete } from "../support/server.js";
import { addComment, addRun } from "../support/social.js";

const context = isolatedContext();
const { db } = context;

const people = (count) => Promise.all(Array.from({ length: count }, () => newAthlete(context)));
const linkOf = (coach, athlete) => readDocument(db, linkPath(coach.id, athlete.id));
const setMode = (user, isCoach) => callAs(context, user.id, "setCoachMode", { isCoach });
const change = (user, input) => callAs(context, user.id, "changeCoachLink", input);
const invite = (coach, athlete) => change(coach, { action: "invite", athleteId: athlete.id });
const accept = (athlete, coach, sharesHealth = false) =>
    change(athlete, { action: "accept", coachId: coach.id, sharesHealth });
const inboxOf = async ({ id: uid }) => (await readRows(db, inboxItems({ uid }))).map(({ text }) => text);

async function endEvent(coach, athlete, status = "active") {
    const link = await linkOf(coach, athlete);
    const event = { before: { ...link, status }, after: { ...link, status: "ended" } };
    await coaching.triggers.coachLinkWritten.run(context, event);
}

test("a link needs coach mode, an invitation and the athlete's own consent", async () => {
    const [coach, athlete] = await people(2);
    await assert.rejects(invite(coach, athlete), /coach mode/);
    await setMode(coach, true);
    await assert.rejects(invite(coach, coach), /your own account/);
    await assert.rejects(accept(athlete, coach), /no longer open/);

    await Promise.all([invite(coach, athlete), invite(coach, athlete)]);
    assert.deepEqual(await inboxOf(athlete), ["offers to coach you"]);
    await assert.rejects(accept(coach, athlete), /no longer open/);
    await assert.rejects(accept(coach, coach), /your own account/);
    const forAnother = { action: "accept", coachId: coach.id, athleteId: athlete.id, sharesHealth: true };
    await assert.rejects(change(coach, forAnother), { code: "invalid-argument" });
    const invited = await linkOf(coach, athlete);
    assert.deepEqual([invited.status, invited.summary], ["invited", undefined]);

    await accept(athlete, coach, true);
    await invite(coach, athlete);
    const active = await linkOf(coach, athlete);
    assert.deepEqual([active.status, active.sharesHealth], ["active", true]);
    assert.deepEqual([await inboxOf(athlete), await inboxOf(coach)], [[], ["accepted you as their coach"]]);
});

test("either side, a block, or turning coach mode off ends a link and leaves nothing on it", async () => {
    const [coach, ...athletes] = await people(5);
    const [leaver, dismissed, blocker, last] = athletes;
    for (const athlete of athletes) await linkCoach(context, coach, athlete, { sharesHealth: true });

    await change(leaver, { action: "leave", coachId: coach.id });
    await change(coach, { action: "dismiss", athleteId: dismissed.id });
    await callAs(context, blocker.id, "blockAthlete", { athleteId: coach.id });
    await assert.rejects(invite(coach, blocker), { code: "permission-denied" });
    const statuses = await Promise.all(athletes.map(async (athlete) => (await linkOf(coach, athlete)).status));
    assert.deepEqual(statuses, ["ended", "ended", "ended", "active"]);

    await setMode(coach, false);
    const { status, sharesHealth, summary } = await linkOf(coach, last);
    assert.deepEqual([status, sharesHealth, summary], ["ended", false, undefined]);
    await assert.rejects(accept(last, coach), /no longer open/);
});

test("the other end hears once that a link has ended, but not of a block or a declined invitation", async () => {
    const [coach, ...athletes] = await people(5);
    const [leaver, dismissed, blocker, decliner] = athletes;
    for (const athlete of [leaver, dismissed, blocker]) await linkCoach(context, coach, athlete);
    await invite(coach, decliner);

    for (const athlete of [leaver, decliner]) await change(athlete, { action: "leave", coachId: coach.id });
    await change(coach, { action: "dismiss", athleteId: dismissed.id });
    await callAs(context, blocker.id, "blockAthlete", { athleteId: coach.id });
    for (const athlete of [leaver, leaver, dismissed, blocker]) await endEvent(coach, athlete);
    await endEvent(coach, decliner, "invited");

    assert.deepEqual(await inboxOf(coach), ["is no longer your athlete"]);
    assert.deepEqual(await Promise.all(athletes.map(inboxOf)), [[], ["is no longer your coach"], [], []]);
});

test("an ended coach's inbox no longer quotes the athlete's activities", async () => {
    const [coach, athlete] = await people(2);
    await linkCoach(context, coach, athlete);
    const run = await addRun(context, athlete, { title: "Hill reps", visibility: "followers" });
    await addComment(context, athlete, run, `@${coach.handle} my knee hurt`);
    assert.ok((await inboxOf(coach)).includes("mentioned you on Hill reps"));

    await change(athlete, { action: "leave", coachId: coach.id });
    await endEvent(coach, athlete);
    assert.deepEqual(await inboxOf(coach), ["is no longer your athlete"]);
});

test("past the limit of athletes an invitation is refused", async () => {
    const [coach, athlete] = await people(2);
    await setMode(coach, true);
    const batch = db.batch();
    for (let count = 0; count < MOST_ATHLETES; count++) {
        batch.set(db.doc(linkPath(coach.id, count)), { coachId: coach.id, athleteId: `${count}`, status: "invited" });
    }
    await batch.commit();
    await assert.rejects(invite(coach, athlete), /at most 100 athletes/);
});

test("the athlete keeps a coach's plans when the link ends or the coach's account goes", async () => {
    const [coach, leaver, stayer] = await people(3);
    const plans = [];
    for (const athlete of [leaver, stayer]) {
        await linkCoach(context, coach, athlete);
        plans.push(await addPlan(context, { workout: TWO_REPEATS, athlete, coach, date: "2026-06-01" }));
    }
    const coachesOfPlans = () =>
        Promise.all(plans.map(async ({ athleteId, id }) => (await readDocument(db, planPath(athleteId, id))).coachId));

    await change(leaver, { action: "leave", coachId: coach.id });
    // The second is a late event, of a link that is active again.
    await Promise.all([endEvent(coach, leaver), endEvent(coach, stayer)]);
    assert.deepEqual(await coachesOfPlans(), [null, coach.id]);

    await eraseAccount(context, coach.id, coaching.accountData);
    assert.deepEqual([await coachesOfPlans(), await linkOf(coach, stayer)], [[null, null], null]);
});
