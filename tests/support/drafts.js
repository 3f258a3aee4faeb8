import assert from "node:assert/strict";
import createSampleBuilder from "../../shared/samples/createSampleBuilder.js";
import { TRIATHLON_SEGMENTS } from "../../shared/sports.js";

export const START_AT = Date.UTC(2026, 5, 1, 7, 30);

/** A man of 40. */
export const ATHLETE = Object.freeze({
    id: "owner",
    sex: "male",
    birthDate: "1986-03-14",
    weightKg: 75,
    hrRest: 50,
    hrMax: 190,
    ftpW: 250,
    units: "metric",
    timeZone: "UTC",
    defaultVisibility: "followers",
});

export function assertNear(actual, expected, tolerance = 0.01) {
    const isNear = actual !== null && Math.abs(actual - expected) <= tolerance;
    assert.ok(isNear, `${actual} is not within ${tolerance} of ${expected}`);
}

export const secondsUpTo = (lastSec, stepSec = 1, firstSec = 0) =>
    Array.from({ length: Math.floor((lastSec - firstSec) / stepSec) + 1 }, (_, index) => firstSec + index * stepSec);

/** A draft without samples. */
export const typedDraft = (sport, totals, more) => ({
    sport,
    indoor: false,
    assisted: false,
    startAt: START_AT,
    utcOffsetMin: 0,
    source: "manual",
    externalId: null,
    samples: null,
    pauses: [],
    laps: [],
    segments: [],
    totals,
    details: null,
    ...more,
});

/** A draft with a sample at each of `times`, whose readings are `readingsAt(timeSec)`. */
export function sampledDraft(sport, times, readingsAt, more) {
    const builder = createSampleBuilder();
    for (const timeSec of times) {
        builder.at(timeSec);
        for (const [name, value] of Object.entries(readingsAt(timeSec))) builder.set(name, value);
    }
    return typedDraft(sport, { elapsedSec: times.at(-1) }, { source: "file", samples: builder.build(), ...more });
}

/** Stretches `[durationSec, speedMps]` laid end to end, and the distance covered at any time. */
export function pacedStretches(rows) {
    let endSec = 0;
    const stretches = rows.map(([durationSec]) => ({ durationSec, startSec: (endSec += durationSec) - durationSec }));
    const covered = (timeSec, { startSec, durationSec }) => Math.max(0, Math.min(durationSec, timeSec - startSec));
    const distanceAt = (timeSec) =>
        stretches.reduce((sum, one, index) => sum + rows[index][1] * covered(timeSec, one), 0);
    return { stretches, distanceAt, endSec };
}

/** A run whose laps are `[durationSec, speedMps, zone?]`. */
export function lappedRun(rows, more) {
    const { stretches, distanceAt, endSec } = pacedStretches(rows);
    const laps = stretches.map((stretch, index) => ({ ...stretch, zone: rows[index][2] ?? null }));
    return sampledDraft("running", secondsUpTo(endSec), (t) => ({ distanceM: distanceAt(t), hr: 150 }), {
        laps,
        ...more,
    });
}

/** Legs of 1,800, 180, 4,200, 120 and 3,000 s: a 1,800 m swim, a 42 km ride and a 9 km run. */
export function triathlonDraft(more) {
    const { stretches, distanceAt, endSec } = pacedStretches([
        [1800, 1],
        [180, 0],
        [4200, 10],
        [120, 0],
        [3000, 3],
    ]);
    const segments = stretches.map((stretch, order) => ({ ...TRIATHLON_SEGMENTS[order], ...stretch }));
    const readingsAt = (t) => ({ distanceM: distanceAt(t), lat: 10 + distanceAt(t) / 111_195, lng: 20, hr: 150 });
    return sampledDraft("triathlon", secondsUpTo(endSec, 5), readingsAt, { segments, ...more });
}
