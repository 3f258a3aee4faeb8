import { demoDraft } from "../../dev/seed/demoDrafts.js";
import storeActivity from "../../functions/src/activities/storeActivity.js";
import { addDays, DAY_MS, localDay, weekStart } from "../../shared/time/days.js";
import { expect, openAs, setAirplaneMode, shoot, test } from "../support/browser.js";
import { field, figure, named, press, type } from "../support/controls.js";
import { triathlonDraft, typedDraft } from "../support/drafts.js";
import { liveContext, newAthlete } from "../support/server.js";

const yesterday = () => Date.now() - DAY_MS;
const store = (athlete, draft, fields) => storeActivity(liveContext, { athlete, draft, fields });
const rowsOf = (page, table) =>
    named(page, "table", table)
        .getByRole("row")
        .filter({ has: page.getByRole("cell") });

async function typeAll(page, texts) {
    for (const [label, text] of Object.entries(texts)) await type(page, label, text);
}

async function chooseSport(page, sport) {
    await field(page, "Sport").click();
    await press(page, sport, "option");
}

async function chooseFromMenu(page, action) {
    await press(page, "Activity menu");
    await press(named(page, "dialog", "Activity"), action);
}

test("acceptance 9: filtering laps by interval lists only the interval laps", async ({ page, athlete }) => {
    const draft = demoDraft("intervalRun", { startAt: yesterday() });
    const intervals = draft.laps.filter(({ zone }) => zone === "interval").length;
    const id = await store(athlete, draft, { notes: "Legs felt good after the second one." });
    await openAs(page, athlete, `/activities/${id}`);
    await expect(rowsOf(page, "Laps")).toHaveCount(draft.laps.length);
    for (const section of ["Charts", "Splits", "Heart-rate zones", "Best efforts"]) {
        await expect(named(page, "region", section)).toBeVisible();
    }
    await expect(named(page, "region", "Power curve")).toHaveCount(0);
    await shoot(page, "activity-run", { tall: true });

    await press(page, "Interval", "radio");
    await expect(rowsOf(page, "Laps")).toHaveText(Array(intervals).fill(/Interval/));
    await expect(figure(page, "Laps shown")).toContainText(String(intervals));
    await rowsOf(page, "Laps").last().scrollIntoViewIfNeeded();
    await shoot(page, "activity-laps");

    await rowsOf(page, "Laps").first().click();
    await press(named(page, "dialog", "Zone of lap 2"), "Warm-up");
    await expect(rowsOf(page, "Laps")).toHaveCount(intervals - 1);
    const lap = liveContext.db.doc(`activities/${id}/laps/1`);
    await expect.poll(async () => (await lap.get()).get("zone")).toBe("warmup");
});

test("the owner's menu previews an activity, keeps it out of records and makes a route", async ({ page, athlete }) => {
    const id = await store(athlete, demoDraft("easyRun", { startAt: yesterday() }), { visibility: "public" });
    await openAs(page, athlete, `/activities/${id}`);
    await chooseFromMenu(page, "Preview as others see it");
    await expect(named(page, "region", "Heart-rate zones")).toHaveCount(0);
    await expect(named(page, "region", "Splits")).toBeVisible();
    await expect(figure(page, "Calories")).toHaveCount(0);
    await shoot(page, "activity-preview");
    await press(page, "End preview");
    await expect(figure(page, "Calories")).toBeVisible();
    await expect(named(page, "region", "Heart-rate zones")).toBeVisible();

    await chooseFromMenu(page, "Exclude from records");
    await expect(page.getByText("Not in records")).toBeVisible();
    const activity = liveContext.db.doc(`activities/${id}`);
    await expect.poll(async () => (await activity.get()).get("excludeFromRecords")).toBe(true);

    await chooseFromMenu(page, "Make a route");
    await shoot(page, "activity-route");
    await press(page, "Save route");
    const routes = liveContext.db.collection(`users/${athlete.id}/routes`);
    await expect.poll(async () => (await routes.get()).size).toBe(1);
});

test("a triathlon's segments open as their own sports, for a stranger too", async ({ page, otherPage, athlete }) => {
    const id = await store(athlete, demoDraft("triathlon", { startAt: yesterday() }), { visibility: "public" });
    await openAs(page, athlete);
    await expect(rowsOf(page, "Segments")).toHaveText([/Swim/, /T1/, /Bike/, /T2/, /Run/]);
    await shoot(page, "activity-card");
    await rowsOf(page, "Segments").first().click();
    await expect(rowsOf(page, "Segments").nth(2)).toHaveText(/bpm.*km.*km\/h.*W/);
    await shoot(page, "activity-triathlon", { tall: true });

    await rowsOf(page, "Segments").nth(2).click();
    await expect(figure(page, "Weighted power")).toBeVisible();
    await expect(named(page, "region", "Power curve")).toBeVisible();
    await expect(named(page, "region", "Heart-rate zones")).toBeVisible();
    await press(page, "Power", "radio");
    await shoot(page, "activity-bike", { tall: true });

    const chart = page.getByRole("img", { name: /^Power chart/ });
    const dots = page.getByRole("group", { name: /map/i }).locator("circle");
    const unmarked = await dots.count();
    await chart.click({ position: { x: 100, y: 80 } });
    await expect.poll(() => dots.count()).toBeGreaterThan(unmarked);
    const early = await dots.last().boundingBox();
    await chart.hover({ position: { x: 120, y: 80 } });
    await page.mouse.down();
    await page.mouse.move(260, (await chart.boundingBox()).y + 80, { steps: 4 });
    await expect.poll(() => dots.last().boundingBox()).not.toEqual(early);
    await page.mouse.up();

    const stranger = await newAthlete(liveContext, { units: "imperial" });
    await openAs(otherPage, stranger, `/activities/${id}/segments/0`);
    await expect(figure(otherPage, "Pace")).toContainText("/100 yd");
    await expect(rowsOf(otherPage, "Splits").first()).toContainText("100");
    await expect(named(otherPage, "region", "Heart-rate zones")).toHaveCount(0);
    await expect(figure(otherPage, "Calories")).toHaveCount(0);
    await shoot(otherPage, "activity-swim", { tall: true });
});

test("a manual entry is made and corrected offline, syncs once, and is deleted", async ({ page, athlete }) => {
    await openAs(page, athlete, "/progress/log");
    await expect(page.getByText("No activities yet")).toBeVisible();
    await shoot(page, "log-empty");
    await setAirplaneMode(page, true);
    await press(page, "Enter manually");
    await typeAll(page, { Time: "1:30", Distance: "5,0", "Average heart rate": "150", Title: "Park loop" });
    await press(page, "Save activity");
    await expect(page.getByText("1 min 30 s is too fast for this distance.")).toBeVisible();
    await shoot(page, "manual-entry", { tall: true });
    await typeAll(page, { Time: "25:00" });
    await press(page, "Save activity");
    await expect(figure(page, "Pace")).toContainText("5:00");
    await expect(figure(page, "Load")).toContainText("45");

    await chooseFromMenu(page, "Edit");
    await chooseSport(page, "Cycling");
    await typeAll(page, { Time: "1h", Distance: "30" });
    await press(page, "Save changes");
    await expect(figure(page, "Speed")).toContainText("30.0");
    await expect(figure(page, "Load")).toContainText("108");
    const waiting = named(page, "region", "Summary").getByText("Waiting to sync");
    await expect(waiting).toBeVisible();
    await shoot(page, "activity-manual");

    await setAirplaneMode(page, false);
    await expect(waiting).toHaveCount(0);
    const own = liveContext.db.collection("activities").where("ownerId", "==", athlete.id);
    const storedSports = async () => (await own.get()).docs.map((activity) => activity.get("sport"));
    await expect.poll(storedSports).toEqual(["cycling"]);

    await setAirplaneMode(page, true);
    await chooseFromMenu(page, "Edit");
    await typeAll(page, { Distance: "33" });
    await press(page, "Save changes");
    await expect(figure(page, "Speed")).toContainText("33.0");
    await setAirplaneMode(page, false);

    await chooseFromMenu(page, "Delete");
    await press(page.getByRole("alertdialog"), "Delete");
    await expect(page.getByText("No activities yet")).toBeVisible();
    await expect.poll(storedSports).toEqual([]);
});

test("a triathlon is entered by hand, leg by leg, and closing the form asks first", async ({ page, athlete }) => {
    await openAs(page, athlete, "/progress/log");
    await press(page, "Enter manually");
    await chooseSport(page, "Swimming");
    await expect(named(page, "radio", "Pool")).toBeChecked();
    await shoot(page, "manual-swim", { tall: true });
    await chooseSport(page, "Triathlon");
    await press(page, "Standard", "radio");
    await typeAll(page, { "Swim time": "30:00", T1: "3:00", "Bike time": "1:10:00", T2: "2:00", "Run time": "50:00" });
    await shoot(page, "manual-triathlon", { tall: true });
    await press(page, "Close");
    await page.getByRole("alertdialog").getByRole("button", { name: /keep/i }).click();
    await press(page, "Save activity");
    await expect(figure(page, "Total time")).toContainText("2:35:00");
    await expect(rowsOf(page, "Segments")).toHaveText([/2:00 \/100 m/, /3:00/, /34.3 km\/h/, /2:00/, /5:00 \/km/]);
});

test("the log totals each week by sport, and filters, searches and shows a calendar", async ({ page, athlete }) => {
    const monday = addDays(weekStart(localDay(Date.now(), "UTC")), -7);
    const at = (days) => ({ startAt: Date.parse(`${addDays(monday, days)}T07:00Z`) });
    await store(athlete, typedDraft("running", { elapsedSec: 1500, distanceM: 5000 }, at(0)), { title: "Café loop" });
    await store(athlete, typedDraft("strength", { elapsedSec: 2700 }, at(2)));
    await store(athlete, triathlonDraft(at(6)), { title: "Lakeside triathlon, the long way round the reservoir" });
    await openAs(page, athlete, "/progress/log");
    const week = named(page, "region", "Last week");
    await expect(week.getByRole("listitem")).toHaveText([
        /Running14.0 km/,
        /Cycling42.0 km/,
        /Strength45 min/,
        /Swimming1,800 m/,
    ]);
    await expect(week).toContainText(/Load [1-9]/);
    await shoot(page, "log-list");

    // A listed activity opens offline, though it was never opened before.
    await setAirplaneMode(page, true);
    await week.getByRole("link", { name: "Lakeside" }).click();
    await expect(named(page, "region", "Summary")).toContainText("Lakeside triathlon");
    await shoot(page, "activity-from-row");
    await press(page, "Back");
    await setAirplaneMode(page, false);

    await press(page, "Running", "radio");
    await expect(week.getByRole("link")).toHaveText([/Lakeside/, /Café loop/]);
    await page.getByRole("searchbox").fill("LOOP cafe");
    await expect(week.getByRole("link")).toHaveText([/Café loop/]);
    await page.getByRole("searchbox").fill("");
    await press(page, "All sports", "radio");

    await press(page, "Show calendar");
    const raceDay = named(page, "group", "Calendar").getByRole("button", { name: /Triathlon/ });
    if (addDays(monday, 6).slice(0, 7) !== localDay(Date.now(), "UTC").slice(0, 7)) await press(page, "Previous month");
    await raceDay.click();
    await shoot(page, "log-calendar");
    await press(page, "Add to this day");
    await expect(field(page, "Date")).toHaveValue(addDays(monday, 6));
});
