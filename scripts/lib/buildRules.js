import { readFileSync, readdirSync } from "node:fs";
import { fromRoot } from "./paths.js";

/** Firestore takes one rules file and has no imports, so the domains' files are joined. */
export default function buildRules() {
    const parts = readdirSync(fromRoot("firestore/rules")).map(
        (name) => `// ${name}\n\n${readFileSync(fromRoot("firestore/rules", name), "utf8")}`,
    );
    return `rules_version = '2';\nservice cloud.firestore {\nmatch /databases/{database}/documents {\n\n${parts.join("\n")}\n}\n}\n`;
}
