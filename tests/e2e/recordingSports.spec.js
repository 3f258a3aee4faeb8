import { expect, openAs, openTab, shoot, test } from "../support/browser.js";
import { figure, pick, press, type } from "../support/controls.js";
import { chooseFiles } from "../support/fileDialogs.js";
import phoneHolds from "../support/phoneHolds.js";
import {
    phoneOutputs,
    play,
    savedActivities,
    saveRecording,
    setOutdoors,
    startRecording,
} from "../support/recording.js";
import { taggedPhoto } from "../support/taggedMedia.js";

async function finishAs(page, title) {
    await press(page, "Finish");
    await shoot(page, `save-${title}`);
    const card = await saveRecording(page, title);
    await shoot(page, `card-${title}`);
    return card;
}

test.beforeEach(({ page, athlete }) => openAs(page, athlete, "/record"));

test("acceptance 3: a triathlon's five segments add up to its total time", async ({ page, athlete }) => {
    await pick(page, "Triathlon");
    await expect(page.getByRole("switch", { name: "Auto-pause" })).not.toBeChecked();
    await startRecording(page, { speedMps: 1 });
    await play(page, 20);
    await press(page, "Next segment");
    await press(page, "Undo: back to Swim");
    for (const [speedMps, seconds] of [
        [1, 280],
        [2, 60],
        [15, 400],
        [2, 45],
    ]) {
        await setOutdoors(page, { speedMps });
        await play(page, seconds);
        await press(page, "Next segment");
    }
    await shoot(page, "live-triathlon");
    await play(page, 200);
    await expect(page.getByRole("button", { name: /Next segment|Undo/ })).toHaveCount(0);
    const card = await finishAs(page, "Sprint");
    await card.getByRole("link", { name: "Sprint" }).click();
    await expect(card).toBeHidden();

    const rows = page.getByRole("table", { name: "Segments" }).getByRole("row");
    await expect(rows).toHaveText([/Segment/, /Swim5:00/, /T11:00/, /Bike6:40.*km\/h/, /T20:45/, /Run3:20/]);
    await expect(figure(page, "Total time")).toContainText("16:45");
    expect(await savedActivities(athlete)).toMatchObject([{ isMultisport: true, elapsedSec: 1005 }]);
});

test("a ride with sensors, tagged laps, spoken splits and the lock", async ({ page, athlete }) => {
    await page.getByRole("button", { name: /^Sensors/ }).click();
    await press(page, "Pair Demo strap");
    await shoot(page, "sensors");
    await press(page, "Pair Demo power meter");
    await expect(page.getByRole("region", { name: "Your sensors" })).toContainText(/\d+ W/);

    await page.goto("/record");
    await expect(page.getByRole("button", { name: /^Sensors/ })).toContainText(/Demo strap: \d+ bpm/);
    await pick(page, "Ride");
    await page.getByRole("switch", { name: "Speak splits" }).click();
    await page.getByRole("switch", { name: "Keep screen awake" }).click();
    await startRecording(page, { speedMps: 10 });
    await pick(page, "Warm-up");
    await play(page, 120);
    await press(page, "Lap");
    await pick(page, "Interval");
    await play(page, 30);
    await expect(figure(page, "Cadence")).toContainText("90");
    await shoot(page, "live-ride");
    expect(await phoneOutputs(page)).toMatchObject({ awake: true, said: [expect.stringMatching(/^1 kilometre. 3\d/)] });

    await setOutdoors(page, { strapInRange: false });
    await play(page, 1);
    await expect(figure(page, "Heart rate")).toContainText("–");
    await setOutdoors(page, { strapInRange: true, playback: 1 });
    await press(page, "Lock");
    await press(page, "Hold to unlock");
    await expect(page.getByRole("button", { name: "Finish" })).toBeHidden();
    await page.getByRole("button", { name: "Hold to unlock" }).click({ delay: 1200 });
    await expect(figure(page, "Heart rate")).toContainText(/1\d\d/);

    await finishAs(page, "Intervals");
    const [{ avgHr, avgPowerW, lapCount }] = await savedActivities(athlete);
    expect([avgHr > 120, avgPowerW > 180, lapCount]).toEqual([true, true, 2]);
    expect((await phoneOutputs(page)).awake).toBe(false);
});

test("a strength session has sets, a rest timer and last time's values", async ({ page }) => {
    const squat = page.getByRole("group", { name: "Back squat" });
    async function startSquats() {
        await pick(page, "Strength");
        await startRecording(page);
        await press(page, "Add exercise");
        await shoot(page, "exercise-picker");
        await press(page, "Back squat");
    }
    await startSquats();
    await type(squat, "Set 1 reps", "5.5");
    await expect(squat.getByRole("alert")).toHaveText("Enter a whole number.");
    await type(squat, "Set 1 reps", "5");
    await type(squat, "Set 1 weight", "82,5");
    await press(squat, "Add set");
    await squat.getByRole("checkbox", { name: "Set 1 done" }).click();
    await expect(page.getByRole("timer", { name: "Rest" })).toContainText(/1:\d\d/);
    expect((await phoneOutputs(page)).awake).toBe(true);
    await shoot(page, "live-strength");
    await play(page, 90);
    await expect(page.getByRole("timer", { name: "Rest" })).toBeHidden();
    await type(squat, "Set 2 weight", "82,5");
    expect(await phoneOutputs(page)).toMatchObject({ awake: false, buzzes: 1 });
    await press(page, "Finish");
    await shoot(page, "save-strength");
    await press(page, "Include");
    await expect.poll(() => phoneHolds(page, "corrections")).toBe(true);
    await page.reload();
    const card = await saveRecording(page, "Legs");
    await expect(figure(card, "Volume")).toContainText("825 kg");
    await shoot(page, "card-strength");

    await openTab(page, "Record");
    await startSquats();
    await expect(squat.getByRole("textbox", { name: "Set 2 weight" })).toHaveValue("82.5");
    await expect(squat.getByText("5 × 82.5 kg")).toHaveCount(2);
});

test("a fitness race is tapped through an edited course", async ({ page, athlete }) => {
    await pick(page, "Fitness race");
    await page.getByRole("button", { name: /8 runs and 8 stations/ }).click();
    await type(page, "Name of part 2", "Air bike");
    await shoot(page, "course");
    await press(page.getByRole("dialog", { name: "Course" }), "Close");
    await startRecording(page);
    for (const seconds of [245, 305]) {
        await play(page, seconds);
        await press(page, "Next");
    }
    await expect(figure(page, "Under way")).toContainText("Run 2");
    await shoot(page, "live-race");
    await expect(figure(await finishAs(page, "Simulation"), "Stations")).toContainText(/5:\d\d/);
    const [{ details, distanceM }] = await savedActivities(athlete);
    expect([details.stations.map(({ name }) => name), distanceM]).toEqual([["Run 1", "Air bike", "Run 2"], 1000]);
});

test("a climbing session keeps grades, attempts and sends", async ({ page, athlete }) => {
    await pick(page, "Climb");
    await startRecording(page);
    await press(page, "Log a send");
    await press(page, "Harder grade");
    await press(page, "Log a try");
    await press(figure(page, "Climb 2"), "One attempt more");
    await shoot(page, "live-climbing");
    await expect(figure(await finishAs(page, "Boulders"), "Hardest")).toContainText("V3");
    expect((await savedActivities(athlete))[0].details.climbs).toEqual([
        { scale: "v", grade: "V3", attempts: 1, sent: true },
        { scale: "v", grade: "V4", attempts: 2, sent: false },
    ]);
});

test("a pool swim takes its distance from its lengths", async ({ page, athlete }) => {
    await pick(page, "Swim");
    await pick(page, "25 yd");
    await shoot(page, "setup-pool");
    await startRecording(page);
    await type(page, "Lengths", "38");
    await press(page, "Add 2 lengths");
    await play(page, 1200);
    await expect(figure(page, "Distance")).toContainText("1,000");
    await shoot(page, "live-pool");
    await expect(figure(await finishAs(page, "Lanes"), "Lengths")).toContainText("40");
    expect(await savedActivities(athlete)).toMatchObject([{ distanceM: 914.4, indoor: true, hasTrack: false }]);
});

test("all that is entered on Save outlives closing it and a killed app", async ({ page, athlete }) => {
    await pick(page, "Indoor");
    await startRecording(page);
    await play(page, 1500);
    await press(page, "Finish");
    await chooseFiles(page, "Add photos or videos", { "view.jpg": taggedPhoto() });
    await expect(page.getByRole("button", { name: "Remove photo 1" })).toBeVisible();
    await press(page, "Add gear");
    await type(page.getByRole("dialog"), "Name", "Racers");
    await press(page, "Save gear");
    await expect(page.getByRole("radio", { name: "Racers" })).toBeChecked();
    await pick(figure(page, "Gear"), "None");
    await type(page, "Distance", "5,2");
    await type(page, "Title", "Treadmill tempo");
    await press(page, "Close");
    await expect(page.getByRole("navigation", { name: "Main" })).toBeVisible();
    await expect.poll(() => phoneHolds(page, "Treadmill tempo")).toBe(true);

    await page.goto("/record");
    await expect(page.getByRole("radio", { name: "Racers" })).not.toBeChecked();
    await press(page, "Save activity");
    expect(await savedActivities(athlete)).toMatchObject([
        { title: "Treadmill tempo", distanceM: 5200, gearId: null, media: [expect.stringMatching(/^photo/)] },
    ]);
});
