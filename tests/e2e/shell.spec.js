import { DEMO_PASSWORD } from "../../dev/logins.js";
import { expect, followLink, openAs, openTab, setAirplaneMode, shoot, test } from "../support/browser.js";
import { field, figure, pick, press } from "../support/controls.js";
import { play, startRecording } from "../support/recording.js";
import { liveContext, newAthlete } from "../support/server.js";
import { addRun } from "../support/social.js";

const everythingStored = async (page) => JSON.stringify(await page.context().storageState({ indexedDB: true }));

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

test("a screen that crashes shows a way back, and the recording carries on", async ({
    page,
    athlete,
    consoleErrors,
}) => {
    consoleErrors.allow(/Cannot read properties of undefined/);
    const { id, ...run } = await addRun(liveContext, await newAthlete(liveContext), { visibility: "public" });
    await openAs(page, athlete);
    await openTab(page, "Record");
    await pick(page, "Run");
    await startRecording(page, { speedMps: 3 });
    await play(page, 60);

    await followLink(page, `/activities/${id}`);
    await expect(page.getByRole("heading", { name: run.title })).toBeVisible();
    await liveContext.db.doc(`activities/${id}`).update({ medals: [{ unreadable: true }] });
    await expect(page.getByText("This screen ran into a problem")).toBeVisible();
    await shoot(page, "crashed");
    await play(page, 60);
    await page.getByRole("button", { name: "Go back" }).click();
    await followLink(page, "/record");
    await expect(figure(page, "Time")).toContainText("2:00");
});

test("a refused entry shows a toast, stays on the phone, and goes out on retry", async ({ page, athlete }) => {
    await openAs(page, athlete, "/settings");
    await expect(page.getByText("Up to date")).toBeVisible();
    const marker = liveContext.db.doc(`accounts/${athlete.id}`);
    await marker.delete();
    await page.getByRole("radio", { name: "Imperial" }).click();
    await page.getByRole("button", { name: "Review" }).click();
    await expect(page.getByText("Refused by the server")).toBeVisible();
    await shoot(page, "outbox-refused");

    await marker.set({ createdAt: 1 });
    await page.getByRole("button", { name: "Retry" }).click();
    await expect(page.getByText("Everything is sent")).toBeVisible();
    expect((await liveContext.db.doc(`users/${athlete.id}`).get()).get("units")).toBe("imperial");
});

test("after signing out, the phone holds nothing of the athlete for the next user", async ({ page, athlete }) => {
    await addRun(liveContext, athlete, { title: "Secret loop", visibility: "private" });
    await openAs(page, athlete);
    await expect(page.getByText("Secret loop")).toBeVisible();
    await expect.poll(() => everythingStored(page)).toContain("Secret loop");

    await followLink(page, "/settings");
    await page.getByRole("button", { name: "Sign out" }).click();
    await page.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).click();
    await field(page, "E-mail").fill((await newAthlete(liveContext)).email);
    await field(page, "Password").fill(DEMO_PASSWORD);
    await press(page, "Sign in");
    await expect(page.getByText("Follow athletes or record your first activity.")).toBeVisible();
    expect(await everythingStored(page)).not.toMatch(new RegExp(`Secret loop|${athlete.email}`));
});
