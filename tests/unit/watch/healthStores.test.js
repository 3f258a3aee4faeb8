import assert from "node:assert/strict";
import { test } from "node:test";
import { USUAL_ATHLETE } from "../../../dev/logins.js";
import { finishedWorkout } from "../../../dev/seed/wornDays.js";
import analyseDraft from "../../../shared/activities/analyseDraft.js";
import { DAY_MS } from "../../../shared/time/days.js";
import * as apple from "../../../shared/watch/appleRecords.js";
import * as android from "../../../shared/watch/healthConnectRecords.js";
import workoutDraft from "../../../shared/watch/workoutDraft.js";
import { STORE_NAMES, phoneWith } from "../../support/healthStores.js";

const START = Date.parse("2026-05-10T06:00Z");
const dateAt = (second) => new Date(START + second * 1000);

async function readAll(healthStore, from) {
    await healthStore.requestAccess();
    const reader = await healthStore.open();
    const items = [];
    let page = { mark: from, hasMore: true };
    while (page.hasMore) items.push(...(page = await reader.readChanges("workouts", page.mark, 0)).items);
    return { items, mark: JSON.parse(JSON.stringify(page.mark)) };
}

for (const name of STORE_NAMES) {
    for (const kind of ["intervalRun", "ride", "intervalRide", "poolSwim", "triathlon", "strength"]) {
        test(`${name}: a ${kind} has the figures that the watch recorded`, async () => {
            const { phone, healthStore } = phoneWith(name);
            const options = { kind, seed: 3, startAt: START };
            phone.write("workout", options);
            const [recorded, draft] = [
                finishedWorkout(options),
                workoutDraft(await (await readAll(healthStore)).items[0].read()),
            ];

            const shapeOf = ({ sport, indoor, startAt, segments, laps }) => [
                sport,
                indoor,
                startAt,
                segments.map((leg) => [leg.kind, leg.durationSec]),
                laps.length,
            ];
            assert.deepEqual(shapeOf(draft), shapeOf(recorded));
            const [expected, read] = [recorded, draft].map((each) => analyseDraft(each, USUAL_ATHLETE));
            for (const figure of ["elapsedSec", "movingSec", "distanceM", "avgHr", "avgPowerW", "load"]) {
                assert.ok(
                    Math.abs(read[figure] - expected[figure]) <= 0.02 * expected[figure],
                    `${figure}: ${read[figure]}, not ${expected[figure]}`,
                );
            }
        });
    }

    test(`${name}: every page is read, and then only what was written since, whatever its date`, async () => {
        const { phone, healthStore } = phoneWith(name);
        const write = (count, from) => {
            for (let day = 0; day < count; day++)
                phone.write("workout", { distanceM: 100, startAt: from + day * DAY_MS });
        };
        write(45, START);
        const first = await readAll(healthStore);
        write(30, START - 60 * DAY_MS);
        const second = await readAll(healthStore, first.mark);
        assert.deepEqual([first.items.length, second.items.length], [45, 30]);
        assert.equal(new Set([...first.items, ...second.items].map(({ externalId }) => externalId)).size, 75);
    });
}

test("Health Connect: an expired changes token loses nothing, and one refusal ends the questions about routes", async () => {
    const { phone, healthStore } = phoneWith("Health Connect");
    const { mark } = await readAll(healthStore);
    for (const day of [0, 1]) phone.write("workout", { distanceM: 500, startAt: START + day * DAY_MS });
    phone.aheadMs = 31 * DAY_MS;
    phone.refused = new Set(["Routes", "Heart rate"]);
    const drafts = [];
    for (const { read } of (await readAll(healthStore, mark)).items) drafts.push(workoutDraft(await read()));
    assert.deepEqual(
        drafts.map(({ samples, totals }) => [samples?.lat, samples?.hr, totals.distanceM >= 500]),
        Array(2).fill([undefined, undefined, true]),
    );
    assert.equal(phone.questions.filter(([group]) => group === "Routes").length, 1);
});

test("Apple Health: pauses, the workout's own time zone and invalid fixes", () => {
    const event = (type, second) => ({ type, startDate: dateAt(second), endDate: dateAt(second) });
    const fix = (second, horizontalAccuracy) => ({
        date: dateAt(second),
        latitude: 47,
        longitude: 8,
        altitude: 0,
        horizontalAccuracy,
        verticalAccuracy: -1,
    });
    const workout = {
        uuid: "A",
        workoutActivityType: 60,
        startDate: dateAt(0),
        endDate: dateAt(600),
        duration: { unit: "s", quantity: 430 },
        events: [event(1, 100), event(2, 160), event(5, 300), event(6, 310), event(1, 500)],
        metadata: { HKTimeZone: "Europe/Oslo" },
    };
    const locations = [fix(0, 4), fix(1, -1), fix(2, 65), fix(3, 4)];
    const { sport, utcOffsetMin, pauses, samples } = workoutDraft(apple.appleWorkout(workout, [{ locations }], {}));
    assert.deepEqual(
        [sport, utcOffsetMin, [...samples.timeSec], samples.altitudeM],
        ["xcSkiing", 120, [0, 3], undefined],
    );
    assert.deepEqual(pauses.map(Object.values), [
        [100, 160],
        [300, 310],
        [500, 600],
    ]);
});

test("Health Connect: pauses, the day's distance beside the workout's, and sleep without stages", () => {
    const span = (from, to) => ({ startTime: dateAt(from).toISOString(), endTime: dateAt(to).toISOString() });
    const metadata = { id: "B", dataOrigin: "watch", lastModifiedTime: dateAt(600).toISOString() };
    const session = {
        ...span(0, 600),
        exerciseType: 57,
        title: "Treadmill",
        startZoneOffset: { totalSeconds: -18_000 },
        laps: [],
        segments: [{ ...span(60, 120), segmentType: 39 }],
        metadata,
    };
    const distances = [
        [0, 300, 900],
        [300, 600, 950],
        [0, 50_000, 12_000],
    ].map(([from, to, inMeters]) => ({ ...span(from, to), distance: { inMeters } }));
    const draft = workoutDraft(
        android.healthConnectWorkout(session, { route: [], heartRates: [], powers: [], distances }),
    );
    const { movingSec, distanceM } = analyseDraft(draft, USUAL_ATHLETE);
    assert.deepEqual(
        [draft.title, draft.indoor, draft.utcOffsetMin, movingSec, distanceM],
        ["Treadmill", true, -300, 540, 1850],
    );

    const stages = [4, 1, 7, 5].map((stage, index) => ({ ...span(index, index + 1), stage }));
    const countOf = (staged) => android.sleepStretches([{ ...span(0, 4), stages: staged, metadata }]).length;
    assert.deepEqual([countOf(stages), countOf([])], [2, 1]);
});
