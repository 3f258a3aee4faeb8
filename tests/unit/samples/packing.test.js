import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import seededRandom from "../../../dev/seed/drafts/random.js";
import { COLUMNS, COLUMN_NAMES, sliceSamples } from "../../../shared/samples/columns.js";
import createSampleBuilder from "../../../shared/samples/createSampleBuilder.js";
import { packSamples, unpackSamples } from "../../../shared/samples/packing.js";

const RANGES = {
    lat: [-90, 90],
    lng: [-180, 180],
    altitudeM: [-500, 9000],
    distanceM: [0, 10_000_000],
    hr: [0, 255],
    powerW: [0, 65_535],
    cadence: [0, 300],
};

const reading = ([min, max]) =>
    fc.option(fc.integer({ min: 0, max: 1e9 }).map((step) => min + ((max - min) * step) / 1e9));
const row = fc.record({
    waitMs: fc.integer({ min: 1, max: 1_000_000 }),
    ...Object.fromEntries(Object.entries(RANGES).map(([name, range]) => [name, reading(range)])),
});

const anySamples = fc.array(row, { minLength: 1, maxLength: 300, size: "max" }).map((rows) => {
    const builder = createSampleBuilder(2);
    let atMs = 0;
    for (const { waitMs, ...readings } of rows) {
        builder.at((atMs += waitMs) / 1000);
        for (const [name, value] of Object.entries(readings)) builder.set(name, value);
    }
    return builder.build();
});

function noise(count) {
    const random = seededRandom(7);
    const column = (name) => Float64Array.from({ length: count }, () => Math.round(random.between(...RANGES[name])));
    const timeSec = Float64Array.from({ length: count }, (_, index) => index);
    return Object.fromEntries(COLUMN_NAMES.map((name) => [name, name === "timeSec" ? timeSec : column(name)]));
}

test("any samples survive packing to half a stored step, and no reading stays no reading", () => {
    const survives = (samples) => {
        const unpacked = unpackSamples(JSON.parse(JSON.stringify(packSamples(samples))));
        assert.deepEqual(Object.keys(unpacked), Object.keys(samples));
        for (const [name, column] of Object.entries(samples)) {
            column.forEach((value, index) => {
                const back = unpacked[name][index];
                assert.ok(
                    Number.isNaN(value) ? Number.isNaN(back) : Math.abs(back - value) <= 0.501 / COLUMNS[name].scale,
                );
            });
        }
        assert.deepEqual(unpackSamples(packSamples(unpacked)), unpacked);
    };
    fc.assert(fc.property(anySamples, survives), { seed: 20_260_601, numRuns: 150 });
});

test("large samples are split into parts that fit a document, and are read back in any order", () => {
    const samples = noise(80_000);
    const parts = packSamples(samples);
    assert.ok(parts.length > 1 && parts.every(({ data }) => data.length <= 750_000));
    assert.deepEqual(unpackSamples(parts.reverse()).powerW, samples.powerW);
    assert.throws(() => unpackSamples(parts.slice(1)), /missing/);
});

test("100 hours of noise are thinned to fit one batch, and keep their first and last sample", () => {
    const parts = packSamples(noise(360_000));
    assert.ok(JSON.stringify(parts).length < 3.1e6);
    const { timeSec } = unpackSamples(parts);
    assert.deepEqual([timeSec[0], timeSec.at(-1)], [0, 359_999]);
});

test("a newer format and a wrong count are refused in plain words", () => {
    const [part] = packSamples(noise(50));
    assert.throws(() => unpackSamples([{ ...part, version: 2 }]), /Update Tercet/);
    assert.throws(() => unpackSamples([{ ...part, count: 49 }]), /damaged/);
    assert.throws(() => unpackSamples([{ ...part, count: 1e9 }]), /damaged/);
});

test("the builder merges one instant, drops a step back in time, and leaves out empty columns", () => {
    const builder = createSampleBuilder();
    assert.equal(builder.build(), null);
    for (const [timeSec, name, value] of [
        [0, "hr", 100],
        [0, "powerW", 0],
        [0, "hr", null],
        [5, "hr", 110],
        [3, "hr", 999],
        [6, "lat", NaN],
    ]) {
        builder.at(timeSec);
        builder.set(name, value);
    }
    assert.deepEqual(builder.build(), {
        timeSec: Float64Array.of(0, 5, 6),
        hr: Float64Array.of(100, 110, NaN),
        powerW: Float64Array.of(0, NaN, NaN),
    });
});

test("a slice includes both of its ends", () => {
    assert.deepEqual([...sliceSamples(noise(10), 2, 4).timeSec], [2, 3, 4]);
    assert.deepEqual([...sliceSamples(noise(10), 7.5, 99).timeSec], [8, 9]);
});
