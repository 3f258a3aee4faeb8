import demoReadings from "../../dev/seed/demoReadings.js";
import readDocument from "../../functions/src/common/readDocument.js";
import storeHealthReadings from "../../functions/src/health/storeHealthReadings.js";
import { addDays, dayAtOffset } from "../../shared/time/days.js";
import { expect, openAs, setAirplaneMode, shoot, test } from "../support/browser.js";
import { field, figure, pick, press, textbox, type } from "../support/controls.js";
import { T0, fitFile, message, sleepFit, u16, u32 } from "../support/fitFiles.js";
import { liveContext, newAthlete } from "../support/server.js";

const today = dayAtOffset(Date.now(), 0);
const readiness = (page) => page.getByRole("region", { name: "Readiness" });

test("readings typed offline outlast a restart and a watch's import, and set the profile's weight", async ({
    page,
}) => {
    const athlete = await newAthlete(liveContext, { units: "imperial" });
    await openAs(page, athlete, "/health");
    await expect(readiness(page)).toContainText("Not enough data yet");
    await shoot(page, "recovery-empty");
    await setAirplaneMode(page, true);

    await press(page, "Add readings");
    await type(page, "Sleep", "7:30");
    await type(page, "Weight", "160,5");
    await type(page, "Resting heart rate", "480");
    await press(page, "Save");
    await expect(page.getByText("Enter a value from 25 to 150 bpm.")).toBeVisible();
    await shoot(page, "health-form");
    await type(page, "Resting heart rate", "48");
    await press(page, "Save");
    await expect(figure(page, "Sleep")).toContainText("7 h 30 min");

    await page.reload();
    await expect(figure(page, "Weight")).toContainText("160.5 lb");
    await expect(figure(page, "Body energy")).toContainText(/91.*Estimated/s);
    await expect(page.getByText("Waiting to sync")).toBeVisible();
    expect(await readDocument(liveContext.db, `users/${athlete.id}/healthDays/${today}`)).toBeNull();
    await storeHealthReadings(liveContext, { uid: athlete.id, readings: [{ date: today, sleepMin: 400, hrvMs: 61 }] });
    await setAirplaneMode(page, false);
    await expect(figure(page, "HRV")).toContainText(/61 ms.*Watch/s);
    await expect(page.getByText("Waiting to sync")).toBeHidden();
    await expect(figure(page, "Sleep")).toContainText(/7 h 30 min.*Typed/s);
    await expect
        .poll(async () => (await readDocument(liveContext.db, `users/${athlete.id}`)).weightKg)
        .toBeCloseTo(72.8);

    await press(page, "Add readings");
    await textbox(page, "Sleep").clear();
    await press(page, "Save");
    await expect(figure(page, "Sleep")).toContainText(/6 h 40 min.*Watch/s);

    await press(page, "Add readings");
    await type(page, "Stress", "33");
    await field(page, "Day").fill(addDays(today, -1));
    await expect(textbox(page, "Weight")).toHaveValue("");
    await press(page, "Save");
    await press(page, "Previous day");
    await expect(figure(page, "Stress")).toContainText("33");
    await expect(figure(page, "Resting heart rate")).toContainText("No reading");
});

test("readiness shows what moved it, cards stand against the normal range, and earlier days are a swipe away", async ({
    page,
    athlete,
}) => {
    const history = demoReadings({ fromDay: addDays(today, -22), toDay: addDays(today, -1) });
    const morning = { date: today, hrvMs: 48, restingHr: 50, sleepMin: 520, stress: 26, bodyEnergy: 44 };
    await storeHealthReadings(liveContext, { uid: athlete.id, readings: [...history, morning], isHistory: true });
    await openAs(page, athlete, "/health");

    await expect(readiness(page).getByRole("listitem", { name: "HRV lowered readiness by 30" })).toBeVisible();
    await expect(readiness(page).getByRole("listitem", { name: "Sleep raised readiness" })).toBeVisible();
    await expect(figure(page, "HRV")).toContainText(/48 ms.*Low.*Your normal/s);
    await expect(figure(page, "Body energy")).toContainText(/44.*Watch/s);
    for (const name of ["Weight", "Body fat", "Resting heart rate", "HRV", "Sleep"]) {
        await expect(page.getByRole("img", { name: `${name} trend` })).toBeVisible();
    }
    await shoot(page, "recovery", { tall: true });

    await page.mouse.move(90, 250);
    await page.mouse.down();
    await page.mouse.move(300, 252, { steps: 8 });
    await page.mouse.up();
    await expect(page.getByRole("button", { name: "Yesterday, choose a day" })).toBeVisible();
    await expect(figure(page, "HRV")).toContainText(`${Math.round(history.at(-1).hrvMs)} ms`);
});

test("a sleep file and a scale's file fill the cards of the day on which the night ended", async ({
    page,
    athlete,
}) => {
    const scale = fitFile([message(30, { 253: u32(T0), 0: u16(7150), 1: u16(1420) })], { type: 9 });
    const upload = (name, bytes) => ({ name, mimeType: "application/octet-stream", buffer: Buffer.from(bytes) });
    await openAs(page, athlete, "/import");
    page.once("filechooser", (chooser) =>
        chooser.setFiles([upload("night.fit", sleepFit()), upload("scale.fit", scale)]),
    );
    await press(page, "Choose files");
    const storedDay = () => readDocument(liveContext.db, `users/${athlete.id}/healthDays/2024-05-04`);
    await expect.poll(storedDay).toMatchObject({ isHistory: true, file: { sleepMin: {}, weightKg: {} } });

    await page.goto("/health");
    await press(page, "Today, choose a day");
    await field(page, "Day").fill("2024-05-04");
    await expect(figure(page, "Sleep")).toContainText(/7 h.*File · 08:00/s);
    await expect(figure(page, "Weight")).toContainText("71.5 kg");
    await expect(figure(page, "Body fat")).toContainText("14.2 %");
    await pick(page, "All");
    await expect(page.getByRole("region", { name: "Weight trend" })).toContainText("71.5 kg");
    await shoot(page, "recovery-imported", { tall: true });
});
