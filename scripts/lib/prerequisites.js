import { spawnSync } from "node:child_process";
import which from "which";

export function requireEmulatorTools() {
    // macOS has a `java` on PATH even when no Java is installed.
    if (spawnSync("java", ["-version"]).status !== 0) {
        throw new Error("Java is missing: the Firestore emulator needs Java 17 or later on PATH.");
    }
    if (!which.sync("firebase", { nothrow: true })) {
        throw new Error("The Firebase CLI is missing: install it with `npm install --global firebase-tools@14`.");
    }
}

export function findChromium() {
    const names = [process.env.CHROMIUM_PATH, "chromium", "chromium-browser", "google-chrome"].filter(Boolean);
    const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
    if (!found) throw new Error("Chromium is missing: put `chromium` on PATH, or name the program in CHROMIUM_PATH.");
    return found;
}
