// Builds what `firebase deploy` uploads: the joined rules, the derived indexes, and the functions with shared/ inside.
import { readFileSync } from "node:fs";
import { build } from "esbuild";
import { fromRoot } from "./lib/paths.js";
import writeFirestoreConfig from "./lib/writeFirestoreConfig.js";

const { dependencies, main } = JSON.parse(readFileSync(fromRoot("functions/package.json"), "utf8"));

await writeFirestoreConfig(fromRoot("firestore/build"));
await build({
    entryPoints: [fromRoot("functions/src/index.js")],
    outfile: fromRoot("functions", main),
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    external: Object.keys(dependencies),
    // Bundled CommonJS libraries still require Node's own modules.
    banner: {
        js: 'import { createRequire as requireFrom } from "node:module"; const require = requireFrom(import.meta.url);',
    },
});
