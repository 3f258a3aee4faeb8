import assert from "node:assert/strict";
import { test } from "node:test";
import { colors, heartZoneColors, lapZoneColors, macroColors, sportColors } from "../../../frontend/theme/colors.js";

const channelsOf = (color) => color.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function luminance(channels) {
    const [red, green, blue] = channels.map((share) =>
        share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

/** `wash` is how much of the ink is mixed into the ground, as on a tag or an action pill. */
function assertReadable(inkColor, groundColor, wash = 0) {
    const ink = channelsOf(inkColor);
    const ground = channelsOf(groundColor).map((share, index) => share * (1 - wash) + ink[index] * wash);
    const ratio = luminance(ink) / luminance(ground);
    assert.ok(Math.max(ratio, 1 / ratio) >= 4.5, `${inkColor} on ${groundColor}: ${ratio}`);
}

test("text has a contrast of 4.5 on every ground", () => {
    for (const ground of ["page", "card", "well", "input"]) {
        for (const ink of ["text", "secondary", "muted", "accent", "danger"])
            assertReadable(colors[ink], colors[ground]);
    }
    assertReadable(colors.onPrimary, colors.primary);
    assertReadable(colors.white, colors.badge);
});

test("every hue is readable on its own tint", () => {
    const hues = [sportColors, heartZoneColors, lapZoneColors, macroColors].flatMap(Object.values);
    for (const hue of [colors.primary, ...hues]) assertReadable(hue, colors.card, 0.16);
});
