// The phone's side of health-store sync, through the real adapters and under the real rules.
import assert from "node:assert/strict";
import { test } from "node:test";
import deleteActivity from "../../backend/activities/deleteActivity.js";
import saveActivity from "../../backend/activities/saveActivity.js";
import { connection } from "../../backend/connection.js";
import { outbox } from "../../backend/outbox/outbox.js";
import { finishedWorkout } from "../../dev/seed/wornDays.js";
import { connectHealthStore, loadHealthLink, saveHealthLink } from "../../frontend/logic/watch/healthLink.js";
import syncHealthStore from "../../frontend/logic/watch/syncHealthStore.js";
import { NO_RECORDING, useRecordingStore } from "../../frontend/state/recordingStore.js";
import { provideServices } from "../../frontend/state/services.js";
import { useSessionStore } from "../../frontend/state/sessionStore.js";
import { usePhoneHealthStore } from "../../frontend/state/watchStore.js";
import readDocument from "../../functions/src/common/readDocument.js";
import readRows from "../../functions/src/common/readRows.js";
import { resolveDay } from "../../shared/health/resolveDay.js";
import { healthDayPath } from "../../shared/health/summary.js";
import { activitiesOwnedBy } from "../../shared/queries/account.js";
import { DAY_MS, MINUTE_MS, addDays, dayAtOffset } from "../../shared/time/days.js";
import { connectAs } from "../support/client.js";
import { STORE_NAMES, phoneWith } from "../support/healthStores.js";
import { eventually, liveContext, newAthlete } from "../support/server.js";

const yesterday = addDays(dayAtOffset(Date.now(), 0), -1);
const NIGHT = {
    wokeAt: Date.parse(`${yesterday}T07:00Z`),
    sleepMin: 460,
    hrvMs: 60,
    restingHr: 49,
    weightKg: 71.5,
    bodyFatPct: 15,
};
const runOf = (daysAgo) => ({ distanceM: 1000, startAt: daysAgo && Date.now() - daysAgo * DAY_MS });

async function connectedPhone(t, storeName) {
    const athlete = await newAthlete(liveContext);
    const { device, close } = await connectAs(athlete);
    t.after(close);
    const { phone, healthStore } = phoneWith(storeName);
    provideServices({ ...device, firebase: connection, healthStore, clock: phone });
    useSessionStore.setState({ athlete });
    useRecordingStore.setState({ lookup: "done" });
    await connectHealthStore();
    return {
        athlete,
        phone,
        device,
        /** As after a restart, from what the phone has stored. */
        async sync() {
            await loadHealthLink(athlete.id);
            const { activities = 0, healthDays } = await syncHealthStore();
            await eventually(
                () =>
                    assert.deepEqual(
                        outbox.getState().entries.map(({ refusal }) => refusal),
                        [],
                    ),
                30_000,
            );
            return [activities, healthDays];
        },
        activities: async () =>
            (await readRows(liveContext.db, activitiesOwnedBy({ uid: athlete.id }))).sort(
                (a, b) => a.startAt - b.startAt,
            ),
        day: () => readDocument(liveContext.db, healthDayPath(athlete.id, yesterday)),
    };
}

for (const name of STORE_NAMES) {
    test(`${name}: history arrives private, later reads bring only news, and what was deleted stays so`, async (t) => {
        const { phone, sync, activities, day } = await connectedPhone(t, name);
        for (const daysAgo of [95, 80]) phone.write("workout", runOf(daysAgo));
        phone.write("night", NIGHT);
        assert.deepEqual(await sync(), [1, 1]);
        const { sleepMin, hrvMs, hrvMethod, restingHr, weightKg, bodyFatPct } = resolveDay(await day());
        assert.deepEqual([sleepMin, hrvMs, restingHr, weightKg, bodyFatPct], [460, 60, 49, 71.5, 15]);
        assert.deepEqual([hrvMethod, (await day()).isHistory], [name === "Apple Health" ? "sdnn" : "rmssd", true]);
        assert.deepEqual(await sync(), [0, 0]);

        phone.write("workout", runOf());
        assert.deepEqual(await sync(), [1, 0]);
        const [old, fresh] = await activities();
        assert.deepEqual(
            [old.visibility, old.isHistory, fresh.visibility, fresh.isHistory],
            ["private", true, "followers", false],
        );

        await deleteActivity(fresh);
        await saveHealthLink(null);
        await connectHealthStore();
        await sync();
        assert.deepEqual(
            (await activities()).map(({ id }) => id),
            [old.id],
        );
    });

    test(`${name}: what is refused is left out, and arrives once it is allowed`, async (t) => {
        const { phone, sync, day } = await connectedPhone(t, name);
        phone.refused = new Set(["Workouts", "Sleep"]);
        phone.write("workout", runOf(2));
        phone.write("night", NIGHT);
        assert.deepEqual(await sync(), [0, 1]);
        assert.deepEqual(Object.keys((await day()).healthStore).sort(), [
            "bodyFatPct",
            "hrvMs",
            "restingHr",
            "weightKg",
        ]);
        assert.deepEqual(
            usePhoneHealthStore.getState().refusedKinds,
            name === "Apple Health" ? [] : ["workouts", "sleep"],
        );

        phone.refused.clear();
        assert.deepEqual(await sync(), [1, 1]);
        assert.equal(resolveDay(await day()).sleepMin, 460);
    });
}

test("a workout waits a few minutes for its route, and a full phone loses nothing", async (t) => {
    const { phone, device, sync, activities } = await connectedPhone(t, "Apple Health");
    phone.refused.add("Routes");
    phone.write("workout", runOf());
    phone.write("workout", runOf(3));
    assert.deepEqual([await sync(), usePhoneHealthStore.getState().awaitsWorkout], [[1, 0], true]);

    phone.refused.clear();
    phone.write("night", NIGHT);
    device.disk.full = true;
    await assert.rejects(sync(), /Nothing is lost/);
    device.disk.full = false;
    assert.deepEqual(await sync(), [1, 1]);
    assert.deepEqual(
        (await activities()).map(({ hasTrack }) => hasTrack),
        [false, true],
    );

    phone.refused.add("Heart rate");
    phone.write("workout", { kind: "other" });
    assert.deepEqual(await sync(), [0, 0]);
    phone.aheadMs = 6 * MINUTE_MS;
    assert.deepEqual(await sync(), [1, 0]);
});

test("the store's record of a workout waits until the phone's own is saved, and takes on its privacy", async (t) => {
    const { athlete, phone, sync, activities } = await connectedPhone(t, "Health Connect");
    phone.write("workout", runOf());
    const draft = finishedWorkout(runOf());
    const recording = { startAt: draft.startAt, lastEventAt: Date.now() };
    for (const state of [{ lookup: "pending" }, { lookup: "done", recording }]) {
        useRecordingStore.setState(state);
        assert.deepEqual([await sync(), usePhoneHealthStore.getState().awaitsWorkout], [[0, 0], true]);
    }

    await saveActivity({ athlete, draft, fields: { visibility: "private" } });
    useRecordingStore.setState(NO_RECORDING);
    await sync();
    assert.deepEqual(
        (await activities()).map(({ visibility }) => visibility),
        ["private", "private"],
    );

    const forgottenAt = Date.now() - DAY_MS;
    useRecordingStore.setState({ recording: { startAt: forgottenAt, lastEventAt: forgottenAt } });
    phone.write("workout", runOf());
    assert.deepEqual(await sync(), [1, 0], "yesterday's unsaved recording holds up nothing");
});
