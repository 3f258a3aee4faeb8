import { readFileSync } from "node:fs";
import { fromRoot } from "../../scripts/lib/paths.js";
import { run } from "../../scripts/lib/processes.js";

/** Builds the production entry for both platforms. Returns platform → the path of its Hermes bytecode. */
export default async function exportPhoneBundles() {
    await run("expo", ["export", "-p", "ios", "-p", "android", "--source-maps"], {
        stdio: ["ignore", "ignore", "inherit"],
    });
    const { fileMetadata } = JSON.parse(readFileSync(fromRoot("dist/metadata.json"), "utf8"));
    return Object.fromEntries(
        Object.entries(fileMetadata).map(([platform, { bundle }]) => [platform, fromRoot("dist", bundle)]),
    );
}
