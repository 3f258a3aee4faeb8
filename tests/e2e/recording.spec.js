import { readFileSync } from "node:fs";
import { join } from "node:path";

import { expect, openAs, openTab, setAirplaneMode, shoot, test } from "../support/browser.js";
import { button, figure, pick, press } from "../support/controls.js";
import {
    followGpx,
    play,
    recordWalk,
    savedActivities,
    saveRecording,
    setOutdoors,
    startRecording,
} from "../support/recording.js";
import { liveContext, newAthlete } from "../support/server.js";

test("acceptance 2: standing still pauses the timer, and moving time ends below elapsed time", async ({
    page,
    athlete,
}) => {
    await openAs(page, athlete);
    await openTab(page, "Record");
    await pick(page, "Run");
    await expect(page.getByRole("switch", { name: "Auto-pause" })).toBeChecked();
    await shoot(page, "record-setup");
    await startRecording(page, { speedMps: 4 });
    await play(page, 300);
    await setOutdoors(page, { standingStill: true });
    await play(page, 10);
    await expect(page.getByRole("status").getByText("Auto-paused")).toBeVisible();
    await expect(figure(page, "Time")).toContainText("5:00");
    await expect(figure(page, "Distance")).toContainText("1.20");

    await setOutdoors(page, { standingStill: false });
    await play(page, 30);
    await expect(figure(page, "Pace")).toContainText("4:1");
    await shoot(page, "record-live");
    await setOutdoors(page, { signalLost: true });
    await play(page, 20);
    await expect(page.getByRole("status").filter({ hasText: "GPS lost" })).toContainText("Recording");
    await press(page, "Finish");
    await shoot(page, "record-save", { tall: true });
    await saveRecording(page, "Stop and go");
    const [activity] = await savedActivities(athlete);
    expect(activity).toMatchObject({ sport: "running", source: "gps", movingSec: 350, elapsedSec: 360 });
});

test("case: a recording outlives a full disk and a kill, and discarding asks first", async ({ page, athlete }) => {
    const setDiskFull = (full) => page.evaluate((value) => globalThis.standIns.setDiskFull(value), full);
    const warning = page.getByText("The phone is not storing this recording");
    await openAs(page, athlete, "/record");
    await startRecording(page, { speedMps: 3 });
    await setDiskFull(true);
    await play(page, 600);
    await expect(warning).toBeVisible();
    await shoot(page, "record-disk-full");
    await setDiskFull(false);
    await expect(warning).toBeHidden();

    await page.goto("/");
    await expect(page.getByRole("button", { name: "Open recording" })).toContainText("1.8");
    await shoot(page, "record-strip");
    await page.getByRole("button", { name: "Open recording" }).click();
    await expect(page.getByText("Recording recovered")).toBeVisible();
    await play(page, 110);
    await expect(figure(page, "Distance")).toContainText("2.1");

    await press(page, "Finish");
    await page.getByRole("textbox", { name: "Title" }).fill("Not done yet");
    await press(page, "Resume");
    await press(page, "Finish");
    await press(page, "Discard recording");
    await press(page, "Keep it");
    await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Not done yet");
    await press(page, "Discard recording");
    await press(page, "Discard");
    await expect(page.getByText("Recording discarded")).toBeVisible();
    await page.reload();
    await expect(button(page, "Start")).toBeVisible();
});

test("case: a walk queued offline survives a restart, waits for its own athlete, and is sent once", async ({
    page,
    athlete,
    consoleErrors,
}) => {
    consoleErrors.allow(/Could not reach Cloud Firestore/);
    const other = await newAthlete(liveContext);
    const card = page.getByRole("article", { name: "Offline walk" });
    await openAs(page, athlete);
    await openTab(page, "Feed");
    await setAirplaneMode(page, true);
    await recordWalk(page, "Offline walk");
    await expect(page.getByRole("button", { name: "Open recording" })).toBeHidden();
    await page.reload();
    await expect(card).toContainText("Waiting");

    await openAs(page, other);
    await page.waitForFunction(() => globalThis.standIns);
    await setAirplaneMode(page, false);
    await expect(page.getByText("Follow athletes or record your first activity.")).toBeVisible();
    expect(await savedActivities(athlete, 0)).toEqual([]);

    await openAs(page, athlete);
    expect(await savedActivities(athlete)).toMatchObject([{ title: "Offline walk", sport: "walking" }]);
    await expect(card).not.toContainText("Waiting");
    expect(await savedActivities(other, 0)).toEqual([]);
});

test("double taps neither pause nor save a treadmill run, whose distance is typed", async ({ page, athlete }) => {
    const doubleTap = (name) => button(page, name).dblclick({ delay: 50 });
    await openAs(page, athlete, "/record");
    await pick(page, "Run");
    await pick(page, "Indoor");
    await doubleTap("Start");
    await expect(button(page, "Pause")).toBeVisible();
    await play(page, 1800);
    await doubleTap("Finish");
    await page.getByRole("textbox", { name: "Distance" }).fill("62");
    await press(page, "Save activity");
    await expect(page.getByText("Correct the distance, or leave it empty.")).toBeVisible();
    await page.getByRole("textbox", { name: "Distance" }).fill("6,2");
    await shoot(page, "save-treadmill");
    await expect(figure(await saveRecording(page, "Treadmill"), "Distance")).toContainText("6.20");
});

test("each state of the location permission says what to do before the start", async ({ page, athlete }) => {
    const start = button(page, "Start");
    await openAs(page, athlete, "/record");
    await pick(page, "Ride");
    await setOutdoors(page, { access: "unasked" });
    await press(page, "Allow location");
    await expect(page.getByText("Locking the screen stops the recording")).toBeVisible();
    await expect(start).toBeEnabled();
    await shoot(page, "record-foreground");

    await setOutdoors(page, { access: "denied" });
    await expect(page.getByText("Tercet may not use your location")).toBeVisible();
    await expect(page.getByRole("button", { name: "Open settings" })).toBeVisible();
    await expect(start).toBeHidden();
    await shoot(page, "record-denied");
    await pick(page, "Indoor");
    await expect(start).toBeEnabled();
    await pick(page, "Outdoor");
    await press(page, "Enter manually");
    await expect(page).toHaveURL(/sport=cycling/);
});

test("a real watch's track, played through Record, gives the watch's own totals", async ({ page, athlete }) => {
    test.skip(!process.env.WATCH_FILES, "WATCH_FILES names no folder");
    await openAs(page, athlete, "/record");
    await pick(page, "Run");
    await followGpx(page, readFileSync(join(process.env.WATCH_FILES, "run-garmin-fenix6-extensions.gpx"), "utf8"));
    await startRecording(page);
    await play(page, 3600);
    await press(page, "Finish");
    await saveRecording(page, "From the watch");
    const [{ distanceM, elapsedSec, movingSec }] = await savedActivities(athlete);
    expect(Math.abs(distanceM - 5125)).toBeLessThan(51.25);
    expect(Math.abs(elapsedSec - 1231)).toBeLessThanOrEqual(2);
    expect(Math.abs(movingSec - 1231)).toBeLessThanOrEqual(2);
});
