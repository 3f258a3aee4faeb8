// What tests and benchmarks run against, on free ports so that `npm run dev` can keep running.
import { once } from "node:events";
import { createServer } from "node:http";
import getPort, { portNumbers } from "get-port";
import sirv from "sirv";
import { DEV_PORTS } from "../../dev/project.js";
import { fromRoot } from "./paths.js";
import { run } from "./processes.js";
import startEmulators from "./startEmulators.js";

export async function startTestEmulators() {
    // Below the range from which outgoing connections take their ports.
    const first = 10_000 + (process.pid % 1000) * 20;
    const ports = {};
    for (const name of Object.keys(DEV_PORTS))
        ports[name] = await getPort({ host: "127.0.0.1", port: portNumbers(first, 32_000) });
    return startEmulators({ ports, logFile: ".cache/test-emulators.log" });
}

/** Builds the dev entry for the browser and serves it. A development build also reports React's warnings. */
export async function serveWebBuild({ development }) {
    const folder = development ? "dist/test" : "dist/bench";
    const mode = development ? ["--dev", "--no-minify"] : [];
    await run("expo", ["export", "--platform", "web", ...mode, "--output-dir", folder, "dev"], {
        stdio: ["ignore", "ignore", "inherit"],
    });
    const server = createServer(sirv(fromRoot("dev", folder), { single: true, etag: true })).listen(0, "127.0.0.1");
    await once(server, "listening");
    return { TERCET_APP_URL: `http://127.0.0.1:${server.address().port}` };
}
