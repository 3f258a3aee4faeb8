import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import buildIndexes from "./buildIndexes.js";
import buildRules from "./buildRules.js";

export default async function writeFirestoreConfig(folder) {
    mkdirSync(folder, { recursive: true });
    writeFileSync(path.join(folder, "firestore.rules"), buildRules());
    writeFileSync(path.join(folder, "firestore.indexes.json"), JSON.stringify(await buildIndexes(), null, 2));
}
