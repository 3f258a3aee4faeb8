import assert from "node:assert/strict";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { start } from "../../scripts/lib/processes.js";

const expo = start("expo", ["config", "--type", "introspect", "--json"], { stdio: ["ignore", "pipe", "inherit"] });
const { ios, android } = (await json(expo.stdout))._internal.modResults;
const asked = android.manifest.manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

test("iOS can record with the screen locked, and every permission has Tercet's own text", () => {
    for (const mode of ["location", "bluetooth-central", "audio"])
        assert.ok(ios.infoPlist.UIBackgroundModes.includes(mode), mode);
    // The development client's local-network text is taken out of release builds by its own build step.
    const texts = Object.entries(ios.infoPlist).filter(([key]) => /^NS(?!LocalNetwork).*UsageDescription$/.test(key));
    assert.deepEqual(
        texts.filter(([key, text]) => /Camera|Microphone/.test(key) || !text.startsWith("Tercet ")),
        [],
    );
});

test("Android asks for what recording needs, and for no camera, microphone or whole library", () => {
    const needed = [
        "ACCESS_BACKGROUND_LOCATION",
        "FOREGROUND_SERVICE_LOCATION",
        "RECEIVE_BOOT_COMPLETED",
        "BLUETOOTH_SCAN",
        "BLUETOOTH_CONNECT",
    ];
    assert.deepEqual(
        needed.filter((name) => !asked.includes(name)),
        [],
    );
    assert.deepEqual(
        asked.filter((name) => /CAMERA|AUDIO|READ_MEDIA|ALERT_WINDOW/.test(name)),
        [],
    );
});

test("the health stores are only ever read", () => {
    assert.equal(ios.entitlements["com.apple.developer.healthkit"], true);
    const health = asked.filter((name) => name.startsWith("health."));
    assert.ok(health.includes("health.READ_EXERCISE"));
    assert.deepEqual(
        health.filter((name) => !name.startsWith("health.READ_")),
        [],
    );
});
