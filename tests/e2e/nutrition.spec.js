import seedFood from "../../dev/seed/nutrition.js";
import readRows from "../../functions/src/common/readRows.js";
import { latestBurns, latestFood, latestFoodMonths } from "../../shared/queries/nutrition.js";
import { DAY_MS, dayAtOffset } from "../../shared/time/days.js";
import { expect, openAs, openTab, setAirplaneMode, shoot, test } from "../support/browser.js";
import { figure, named, pick, press, type } from "../support/controls.js";
import unreliableAcknowledgements from "../support/lostAcknowledgement.js";
import { recordWalk } from "../support/recording.js";
import { liveContext } from "../support/server.js";

const band = (page, name) => named(page, "region", name);
const amountOf = async (page, name) =>
    Number((await figure(page, name).innerText()).replace("−", "-").replace(/[^\d-]/g, ""));

test("acceptance 7: food and a walk logged in airplane mode sync once, through a restart and lost acknowledgements", async ({
    page,
    athlete,
}) => {
    const onServer = () =>
        Promise.all(
            [latestFood, latestBurns].map(
                async (query) => (await readRows(liveContext.db, query({ uid: athlete.id }))).length,
            ),
        );
    const acknowledgements = await unreliableAcknowledgements(page);
    await openAs(page, athlete);
    await openTab(page, "Feed");
    await setAirplaneMode(page, true);

    await openTab(page, "Health", "Nutrition");
    await press(band(page, "Lunch"), "Add food");
    await type(page, "Name", "Lentil soup");
    await type(page, "Calories", "1 200");
    await press(page, "Save");
    await expect(band(page, "Lunch")).toContainText("Lentil soup");
    await recordWalk(page, "Walk in airplane mode");

    await test.step("case: both outlast a restart offline, and the waiting walk already counts", async () => {
        await acknowledgements.restart(0);
        await expect(page.getByRole("article", { name: "Walk in airplane mode" })).toBeVisible();
        await openTab(page, "Health", "Nutrition");
        await expect(band(page, "Lunch")).toContainText("Waiting to sync");
        await expect.poll(() => amountOf(page, "Activity")).toBeGreaterThan(0);
        expect(await amountOf(page, "Balance")).toBe(
            1200 - (await amountOf(page, "Basal")) - (await amountOf(page, "Activity")),
        );
        expect(await onServer()).toEqual([0, 0]);
        await shoot(page, "nutrition-offline");
    });

    await test.step("the server stores each, but the phone never hears so and sends it again", async () => {
        await setAirplaneMode(page, false);
        await acknowledgements.lost();
        expect(await onServer()).toEqual([1, 0]);
        await expect(band(page, "Lunch")).toContainText("Waiting to sync");
        await acknowledgements.restart(1);
        await acknowledgements.lost();
        expect(await onServer()).toEqual([1, 1]);
    });

    await page.goto("/outbox");
    await expect(page.getByText("Everything is sent")).toBeVisible();
    expect(await onServer()).toEqual([1, 1]);
    await press(page, "Back");
    await expect(page.getByRole("article", { name: "Walk in airplane mode" })).toHaveCount(1);
    await openTab(page, "Health", "Nutrition");
    await expect(page.getByRole("button", { name: "Edit Lentil soup" })).toHaveCount(1);
    await expect(band(page, "Lunch")).not.toContainText("Waiting to sync");
});

test("food is copied, re-added in two taps, entered, edited, and deleted with undo", async ({ page, athlete }) => {
    await seedFood(liveContext, { athlete, today: dayAtOffset(Date.now(), 0) }, 2);
    await openAs(page, athlete, "/health/nutrition");
    const dinner = band(page, "Dinner");
    const entries = dinner.getByRole("button", { name: /^Edit / });
    await expect(dinner).toContainText("Copy yesterday");
    await shoot(page, "nutrition", { tall: true });
    await dinner.getByRole("button", { name: "Copy yesterday" }).click();
    await expect(entries).toHaveCount(1);
    const eatenBefore = await amountOf(page, "Eaten");

    await press(dinner, "Add food");
    await press(page, "New food");
    await type(page, "Name", "Crème brûlée");
    await type(page, "Carbohydrate", "30,5");
    await type(page, "Fat", "2000");
    await press(page, "Save");
    await expect(page.getByText("Enter a value from 0 to 1000 g.")).toBeVisible();
    await shoot(page, "food-form");
    await type(page, "Fat", "20 g");
    await expect(page.getByText("302 kcal from the macros")).toBeVisible();
    await press(page, "Save");

    await press(dinner, "Add food");
    await press(page, "Add Crème brûlée");
    await shoot(page, "food-picker");
    await page.getByRole("searchbox").fill("CREME");
    await expect(page.getByRole("button", { name: /^Adjust / })).toHaveCount(1);
    await pick(page, "× 0.5");
    await press(page, "Add Crème brûlée");
    await press(page, "Done");
    await press(dinner, "Edit Crème brûlée, 151 kcal");
    await type(page, "Portions", "2");
    await press(page, "Save");
    await expect.poll(() => amountOf(page, "Eaten")).toBe(eatenBefore + 4 * 302);

    await dinner.getByRole("button", { name: "Delete Crème brûlée" }).last().click();
    await expect(entries).toHaveCount(3);
    await press(page, "Undo");
    await expect(entries.last()).toHaveAccessibleName("Edit Crème brûlée, 604 kcal");
    await expect(dinner).not.toContainText("Waiting to sync");
});

test("what was sent behind another screen is still there offline the next morning, when logging goes on", async ({
    page,
    athlete,
}) => {
    await openAs(page, athlete);
    await openTab(page, "Health", "Nutrition");
    await press(band(page, "Lunch"), "Add food");
    await setAirplaneMode(page, true);
    await type(page, "Name", "Lentil soup");
    await type(page, "Calories", "600");
    await press(page, "Save");
    await expect(band(page, "Lunch")).toContainText("Waiting to sync");

    await page.goto("/outbox");
    await expect(page.getByText("Lentil soup")).toBeVisible();
    await setAirplaneMode(page, false);
    await expect(page.getByText("Everything is sent")).toBeVisible();
    await expect.poll(() => readRows(liveContext.db, latestFoodMonths({ uid: athlete.id }))).toHaveLength(1);
    await setAirplaneMode(page, true);

    await page.evaluate((ms) => globalThis.standIns.clock.advance(ms), DAY_MS);
    await page.goto("/health/nutrition");
    await press(band(page, "Lunch"), "Copy yesterday · 600 kcal");
    await expect.poll(() => amountOf(page, "Eaten")).toBe(600);
    await openTab(page, "Health", "Recovery");
    await press(page, "Add readings");
    await type(page, "Sleep", "7:30");
    await press(page, "Save");
    await expect(figure(page, "Sleep")).toContainText("7 h 30 min");
});
