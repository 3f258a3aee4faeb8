import { once } from "node:events";
import { createWriteStream, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import { stripVTControlCharacters } from "node:util";
import { DEMO_SETTINGS } from "../../dev/project.js";
import standInServers from "../../dev/servers/index.js";
import { fromRoot } from "./paths.js";
import { requireEmulatorTools } from "./prerequisites.js";
import { atExit, start } from "./processes.js";
import writeFirestoreConfig from "./writeFirestoreConfig.js";

const LOOPBACK = "127.0.0.1";
// Quick to start and small, since the bundler and a browser share the machine.
const JAVA_OPTIONS = "-Xms64m -Xmx2g -XX:+UseSerialGC -XX:TieredStopAtLevel=1";

function configFor({ ports, host, folder }) {
    const at = (name, on = LOOPBACK) => ({ host: on, port: ports[name] });
    return {
        firestore: { rules: `${folder}/firestore.rules` },
        functions: { source: "dev/functions", runtime: "nodejs22" },
        emulators: {
            auth: at("auth", host),
            firestore: { ...at("firestore", host), websocketPort: ports.firestoreSocket },
            functions: at("functions", host),
            ...Object.fromEntries(["hub", "logging", "eventarc", "tasks"].map((name) => [name, at(name)])),
            ui: { enabled: false },
            singleProjectMode: false,
        },
    };
}

function untilReady(child, logFile, onLine) {
    const log = createWriteStream(fromRoot(logFile));
    return new Promise((resolve, reject) => {
        for (const input of [child.stdout, child.stderr]) {
            createInterface({ input }).on("line", (coloured) => {
                const line = stripVTControlCharacters(coloured);
                log.write(`${line}\n`);
                onLine?.(line);
                if (line.includes("All emulators ready")) resolve();
                if (/Failed to load function definition|firestore\.rules:.* ERROR/.test(line))
                    reject(new Error(`${line} (see ${logFile})`));
            });
        }
        child.on("exit", () => reject(new Error(`The emulators stopped while starting; see ${logFile}.`)));
    });
}

/**
 * Starts the Auth, Firestore and Functions emulators and the stand-in servers; they stop when the script ends.
 * Resolves with the environment in which other processes find them. `settings` replace the stand-ins' own.
 */
export default async function startEmulators({ ports, host = LOOPBACK, logFile, args = [], settings = {}, onLine }) {
    requireEmulatorTools();
    const folder = `.cache/emulators-${ports.hub}`;
    // The CLI refuses paths outside its config's folder, so the config has to lie at the root.
    const configFile = fromRoot(`firebase.${ports.hub}.json`);
    await writeFirestoreConfig(fromRoot(folder));
    writeFileSync(configFile, JSON.stringify(configFor({ ports, host, folder })));

    // The CLI finds running emulators through a file in the temporary folder, so each set needs its own.
    const scratch = mkdtempSync(path.join(tmpdir(), "tercet-"));
    const env = { TERCET_PORTS: JSON.stringify(ports), METADATA_SERVER_DETECTION: "none" };
    const command = ["emulators:start", "--only", "auth,firestore,functions", "--project", DEMO_SETTINGS.projectId];
    const child = start("firebase", [...command, "--config", configFile, ...args], {
        // Its own process group, so that Ctrl-C reaches it once: a second signal would skip saving the data.
        detached: true,
        stdio: ["ignore", "pipe", "pipe"],
        env: {
            ...env,
            TERCET_SETTINGS: JSON.stringify(settings),
            TMPDIR: scratch,
            FUNCTIONS_DISCOVERY_TIMEOUT: "120",
            JAVA_TOOL_OPTIONS: JAVA_OPTIONS,
        },
    });
    const stopped = once(child, "exit");
    const stop = atExit(async () => {
        child.kill("SIGINT");
        await stopped;
        for (const made of [configFile, fromRoot(folder), scratch]) rmSync(made, { recursive: true, force: true });
    });

    const servers = await Promise.all(standInServers.map((server) => server.start(ports, host)));
    stopped.then(() => servers.forEach((server) => server.close()));
    await untilReady(child, logFile, onLine);
    return {
        stop,
        stopped,
        env: {
            ...env,
            TERCET_RUN_FOLDER: fromRoot(folder),
            FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
            FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
        },
    };
}
