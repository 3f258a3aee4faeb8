import { expect, openAs, openTab, setAirplaneMode, shoot, test } from "../support/browser.js";

test("the app opens offline after a restart, and notices when the network returns", async ({ page, athlete }) => {
    await openAs(page, athlete, "/outbox");
    await expect(page.getByText("Everything is sent")).toBeVisible();
    await setAirplaneMode(page, true);
    await page.goto("/health");
    await openTab(page, "Health");
    const banner = page.getByRole("status").filter({ hasText: "You are offline" });
    await expect(banner).toBeVisible();
    await shoot(page, "offline");
    await setAirplaneMode(page, false);
    await expect(banner).toBeHidden();
});
