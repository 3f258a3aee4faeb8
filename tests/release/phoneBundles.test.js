import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { before, test } from "node:test";
import { DEMO_PASSWORD } from "../../dev/logins.js";
import { DEMO_SETTINGS } from "../../dev/project.js";
import exportPhoneBundles from "../support/exportPhoneBundles.js";

let bundles;
before(async () => (bundles = await exportPhoneBundles()));

const sourcesOf = (platform) => JSON.parse(readFileSync(`${bundles[platform]}.map`, "utf8")).sources;

for (const platform of ["ios", "android"]) {
    test(`the ${platform} bundle holds the real adapters and nothing from dev/`, () => {
        const sources = sourcesOf(platform);
        assert.ok(sources.includes("/frontend/services/recording/location.js"));
        assert.deepEqual(
            sources.filter((source) => /^\/(dev|tests|scripts|functions)\//.test(source)),
            [],
        );

        const bytecode = readFileSync(bundles[platform]);
        assert.ok(bytecode.includes("EXPO_PUBLIC_FIREBASE_API_KEY"));
        for (const secret of [DEMO_PASSWORD, DEMO_SETTINGS.projectId]) assert.ok(!bytecode.includes(secret), secret);
    });

    test(`the ${platform} bundle holds react-hook-form once`, () => {
        assert.equal(sourcesOf(platform).filter((source) => source.includes("/react-hook-form/")).length, 1);
    });
}
