import assert from "node:assert/strict";
import { test } from "node:test";
import addActivity from "../../dev/seed/addActivity.js";
import { demoDraft } from "../../dev/seed/demoDrafts.js";
import scoreActivity from "../../functions/src/social/groups/scoreActivity.js";
import settleMembership from "../../functions/src/social/groups/settleMembership.js";
import { CHALLENGE, CLUB, groupPath, membershipPath, standingPath } from "../../shared/social/groups.js";
import { dumpDatabase } from "../support/server.js";
import { addGroup, addMember, addRun, openCommunity } from "../support/social.js";

const clock = { now: () => Date.parse("2026-03-11T12:00Z") };
const on = (day, distanceM, fields) => ({ startAt: Date.parse(`2026-${day}T08:00Z`), distanceM, ...fields });
const RUNNERS = { name: "Runners", description: "", sport: "running" };
const MARCH = {
    title: "March",
    description: "",
    sport: "running",
    metric: "distance",
    target: 50_000,
    startDate: "2026-03-01",
    endDate: "2026-03-31",
};

async function leave(context, kind, group, { id }) {
    await context.db.doc(membershipPath(kind, group.id, id)).delete();
    await settleMembership(context, kind, group.id, id);
}

test("boards count earlier activities, and follow edits and deletes whatever the order of events", async () => {
    const {
        context,
        athletes: [ana],
        read,
    } = await openCommunity(1, { clock });
    await addRun(context, ana, on("02-28", 9000));
    await addRun(context, ana, on("03-01", 4000));
    await addRun(context, ana, on("03-09", 7000, { visibility: "private" }));
    const club = await addGroup(context, CLUB, RUNNERS, [ana]);
    const challenge = await addGroup(context, CHALLENGE, MARCH, [ana]);

    const distanceIn = async (period) => (await read(standingPath(club.id, period, ana.id)))?.distanceM ?? 0;
    const totals = async () => ({
        week: await distanceIn("week-2026-03-09"),
        march: await distanceIn("month-2026-03-01"),
        february: await distanceIn("month-2026-02-01"),
        progress: (await read(membershipPath(CHALLENGE, challenge.id, ana.id))).progress,
    });
    const withoutRun = { week: 0, march: 4000, february: 9000, progress: 4000 };
    assert.deepEqual(await totals(), withoutRun);

    const run = await addRun(context, ana, on("03-10", 5000));
    assert.deepEqual(await totals(), { week: 5000, march: 9000, february: 9000, progress: 9000 });

    const events = [{ activityId: run.id, ownerId: ana.id, before: null, after: run }];
    async function change(after) {
        const reference = context.db.doc(`activities/${run.id}`);
        await (after ? reference.set(after) : reference.delete());
        events.unshift({ ...events[0], before: events[0].after, after });
        for (const event of events) await scoreActivity(context, event);
        return totals();
    }

    assert.deepEqual(await change({ ...run, visibility: "private", listed: false }), withoutRun);
    assert.deepEqual(await change({ ...run, day: "2026-02-27" }), { ...withoutRun, february: 14000 });
    assert.deepEqual(
        await change({ ...run, sport: "walking", legs: [{ ...run.legs[0], sport: "walking" }] }),
        withoutRun,
    );
    assert.equal((await change({ ...run, legs: [{ ...run.legs[0], distanceM: 6000 }] })).progress, 10000);
    assert.deepEqual(await change(null), withoutRun);
});

test("a triathlon adds its run leg to running challenges by distance, time and count", async () => {
    const {
        context,
        athletes: [athlete],
        read,
    } = await openCommunity(1, { clock });
    const challenges = await Promise.all(
        ["distance", "time", "count"].map((metric) => addGroup(context, CHALLENGE, { ...MARCH, metric }, [athlete])),
    );
    const [{ legs }] = await Promise.all([
        addActivity(context, { athlete, draft: demoDraft("triathlon", on("03-08")) }),
        addRun(context, athlete, on("03-10", 5000)),
    ]);
    const { distanceM, movingSec } = legs.find(({ sport }) => sport === "running");
    const entries = await Promise.all(challenges.map(({ id }) => read(membershipPath(CHALLENGE, id, athlete.id))));
    assert.deepEqual(
        entries.map(({ progress }) => progress),
        [Math.round(distanceM) + 5000, movingSec + 1500, 2],
    );
});

test("a club passes to whoever joined first when its owner leaves, and closes with its last member", async () => {
    const {
        context,
        athletes: [founder, early, late],
        read,
    } = await openCommunity(3, { clock });
    await addRun(context, founder, on("03-10", 5000));
    const club = await addGroup(context, CLUB, RUNNERS, [founder, early]);
    await addMember({ ...context, clock: { now: () => clock.now() + 1 } }, CLUB, club, late);
    const reference = context.db.doc(groupPath(CLUB, club.id));

    await leave(context, CLUB, club, founder);
    const { ownerId, memberCount } = await read(reference.path);
    assert.deepEqual([ownerId, memberCount], [early.id, 2]);
    assert.equal(JSON.stringify(await dumpDatabase(reference)).includes(founder.id), false);

    await leave(context, CLUB, club, late);
    await leave(context, CLUB, club, early);
    assert.deepEqual([await read(reference.path), await dumpDatabase(reference)], [null, {}]);
});
