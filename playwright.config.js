import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { LAUNCH_OPTIONS, PHONE } from "./tests/support/phone.js";

const ON_DEMO_DATA = "everyScreen.spec.js";

export default defineConfig({
    testDir: "tests/e2e",
    projects: [
        { name: "demo", testMatch: ON_DEMO_DATA },
        { name: "empty", testIgnore: ON_DEMO_DATA },
    ],
    outputDir: ".cache/e2e",
    reporter: "list",
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: Number(process.env.E2E_WORKERS) || (availableParallelism() < 4 ? 2 : 3),
    // The Firestore emulator now and then loses a change that commits just as a listener opens.
    retries: 2,
    timeout: 180_000,
    // The emulator starts a process for each function on its first use, and runs triggers one at a time.
    expect: { timeout: 30_000 },
    use: { ...PHONE, launchOptions: LAUNCH_OPTIONS, actionTimeout: 30_000, screenshot: "only-on-failure" },
});
