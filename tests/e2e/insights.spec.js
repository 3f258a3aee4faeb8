import runCoach from "../../functions/src/insights/runCoach.js";
import { addDays, localDay } from "../../shared/time/days.js";
import { expect, openAs, openTab, setAirplaneMode, shoot, test } from "../support/browser.js";
import { named, press } from "../support/controls.js";
import { importRuns, USUAL_RUNS } from "../support/insights.js";
import { raceOf } from "../support/progress.js";
import { liveContext, newAthlete, uniqueName } from "../support/server.js";

const { db } = liveContext;
const statuses = async ({ id }) =>
    (await db.collection(`users/${id}/insights`).get()).docs.map((card) => card.get("status"));

/** An athlete on whose clock it is this hour now, with a race in some days. */
async function athleteAt(hour, daysToRace) {
    const hoursBehind = ((new Date().getUTCHours() - hour + 36) % 24) - 12;
    const athlete = await newAthlete(liveContext, { timeZone: `Etc/GMT${hoursBehind < 0 ? "" : "+"}${hoursBehind}` });
    const today = localDay(Date.now(), athlete.timeZone);
    await db.doc(`users/${athlete.id}/races/spring`).set(raceOf({ date: addDays(today, daysToRace) }));
    return { ...athlete, today };
}

test("a hard day on top of a heavy week brings a card unasked", async ({ page }) => {
    const athlete = await athleteAt(14, 100);
    await importRuns(liveContext, athlete, athlete.today, [...USUAL_RUNS, [5, 80], [2, 90]]);
    await openAs(page, athlete, "/coach");
    await expect(page.getByText("Nothing to point out")).toBeVisible();
    await expect(named(page, "region", "Today's advice")).toContainText(/Rest day.*0–25.*no room for more/);
    await shoot(page, "insights-empty");

    await page.goto("/manual-entry");
    await named(page, "textbox", "Time").fill("1:30:00");
    await named(page, "textbox", "Distance").fill("18");
    await press(page, "Save activity");
    await press(page, "Back");
    await expect(page.getByLabel("New insight")).toBeVisible();
    await openTab(page, "Coach");
    const card = named(page, "article", "Your load has jumped");
    await expect(named(card, "group", "Usual week")).toContainText("216");
    await expect(card.getByRole("img", { name: /^Daily load chart/ })).toBeVisible();
    await expect(card).toContainText("Spring 10K");
    await expect(named(page, "region", "Today's advice")).toContainText("Your load has jumped");
    await shoot(page, "insights-spike", { tall: true });

    await press(card, "Open Progress");
    await expect(named(page, "region", "Training load")).toBeVisible();
    await expect.poll(() => statuses(athlete)).toEqual(["read"]);
    await expect(page.getByLabel("New insight")).toHaveCount(0);

    await openTab(page, "Coach");
    await press(card, "Helpful", "checkbox");
    await expect.poll(() => statuses(athlete)).toEqual(["helpful"]);
    await setAirplaneMode(page, true);
    await press(card, "Dismiss");
    await expect(card).toHaveCount(0);
    await setAirplaneMode(page, false);
    await expect.poll(() => statuses(athlete)).toEqual(["dismissed"]);
});

test("acceptance 11: when the AI service times out, the chat says so and the cards remain", async ({
    page,
    consoleErrors,
}) => {
    consoleErrors.allow(/status of 503/);
    const athlete = await athleteAt(14, 4);
    await runCoach(liveContext, athlete.id, "test");
    const question = `When is my race? (${uniqueName()})`;
    const setAi = (behaviour) =>
        page.evaluate((rule) => globalThis.standIns.setAiBehaviour(...rule), [behaviour, question]);
    const card = named(page, "article", "It is race week");
    const exchanges = named(page, "list", "Chat").getByRole("listitem");

    await openAs(page, athlete, "/coach");
    await expect(card).toBeVisible();
    await setAi("timeOut");
    await press(page, "Ask the coach");
    await expect(named(page, "textbox", "Message")).toHaveCount(0);
    await shoot(page, "chat-consent");
    await press(page, "Agree and send this data");
    await shoot(page, "chat-empty");
    await named(page, "textbox", "Message").fill("a".repeat(501));
    await expect(page.getByRole("alert")).toHaveText("Use at most 500 characters.");
    await named(page, "textbox", "Message").fill(question);
    await press(page, "Send");
    await expect(exchanges.getByRole("alert")).toHaveText("Coach unavailable, try again.");
    await shoot(page, "chat-failed");
    await press(page, "Back");
    await expect(page.getByRole("article")).toHaveText([/It is race week/]);

    await setAi("answer");
    await page.reload();
    await press(card, "Ask about this card");
    await press(page, "Retry");
    await expect(exchanges).toHaveText([`${question}Stand-in AI: Spring 10K is in 4 days.`]);
    await press(page, "Why does this matter?");
    await expect(exchanges.nth(1)).toContainText(/About “It is race week”.*Race day: /);
    await shoot(page, "chat-answered");

    await page.goto("/settings");
    await press(page, "Use the AI service", "switch");
    await shoot(page, "insights-settings");
    const settings = db.doc(`users/${athlete.id}/settings/aiCoach`);
    await expect.poll(async () => (await settings.get()).get("mode")).toBe("ownWords");
    await press(page, "Advice and insights", "switch");
    await press(page, "Back");
    await openTab(page, "Coach");
    await expect(page.getByText("The coach is off")).toBeVisible();
});

test("a card from the night appears by itself in the morning", async ({ page }) => {
    const athlete = await athleteAt(3, 4);
    await runCoach(liveContext, athlete.id, "test");
    await openAs(page, athlete, "/coach");
    await expect(page.getByText("Quiet hours: new ones wait until 07:00.")).toBeVisible();
    await expect(page.getByText("Nothing to point out")).toBeVisible();

    await page.evaluate(() => {
        globalThis.standIns.clock.advance(4 * 3_600_000);
        document.dispatchEvent(new Event("visibilitychange"));
    });
    await expect(named(page, "article", "It is race week")).toContainText("Today at 07:00");
});
