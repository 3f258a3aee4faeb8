import { unzipSync, zipSync } from "fflate";
import writeFitWorkout from "../../shared/files/fit/writeFitWorkout.js";
import readWorkoutFile from "../../shared/files/readWorkoutFile.js";
import { expect, openAs, setAirplaneMode, shoot, test } from "../support/browser.js";
import { field, figure, press } from "../support/controls.js";
import { chooseFiles, download } from "../support/fileDialogs.js";
import { T0, runFit } from "../support/fitFiles.js";
import { savedActivities } from "../support/recording.js";
import { runGpx } from "../support/xmlFiles.js";

test("case: of four files two import and two are listed with reasons; a second run adds nothing", async ({
    page,
    athlete,
}) => {
    const files = {
        "good.fit": runFit(),
        "cut-off.fit": runFit().slice(0, 9),
        "shopping-list-with-a-very-long-name-that-goes-on-and-on-2024-05-04.txt": "Oats, bananas",
        "good.gpx": runGpx({ from: 86_400 }),
    };
    await openAs(page, athlete, "/import");
    await expect(page.getByRole("radio", { name: "Only me" })).toBeChecked();
    await shoot(page, "import");
    await chooseFiles(page, "Choose files", files);
    await expect(page.getByText("Added 2 activities.")).toBeVisible();
    const failures = page.getByRole("region", { name: "Not imported" });
    await expect(failures).toContainText(/cut-off\.fit.*cut off.*\.txt.*not a FIT, GPX or TCX file/);
    await shoot(page, "import-finished");
    expect(await savedActivities(athlete, 2)).toMatchObject(Array(2).fill({ visibility: "private", isHistory: true }));

    await press(page, "Done");
    await chooseFiles(page, "Choose files", files);
    await expect(page.getByText("Nothing new")).toBeVisible();
    await expect(figure(page, "Already here")).toContainText("2");
    await press(page, "Done");
    await shoot(page, "import-earlier");
    await press(page, "Undo the import of 4 files");
    await press(page.getByRole("alertdialog"), "Undo import");
    await savedActivities(athlete, 0);

    const steps = [{ kind: "interval", durationSec: 1200, distanceM: null, targetType: "none" }];
    await chooseFiles(page, "Choose files", {
        "tempo.fit": writeFitWorkout({ name: "Tempo", sport: "running", steps }, Date.now()),
    });
    await expect(figure(page, "Workouts")).toContainText("1");
    await expect(figure(page, "Activities")).toBeHidden();
});

test("offline, a file without a date waits through a restart for one, and is sent on reconnecting", async ({
    page,
    athlete,
}) => {
    await openAs(page, athlete, "/import");
    await expect(page.getByText("Bring your history along")).toBeVisible();
    await setAirplaneMode(page, true);
    await chooseFiles(page, "Choose files", { "treadmill.fit": runFit({ from: 5000 - T0 }) });
    await expect(page.getByText("One more step")).toBeVisible();
    await page.reload();
    await expect(page.getByRole("region", { name: "Needs a date" })).toBeVisible();
    await shoot(page, "import-undated");
    await press(page, "Set date");
    await press(page, "Import activity");
    await expect(page.getByText("Choose the day.")).toBeVisible();
    await shoot(page, "import-date");
    await field(page, "Date").fill("2019-03-02");
    await press(page, "Import activity");
    await expect(page.getByText("Added 1 activity.")).toBeVisible();
    await setAirplaneMode(page, false);
    expect(await savedActivities(athlete)).toMatchObject([
        { startAt: Date.parse("2019-03-02T12:00Z"), elapsedSec: 600 },
    ]);
});

test("offline, a long archive waits for a connection, and can be stopped and undone", async ({ page, athlete }) => {
    const runs = Array.from({ length: 120 }, (_, day) => [
        `activities/${day}.fit`,
        runFit({ from: day * 86_400, seconds: 5 }),
    ]);
    await openAs(page, athlete, "/import");
    await expect(page.getByText("Bring your history along")).toBeVisible();
    await setAirplaneMode(page, true);
    await chooseFiles(page, "Choose files", {
        "export.zip": zipSync({ "part1.zip": zipSync(Object.fromEntries(runs)) }),
    });
    await expect(page.getByText("Waiting for a connection")).toBeVisible({ timeout: 90_000 });
    await expect(figure(page, "Activities")).toContainText("100");
    await shoot(page, "import-running");
    await press(page, "Stop");
    await expect(page.getByRole("button", { name: "Resume" })).toBeVisible();
    await shoot(page, "import-stopped");
    await press(page, "Undo this import");
    await press(page.getByRole("alertdialog"), "Undo import");
    await expect(page.getByText("Bring your history along")).toBeVisible();
    await setAirplaneMode(page, false);
    await page.goto("/outbox");
    await expect(page.getByText("Everything is sent")).toBeVisible();
    await savedActivities(athlete, 0);
});

test("a run from two devices counts once, and exports alone or with everything", async ({ page, athlete }) => {
    await openAs(page, athlete, "/import");
    await chooseFiles(page, "Choose files", {
        "watch.fit": runFit(),
        "phone.gpx": runGpx({ from: 2, seconds: 590, name: "Phone run" }),
    });
    await press(page, "Open the last one imported");
    await expect(page.getByText("Not counted", { exact: true })).toBeVisible();
    await shoot(page, "duplicate");
    await press(page, "Review");
    await shoot(page, "duplicate-review");
    await press(page, "Count this one instead");
    await expect(page.getByText("This one counts.")).toBeVisible();

    for (const format of ["GPX", "FIT"]) {
        await press(page, "Activity menu");
        const [draft] = readWorkoutFile(await download(page, `Export as ${format}`)).activities;
        expect([draft.title, draft.samples.lat.length]).toEqual(["Phone run", 591]);
        await expect(page.getByRole("dialog")).toBeHidden();
    }

    await page.goto("/settings");
    await press(page, "Export your data");
    await expect(page.getByText("Take everything with you")).toBeVisible();
    await shoot(page, "export");
    await press(page, "Create archive");
    await expect(page.getByText("Your archive is ready")).toBeVisible();
    await shoot(page, "export-ready");
    const names = Object.keys(unzipSync(await download(page, "Save or share")));
    expect(names.filter((name) => name.endsWith(".fit"))).toHaveLength(2);
    expect(names).toContain("profile.json");
});
