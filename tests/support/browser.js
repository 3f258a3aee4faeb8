import { test as base, expect } from "@playwright/test";
import { PHONE, openBlankPage, pointAtEmulators } from "./phone.js";
import { liveContext, newAthlete } from "./server.js";

export { expect };
export { followLink, openAs, openTab, setAirplaneMode } from "./phone.js";

const SMALL_PHONE = { width: 360, height: 640 };

// Chromium logs a contended transaction's answer as an error, though the client simply runs it again.
const isRetriedCommit = (message) =>
    message.location().url.includes("/documents:commit") && /status of 40[09]/.test(message.text());

const isAppError = (message) => message.type() === "error" && !isRetriedCommit(message);

/** A page that is simply closed has no time to end its listeners. */
const leaveApp = (context) => Promise.allSettled(context.pages().map(openBlankPage));

export const test = base.extend({
    /** Any console error fails the test, unless `consoleErrors.allow(pattern)` says that the test provokes it. */
    async consoleErrors({ browserName }, provide) {
        const seen = [];
        const allowed = [];
        await provide({
            allow: (pattern) => allowed.push(pattern),
            watch(context) {
                context.on("console", (message) => isAppError(message) && seen.push(message.text().slice(0, 800)));
                context.on("weberror", (thrown) => seen.push(thrown.error().stack));
            },
        });
        const unexpected = new Set(seen.filter((text) => !allowed.some((pattern) => pattern.test(text))));
        expect([...unexpected], `errors in ${browserName}'s console`).toEqual([]);
    },

    async context({ context, consoleErrors }, provide) {
        consoleErrors.watch(context);
        await pointAtEmulators(context);
        await provide(context);
        await leaveApp(context);
    },

    /** A new onboarded account; open the app with `openAs(page, athlete, path)`. */
    athlete: async ({ timezoneId }, provide) => provide(await newAthlete(liveContext, { timeZone: timezoneId })),

    /** A second phone, for a second account. */
    async otherPage({ browser, consoleErrors }, provide) {
        const context = await browser.newContext(PHONE);
        consoleErrors.watch(context);
        await pointAtEmulators(context);
        await provide(await context.newPage());
        await leaveApp(context);
        await context.close();
    },
});

/** With SHOTS=1, saves the screen at both phone sizes to .cache/shots. `tall` adds a picture of a long page. */
export async function shoot(page, name, { tall = false } = {}) {
    if (!process.env.SHOTS) return;
    const sizes = { small: SMALL_PHONE, ...(tall && { tall: { width: 390, height: 2400 } }), large: PHONE.viewport };
    for (const [label, size] of Object.entries(sizes)) {
        await page.setViewportSize(size);
        // Charts and sheets lay themselves out again.
        await page.waitForTimeout(700);
        await page.screenshot({ path: `.cache/shots/${name}-${label}.png`, style: "#controls { display: none }" });
    }
}
