import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { ROOT, fromRoot } from "./paths.js";

// Nothing here needs the internet, and each of these tools would otherwise wait for it.
const OFFLINE = {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
    METADATA_SERVER_DETECTION: "none",
    NO_UPDATE_NOTIFIER: "1",
    npm_config_offline: "true",
};

export function start(command, args, { env, ...options } = {}) {
    const PATH = [fromRoot("node_modules/.bin"), process.env.PATH].join(path.delimiter);
    return spawn(command, args, {
        cwd: ROOT,
        stdio: ["ignore", "inherit", "inherit"],
        env: { ...process.env, ...OFFLINE, PATH, ...env },
        ...options,
    });
}

const cleanUps = new Set();

/** Runs `cleanUp` before this script ends, also on Ctrl-C. Returns a function that runs it earlier. */
export function atExit(cleanUp) {
    let done;
    const runOnce = () => (done ??= Promise.resolve(cleanUp()));
    cleanUps.add(runOnce);
    return runOnce;
}

async function exit(code) {
    await Promise.all([...cleanUps].map((cleanUp) => cleanUp()));
    process.exit(code);
}

export async function run(command, args, options) {
    const child = start(command, args, options);
    atExit(() => child.kill());
    const [code] = await once(child, "exit");
    if (code !== 0) throw new Error(`Failed: ${path.basename(command)} ${args[0]}`);
}

/** Runs a script's main job: a failure is one line, and whatever was started is stopped. */
export async function runScript(main) {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => exit(130));
    try {
        await main();
        await exit(0);
    } catch (error) {
        console.error(error.message);
        await exit(1);
    }
}
