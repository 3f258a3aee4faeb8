import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { gzipSync, zipSync } from "fflate";
import FileError from "../../../shared/files/FileError.js";
import writeFitWorkout from "../../../shared/files/fit/writeFitWorkout.js";
import exportedDemo, { documentsOf } from "../../support/exportedDemo.js";
import { START_AT, runFit, sleepFit } from "../../support/fitFiles.js";
import readPicked from "../../support/readPicked.js";
import { runGpx, tcxActivity, tcxFile, tcxLap } from "../../support/xmlFiles.js";

const RUN = runFit({ seconds: 15 });
const STEP = { kind: "interval", durationSec: 60, targetType: "pace", targetLow: 200, targetHigh: 210 };
const STAMP = { mtime: START_AT };
const SAMPLES = {
    "a FIT run": RUN,
    "a FIT triathlon": exportedDemo("triathlon", { stepSec: 120 }).fit,
    "a FIT night": sleepFit(),
    "a FIT workout": writeFitWorkout(
        { name: "Reps", sport: "running", steps: [{ kind: "repeat", times: 3, steps: [STEP] }] },
        START_AT,
    ),
    "a GPX run": Buffer.from(runGpx({ seconds: 8 })),
    "a TCX run": Buffer.from(tcxFile(tcxActivity("Running", tcxLap(0, 3), tcxLap(3, 6)))),
    "a gzip": gzipSync(RUN, STAMP),
    "a zip": zipSync({ "a.fit": RUN, "b.zip": zipSync({ "c.fit": RUN }, STAMP) }, STAMP),
};

function assertStorable(value, path) {
    assert.ok(value !== undefined && (typeof value !== "number" || Number.isFinite(value)), `${path} is ${value}`);
    if (value && typeof value === "object") for (const key in value) assertStorable(value[key], `${path}.${key}`);
}

async function assertResultOrReason(bytes) {
    for (const { contents, error } of await readPicked({ file: bytes })) {
        if (error && !(error instanceof FileError)) throw error;
        for (const found of contents?.activities ?? []) {
            const draft = { ...found, startAt: found.startAt ?? START_AT };
            assert.ok(!draft.samples?.timeSec.some((second, row, all) => !(second > (all[row - 1] ?? -1))));
            assertStorable(documentsOf(draft), "documents");
        }
    }
}

for (const [name, whole] of Object.entries(SAMPLES)) {
    test(`${name} that is cut or corrupted gives a result or a clear error`, () => {
        const place = fc.noBias(fc.nat(whole.length - 1));
        const byte = fc.oneof(fc.nat(255), fc.integer({ min: 0x30, max: 0x39 }));
        const property = fc.asyncProperty(
            fc.option(place, { freq: 2 }),
            fc.array(fc.tuple(place, byte), { maxLength: 4 }),
            (cut, changes) => {
                const bytes = Uint8Array.from(whole);
                for (const [at, value] of changes) bytes[at] = value;
                return assertResultOrReason(bytes.subarray(0, cut ?? bytes.length));
            },
        );
        return fc.assert(property, { seed: 20240504, numRuns: Number(process.env.FUZZ_RUNS ?? 400) });
    });
}
