import assert from "node:assert/strict";
import { test } from "node:test";
import analyseDraft from "../../../shared/activities/analyseDraft.js";
import legViews from "../../../shared/analysis/legViews.js";
import { formatPace } from "../../../shared/units/format.js";
import {
    assertNear,
    ATHLETE,
    pacedStretches,
    sampledDraft,
    secondsUpTo,
    triathlonDraft,
    typedDraft,
} from "../../support/drafts.js";

const analyse = (draft) => analyseDraft(draft, ATHLETE);

test("case: an hour sampled every 5 s gives what it gives at 1 Hz", () => {
    for (const stepSec of [1, 5]) {
        const readingsAt = (t) => ({ distanceM: (t * 30) / 3.6, hr: 150, powerW: 200 });
        const ride = analyse(sampledDraft("cycling", secondsUpTo(3600, stepSec), readingsAt));
        assert.equal(ride.movingSec, 3600);
        assertNear((3.6 * ride.distanceM) / ride.movingSec, 30);
        assertNear(ride.load, 108.1);
        assertNear(ride.legs[0].best.powerW[1200], 200);
    }
});

test("case: a pause of four hours adds no load, listed or not, and lifting counts like running", () => {
    const times = [...secondsUpTo(660), ...secondsUpTo(15_720, 1, 15_060)];
    const at130 = (sport, seconds, more) => analyse(sampledDraft(sport, seconds, () => ({ hr: 130 }), more)).load;
    assertNear(at130("running", times, { pauses: [{ startSec: 660, endSec: 15_060 }] }), 24.1, 0.05);
    assertNear(at130("running", times), 24.1, 0.05);
    assertNear(at130("strength", secondsUpTo(1320)), 24.1, 0.05);
});

test("case: a zero counts in a mean, and an absent reading does not", () => {
    const ride = analyse(sampledDraft("cycling", [0, 1, 2, 3], (t) => ({ powerW: [4, 0, null, 4][t] })));
    assertNear(ride.avgPowerW, 2.67);
});

test("case: altitude that jitters gains nothing, and a steady rise of 50 m gains 50", () => {
    const gainOf = (altitudeAt, lastSec = 599) =>
        analyse(sampledDraft("running", secondsUpTo(lastSec), (t) => ({ altitudeM: altitudeAt(t) }))).elevGainM;
    assert.equal(
        gainOf((t) => 100 + 2 * (t % 2)),
        0,
    );
    assertNear(
        gainOf((t) => 100 + (50 * t) / 599),
        50,
        0.5,
    );
    assertNear(
        gainOf((t) => 100 + (50 * t) / 599 + 2 * (t % 2)),
        50,
        2.5,
    );
    assertNear(
        gainOf((t) => 100 + t, 50),
        50,
        0.5,
    );
});

test("case: 2,520 m at 4 m/s with a fix every 7 s has splits of 250, 250 and 130 s", () => {
    const [{ splits }] = legViews(sampledDraft("running", secondsUpTo(630, 7), (t) => ({ distanceM: 4 * t })));
    assert.deepEqual(
        splits.metric.rows.map((row) => [row.distanceM, row.movingSec]),
        [
            [1000, 250],
            [1000, 250],
            [520, 130],
        ],
    );
});

test("case: five legs are one activity of 9,300 s, and the bike leg sets no running record", () => {
    const { elapsedSec, distanceM, legs } = analyse(triathlonDraft());
    assert.deepEqual([elapsedSec, distanceM], [9300, 52_800]);
    assert.deepEqual(
        legs.map((leg) => leg.movingSec),
        [1800, 180, 4200, 120, 3000],
    );
    assertNear(legs[2].best.fastestSec[5000], 500);
    assertNear(legs[4].best.fastestSec[5000], 5000 / 3);
    assert.equal(legs[4].best.fastestSec[10_000], undefined);
});

test("case: 40 lengths of a 25 yd pool in 20:00 are 914.4 m", () => {
    const details = { pool: { lengthM: 22.86, unit: "yd", lengths: 40 } };
    const { distanceM, movingSec } = analyse(typedDraft("swimming", { elapsedSec: 1200 }, { indoor: true, details }));
    assert.equal(distanceM, 914.4);
    assert.equal(formatPace(distanceM / movingSec, "imperial", "swimming"), "2:00 /100 yd");
    assert.equal(formatPace(distanceM / movingSec, "metric", "swimming"), "2:11 /100 m");
});

test("case: an e-bike ride has no best efforts", () => {
    const readingsAt = (t) => ({ distanceM: 10 * t, powerW: 400 });
    const [leg] = analyse(sampledDraft("cycling", secondsUpTo(1200), readingsAt, { assisted: true })).legs;
    assert.deepEqual([leg.best, leg.vo2max], [{ fastestSec: {}, powerW: {} }, null]);
});

test("the last watts of the bike leg are not the transition's power", () => {
    const race = triathlonDraft();
    race.samples.powerW = race.samples.timeSec.map((t) => (t >= 1980 && t <= 6180 ? 200 : NaN));
    assert.deepEqual(
        analyse(race).legs.map((leg) => leg.avgPowerW),
        [null, null, 200, null, null],
    );
});

test("a tunnel is moving time, and a stop is not unless the source's timer ran through it", () => {
    const tunnel = sampledDraft("running", [...secondsUpTo(600), ...secondsUpTo(900, 1, 660)], (t) => ({
        distanceM: 3 * t,
    }));
    assert.equal(analyse(tunnel).movingSec, 900);

    const { distanceAt } = pacedStretches([
        [300, 3],
        [120, 0],
        [300, 3],
    ]);
    const stop = sampledDraft("running", secondsUpTo(720), (t) => ({ lat: distanceAt(t) / 111_195, lng: 0 }));
    assert.equal(analyse(stop).movingSec, 600);
    assertNear(analyse(stop).distanceM, 1800, 0.1);
    assert.deepEqual(analyse({ ...stop, totals: { elapsedSec: 720, movingSec: 720 } }).pauses, []);
});

test("ground and height covered during a pause do not count", () => {
    const times = [...secondsUpTo(100), ...secondsUpTo(800, 1, 700)];
    const readingsAt = (t) => ({ lat: (3 * t) / 111_195, lng: 0, altitudeM: t <= 100 ? 0 : 400 });
    const ski = analyse(sampledDraft("xcSkiing", times, readingsAt, { pauses: [{ startSec: 100, endSec: 700 }] }));
    assertNear(ski.distanceM, 600, 0.1);
    assert.equal(ski.elevGainM, 0);
});

test("stated totals win, nonsense among them is ignored, and a channel of zeros is no sensor", () => {
    const totals = { elapsedSec: 600, movingSec: 640, distanceM: 1900, avgHr: 0, avgPowerW: 65_535 };
    const readingsAt = (t) => ({ distanceM: 3 * t, hr: 140, powerW: 0 });
    const ride = analyse(sampledDraft("cycling", secondsUpTo(600), readingsAt, { totals }));
    assert.deepEqual([ride.movingSec, ride.distanceM, ride.avgHr, ride.avgPowerW], [600, 1900, 140, null]);
    assert.deepEqual(ride.legs[0].best.powerW, {});
});

test("an activity without a duration or of over 100 hours is refused", () => {
    assert.throws(() => analyse(typedDraft("running", { elapsedSec: 0 })), /no duration/);
    assert.throws(() => analyse(typedDraft("running", { elapsedSec: 360_001 })), /100 hours/);
});
