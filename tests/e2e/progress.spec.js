import storeActivity from "../../functions/src/activities/storeActivity.js";
import readRows from "../../functions/src/common/readRows.js";
import { addDays, DAY_MS, localDay } from "../../shared/time/days.js";
import { expect, openAs, openTab, setAirplaneMode, shoot, test } from "../support/browser.js";
import { field, named, press, type } from "../support/controls.js";
import { raceOf, typedRun } from "../support/progress.js";
import { liveContext } from "../support/server.js";

const today = () => localDay(Date.now(), "UTC");

function addRun(athlete, { distanceM = 5000, timeSec, daysAgo }) {
    const draft = typedRun(distanceM, timeSec, { startAt: Date.now() - daysAgo * DAY_MS });
    return storeActivity(liveContext, { draft, athlete });
}

async function enterRun(page, kilometres, time) {
    await type(page, "Distance", kilometres);
    await type(page, "Time", time);
    await press(page, "Save activity");
    await expect(named(page, "region", "Summary")).toBeVisible();
}

test("acceptance 4: a 5 km in 25:00 predicts 52:08 for 10 km", async ({ page, athlete }) => {
    await openAs(page, athlete, "/progress");
    const predictions = named(page, "region", "Predicted race times");
    await expect(predictions).toContainText("Run 3 km or more");
    await shoot(page, "progress-empty", { tall: true });

    await page.goto("/manual-entry?sport=running");
    await enterRun(page, "5", "25:00");
    await expect(named(page, "group", "Personal records")).toContainText("5 km · 25:00");

    await page.goto("/progress");
    await expect(named(predictions, "group", "10 km")).toContainText("52:08");
    await expect(predictions).toContainText("From your 5 km in 25:00");
    await expect(named(page, "region", "Training load")).toContainText("Load is estimated");
    await shoot(page, "progress-first", { tall: true });
});

test("acceptance 12: deleting the activity that holds a record brings back the next best", async ({
    page,
    athlete,
}) => {
    await addRun(athlete, { timeSec: 1560, daysAgo: 400 });
    await addRun(athlete, { timeSec: 1620, daysAgo: 9 });
    await addRun(athlete, { timeSec: 1440, daysAgo: 2 });
    await openAs(page, athlete, "/progress");
    const fiveKm = named(named(page, "region", "Personal records"), "button", /^5 km/);
    await expect(fiveKm).toContainText("24:00");

    await fiveKm.click();
    await press(page, "Activity menu");
    await press(page.getByRole("dialog"), "Delete");
    await press(page.getByRole("alertdialog"), "Delete");
    await expect(fiveKm).toContainText("26:00");
});

test("a race and its routine are made and ticked offline, and the next race starts clean", async ({
    page,
    athlete,
}) => {
    await liveContext.db.doc(`users/${athlete.id}/races/next`).set(raceOf({ date: addDays(today(), 30) }));
    await addRun(athlete, { timeSec: 1500, daysAgo: 8 });
    await openAs(page, athlete, "/progress/races");
    await expect(named(page, "article", "Spring 10K")).toContainText(/30days to go.*5:00 \/km.*52:082:08 over target/);
    await setAirplaneMode(page, true);

    await press(page, "Add race");
    await type(page, "Name", "Town Half");
    await field(page, "Date").fill(today());
    await named(page, "radio", "Half marathon").click();
    await type(page, "Target time", "1:45");
    await press(page, "Save race");
    await expect(page.getByText("too fast for the distance")).toBeVisible();
    await shoot(page, "race-form");
    await type(page, "Target time", "1h 45");
    await press(page, "Save race");

    await openTab(page, "Feed");
    await press(page, "Open routine");
    await press(page, "New routine");
    await press(page, /^Race morning/);
    await press(page, "Remove item 1");
    await press(page, "Reorder");
    await press(page, "Move item 2 up");
    await shoot(page, "routine-form");
    await press(page, "Save routine");
    await expect(page.getByRole("checkbox").first()).toHaveText("Watch charged");
    for (const index of [0, 1]) await page.getByRole("checkbox").nth(index).click();
    await expect(named(page, "region", "Race morning")).toContainText("2 of 5 done");
    await shoot(page, "race-day");

    await page.goto("/");
    await expect(page.getByText("Race morning: 2 of 5 done")).toBeVisible();
    await shoot(page, "race-day-feed");
    await setAirplaneMode(page, false);
    const storedRaces = () =>
        readRows(liveContext.db, { from: `users/${athlete.id}/races`, orderBy: [["date", "asc"]] });
    await expect
        .poll(async () => (await storedRaces()).map(({ ticks }) => Object.values(ticks)))
        .toEqual([[true, true], []]);

    await openTab(page, "Progress", "Races");
    await press(page, /^Spring 10K/);
    await expect(named(page, "region", "Race morning")).toContainText("0 of 5 done");
    await press(page, "Edit Race morning");
    await press(page, "Delete routine");
    await press(page.getByRole("alertdialog"), "Delete");
    await expect(named(page, "region", "Routines")).toContainText("Make a checklist");

    await press(page, "Edit race");
    await type(page, "Target time", "55:00");
    await press(page, "Save race");
    await expect(named(page, "group", "Pace needed")).toContainText("5:30");
    await press(page, "Delete race");
    await press(page.getByRole("alertdialog"), "Delete");
    await expect(page.getByRole("article")).toHaveText([/Town Half/]);
});

test("gear added while saving becomes the default, and its total and the week's goal follow", async ({
    page,
    athlete,
}) => {
    await openAs(page, athlete, "/manual-entry?sport=running");
    await press(page, "Add gear");
    await type(page, "Name", "Blue trainers");
    await shoot(page, "gear-quick");
    await press(page, "Save gear");
    await expect(named(page, "radio", "Blue trainers")).toBeChecked();
    await field(page, "Date").fill(today());
    await field(page, "Start").fill("00:00");
    await enterRun(page, "8,5", "45:00");

    await page.goto("/gear");
    await press(page, /Blue trainers.*8\.5 km/);
    await type(page, "Starting distance", "640");
    await type(page, "Wear limit", "700");
    await shoot(page, "gear-form");
    await press(page, "Save gear");
    await expect(named(page, "button", /Blue trainers/)).toContainText(/648\.5 km.*Default for running.*Replace soon/);

    await page.goto("/progress/races");
    await press(page, "Add goal");
    await type(page, "Each week", "20");
    await shoot(page, "goal-form");
    await press(page, "Save goal");
    await expect(named(page, "region", "Weekly goals")).toContainText("8.5 km / 20.0 km");

    await page.goto("/manual-entry?sport=running");
    await expect(named(page, "radio", "Blue trainers")).toBeChecked();
});
