// `npm run dev`: the emulators with demo data, and the app in a browser. `-- --phone` opens both to the local network.
import { once } from "node:events";
import { existsSync, utimesSync, watch } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import getPort from "get-port";
import { DEMO_LOGINS, DEMO_PASSWORD } from "../dev/logins.js";
import { DEV_PORTS } from "../dev/project.js";
import { fromRoot } from "./lib/paths.js";
import { requireEmulatorTools } from "./lib/prerequisites.js";
import { atExit, run, runScript, start } from "./lib/processes.js";
import startEmulators from "./lib/startEmulators.js";
import writeFirestoreConfig from "./lib/writeFirestoreConfig.js";

const DATA = fromRoot("dev/.data");
const LOG_FILE = ".cache/dev-emulators.log";
const ADDRESS = `http://localhost:${DEV_PORTS.app}`;
const forPhone = process.argv.includes("--phone");

/** With AI_BASE_URL in the environment, the coach uses that server instead of the stand-in. */
function realAiSettings() {
    if (!process.env.AI_BASE_URL) return {};
    if (!process.env.AI_MODEL) throw new Error("AI_BASE_URL is set, so set AI_MODEL too.");
    const given = Object.entries(process.env).filter(([name]) => name.startsWith("AI_"));
    return { AI_API_KEY: "", AI_TIMEOUT_SEC: "", ...Object.fromEntries(given) };
}

async function requireFreePorts() {
    for (const [name, port] of Object.entries(DEV_PORTS)) {
        if ((await getPort({ port })) !== port)
            throw new Error(`Port ${port} (${name}) is busy: stop the program that uses it.`);
    }
}

/** Asks for the bundle once, so that the first page opens at once. */
async function untilBundled() {
    const page = await fetch(ADDRESS).catch(() => null);
    if (!page) return sleep(500).then(untilBundled);
    const [, script] = (await page.text()).match(/<script src="([^"]+)"/);
    await (await fetch(new URL(script, ADDRESS))).arrayBuffer();
}

function reloadServerOnChange(rulesFolder) {
    // The emulator watches only the folder of its entry.
    const touchEntry = () => utimesSync(fromRoot("dev/functions/index.js"), new Date(), new Date());
    for (const folder of ["functions/src", "shared"]) watch(fromRoot(folder), { recursive: true }, touchEntry);
    watch(fromRoot("firestore/rules"), () => writeFirestoreConfig(rulesFolder));
}

await runScript(async () => {
    requireEmulatorTools();
    await requireFreePorts();
    const settings = realAiSettings();

    console.log("Starting the emulators and the bundler…");
    const reach = forPhone ? ["--lan", "--dev-client"] : ["--localhost"];
    const bundler = start("expo", ["start", "dev", ...reach, "--port", DEV_PORTS.app]);
    const bundlerStopped = once(bundler, "exit");
    atExit(() => bundler.kill() && bundlerStopped);

    const emulators = await startEmulators({
        ports: DEV_PORTS,
        host: forPhone ? "0.0.0.0" : undefined,
        logFile: LOG_FILE,
        settings,
        args: [...(existsSync(DATA) ? ["--import", DATA] : []), "--export-on-exit", DATA],
        onLine: (line) => /Error\b/.test(line) && console.error(line),
    });
    await run(process.execPath, ["dev/seed/index.js", DATA], { env: emulators.env });
    reloadServerOnChange(emulators.env.TERCET_RUN_FOLDER);
    await Promise.race([untilBundled(), bundlerStopped]);

    console.log(`\nTercet is running at ${ADDRESS}\n\nTest logins (password: ${DEMO_PASSWORD})`);
    for (const { email, displayName } of DEMO_LOGINS) console.log(`  ${email.padEnd(26)}${displayName}`);
    if (settings.AI_BASE_URL) console.log(`\nThe AI coach uses ${settings.AI_MODEL} at ${settings.AI_BASE_URL}.`);
    console.log(`\nThe emulators log to ${LOG_FILE}. Ctrl-C saves the data and stops everything.`);
    await Promise.race([bundlerStopped, emulators.stopped]);
});
