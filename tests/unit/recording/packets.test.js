import assert from "node:assert/strict";
import { test } from "node:test";

import createPowerDecoder from "../../../shared/sensors/cyclingPower.js";
import decodeHeartRate from "../../../shared/sensors/heartRate.js";
import { sensorKinds } from "../../../shared/sensors/profiles.js";

const bytes = (hex) => [...Buffer.from(hex.replaceAll(" ", ""), "hex")];

for (const [name, hex, bpm] of [
    ["8 bits", "00 96", 150],
    ["16 bits", "01 04 01", 260],
    ["contact, energy and beat intervals", "1e 48 10 00 55 03", 72],
    ["a strap off the skin", "04 48", null],
    ["a rate of zero", "00 00", null],
    ["an impossible rate", "01 ff ff", null],
    ["nothing", "", null],
    ["flags alone", "00", null],
    ["16 bits cut short", "01 96", null],
]) {
    test(`a heart-rate packet with ${name} gives ${bpm}`, () => assert.equal(decodeHeartRate(bytes(hex)), bpm));
}

for (const [name, hex, powerW] of [
    ["power alone", "0000 2c01", 300],
    ["coasting", "0000 0000", 0],
    ["back-pedalling", "0000 fbff", 0],
    ["the mark for no value", "0000 ff7f", null],
    ["its power cut short", "0000 2c", null],
    ["its crank data cut short", "2000 2c01 0100", 300],
]) {
    test(`a power packet with ${name} gives ${powerW}`, () => {
        assert.deepEqual(createPowerDecoder()(bytes(hex), 0), { powerW, cadence: null });
    });
}

test("cadence comes from the crank counters, past other fields and across their wrap", () => {
    const decode = createPowerDecoder();
    const cadenceAt = (crank, at) => decode(bytes(`3500 c800 64 1122 010203040506 ${crank}`), at).cadence;
    assert.equal(cadenceAt("ffff 00fc", 0), null);
    assert.equal(cadenceAt("0200 0004", 2000), 90);
    assert.equal(cadenceAt("0200 0004", 3000), 90);
    assert.equal(cadenceAt("0200 0004", 5000), 0);
});

test("services are known in either spelling", () => {
    assert.deepEqual(sensorKinds(["180F", "180D", "00001818-0000-1000-8000-00805F9B34FB"]), ["heartRate", "power"]);
    assert.deepEqual(sensorKinds(["1816"]), []);
});
