import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { CALLABLES, TRIGGERS } from "../../functions/src/createFunctions.js";
import { fromRoot } from "../../scripts/lib/paths.js";
import { run } from "../../scripts/lib/processes.js";

const PRINT_NAMES = 'console.log(JSON.stringify(Object.keys((await import("./build/index.js")).tercet)))';

test("the deploy bundle loads outside the checkout with only its own dependencies", async (t) => {
    await run(process.execPath, ["scripts/build-server.js"]);
    const folder = mkdtempSync(path.join(tmpdir(), "tercet-deploy-"));
    t.after(() => rmSync(folder, { recursive: true }));

    for (const name of ["package.json", "build"])
        cpSync(fromRoot("functions", name), path.join(folder, name), { recursive: true });
    mkdirSync(path.join(folder, "node_modules"));
    const { dependencies } = JSON.parse(readFileSync(fromRoot("functions/package.json"), "utf8"));
    for (const name of Object.keys(dependencies))
        symlinkSync(fromRoot("node_modules", name), path.join(folder, "node_modules", name));

    const options = { cwd: folder, env: { GCLOUD_PROJECT: "demo-deploy" }, encoding: "utf8" };
    const deployed = JSON.parse(
        execFileSync(process.execPath, ["--input-type=module", "--eval", PRINT_NAMES], options),
    );
    assert.deepEqual(
        Object.keys({ ...CALLABLES, ...TRIGGERS }).filter((name) => !deployed.includes(name)),
        [],
    );
});
