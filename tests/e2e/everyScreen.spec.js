import { expect, followLink, openAs, openTab, test } from "../support/browser.js";
import deepLinks from "../support/deepLinks.js";
import demoDatabase from "../support/demoDatabase.js";
import screenFaults from "../support/screenFaults.js";

const COACH_SCREENS = ["Athletes", "CoachedAthlete", "InviteAthlete", "EditWorkout", "Templates"];

test.use({ viewport: { width: 360, height: 640 } });

for (const role of ["athlete", "coach"]) {
    test(`each screen of the demo ${role} fits a small phone, with named controls a thumb can hit`, async ({
        page,
    }) => {
        const viewer = demoDatabase.demo[role];
        const screens = Object.entries({ ...deepLinks(demoDatabase, viewer), Outbox: "/outbox" });
        await openAs(page, viewer, "/settings");
        await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();

        for (const [name, link] of screens.filter(([one]) => COACH_SCREENS.includes(one) === (role === "coach"))) {
            const textBefore = await page.evaluate(() => document.body.innerText);
            await followLink(page, link);
            await page.waitForFunction((text) => document.body.innerText !== text, textBefore);
            await expect
                .configure({ soft: true })
                .poll(() => page.evaluate(screenFaults), { message: name, intervals: [100] })
                .toEqual([]);
        }
    });
}

test("a wide window frames the app, and one click changes the demo account", async ({ page, consoleErrors }) => {
    // The first account's cards may still be being marked as read when it signs out.
    consoleErrors.allow(/status of 403/);
    await page.setViewportSize({ width: 1400, height: 900 });
    await page.goto("/");
    const phone = page.frameLocator("iframe");
    const pagesOf = { Athlete: ["Insights", "Workouts"], Coach: ["Insights", "Workouts", "Athletes"] };

    for (const [role, pages] of Object.entries(pagesOf)) {
        const login = page.getByRole("button", { name: new RegExp(`^${role}`) });
        await login.click();
        await expect(login).toHaveAttribute("aria-pressed", "true");
        await openTab(phone, "Coach");
        await expect(phone.getByRole("tab")).toHaveText(pages);
    }
});
