// `node scripts/test.js` runs every stage; `node scripts/test.js STAGE [files or flags]` runs one.
import { readdirSync } from "node:fs";
import { fromRoot } from "./lib/paths.js";
import { findChromium } from "./lib/prerequisites.js";
import { run, runScript } from "./lib/processes.js";
import { serveWebBuild, startTestEmulators } from "./lib/testStack.js";

const [onlyStage, ...args] = process.argv.slice(2);

let emulators;
const emulatorEnv = async () => (await (emulators ??= startTestEmulators())).env;

let seeded;
async function seededEnv() {
    const env = await emulatorEnv();
    await (seeded ??= run(process.execPath, ["tests/support/seedDemoDatabase.js"], { env }));
    return env;
}

/** The emulator slows down as it fills, so tests that need no demo data get a set without it. */
async function emptyEnv() {
    if (seeded) {
        await (await emulators).stop();
        emulators = seeded = undefined;
    }
    return emulatorEnv();
}

function runNodeTests(folder, env) {
    const flags = args.filter((arg) => arg.startsWith("--"));
    const named = args.filter((arg) => !arg.startsWith("--"));
    const all = readdirSync(fromRoot(folder), { recursive: true }).filter((name) => name.endsWith(".test.js"));
    const files = named.length > 0 ? named : all.map((name) => `${folder}/${name}`);
    // Firebase clients keep their connections open, so a finished file is ended by force.
    const options = ["--test", "--test-reporter=spec", "--test-force-exit", "--test-concurrency=3"];
    return run(process.execPath, [...options, ...flags, ...files], { env });
}

const STAGES = {
    async lint() {
        const targets = args.length > 0 ? args : ["."];
        await Promise.all([
            run("prettier", ["--check", "--log-level=warn", ...targets]),
            run("eslint", ["--max-warnings=0", ...targets]),
        ]);
    },
    unit: () => runNodeTests("tests/unit"),
    release: () => runNodeTests("tests/release"),
    rules: async () => runNodeTests("tests/rules", await emulatorEnv()),
    functions: async () => runNodeTests("tests/functions", await seededEnv()),
    native: async () => run("jest", ["--forceExit", ...args], { env: await seededEnv() }),
    async e2e() {
        findChromium();
        const [env, app] = await Promise.all([emulatorEnv(), serveWebBuild({ development: true })]);
        const play = (project, stack, ...flags) =>
            run("playwright", ["test", ...args, `--project=${project}`, ...flags], {
                env: { ...stack, ...app },
                ...(flags.includes("--list") && { stdio: "ignore" }),
            });
        const [demo, empty] = await Promise.allSettled(["demo", "empty"].map((name) => play(name, env, "--list")));
        if (!demo.reason) await play("demo", await seededEnv());
        // With no test in either, Playwright says so itself.
        if (!empty.reason || demo.reason) await play("empty", await emptyEnv());
    },
};

async function runStages(...stages) {
    for (const stage of stages) {
        if (!STAGES[stage])
            throw new Error(`There is no stage "${stage}". Choose from: ${Object.keys(STAGES).join(", ")}.`);
        const startedAt = Date.now();
        await STAGES[stage]();
        console.log(`✔ ${stage} passed in ${Math.round((Date.now() - startedAt) / 1000)} s`);
    }
}

await runScript(async () => {
    if (onlyStage) return runStages(onlyStage);
    // The emulators' stages spend much of their time waiting, so the others run beside them.
    await Promise.all([runStages("lint", "unit", "release"), runStages("rules", "functions", "native", "e2e")]);
});
