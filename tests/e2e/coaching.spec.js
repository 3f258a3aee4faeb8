import addActivity from "../../dev/seed/addActivity.js";
import { thresholdRide } from "../../dev/seed/demoWorkouts.js";
import { endLink } from "../../functions/src/coaching/links.js";
import { planPath } from "../../shared/coaching/plans.js";
import writeFitWorkout from "../../shared/files/fit/writeFitWorkout.js";
import readWorkoutFile from "../../shared/files/readWorkoutFile.js";
import { addDays, DAY_MS, dayAtOffset } from "../../shared/time/days.js";
import { expect, openAs, setAirplaneMode, shoot, test } from "../support/browser.js";
import { addPlan, linkCoach, TWO_REPEATS, twoRepeatsRun } from "../support/coaching.js";
import { figure, named, pick, press, type } from "../support/controls.js";
import { chooseFiles, download } from "../support/fileDialogs.js";
import phoneHolds from "../support/phoneHolds.js";
import { phoneOutputs, play, setOutdoors, startRecording } from "../support/recording.js";
import { liveContext, newAthlete } from "../support/server.js";
import { connectWatch, watchOf } from "../support/watch.js";

const newCoach = () => newAthlete(liveContext, { displayName: "Casey Coach" });
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const dayFromNow = (count) => addDays(dayAtOffset(Date.now(), 0), count);

test("acceptance 10: an assigned workout fails without a watch, is retried to sent, and the next is sent at once", async ({
    page,
    otherPage: athletePage,
    athlete,
}) => {
    const onWatch = async () => (await watchOf(athlete.id).workouts()).map(({ day }) => day).sort();
    await openAs(page, await newCoach(), "/settings");
    await page.getByRole("switch", { name: "Coach mode" }).click();
    await page.getByRole("button", { name: "Your athletes" }).click();
    await expect(page.getByText("No athletes yet")).toBeVisible();
    await press(page, "Invite");
    await page.getByRole("searchbox").fill(athlete.handle);
    await press(page.getByRole("listitem"), "Invite");

    await openAs(athletePage, athlete, "/coach/workouts");
    await expect(athletePage.getByText("No workouts planned")).toBeVisible();
    await shoot(athletePage, "workouts-empty");
    await athletePage.getByRole("button", { name: "Offers to coach you" }).first().click();
    await expect(athletePage.getByRole("switch", { name: "Recovery & Health" })).not.toBeChecked();
    await shoot(athletePage, "coach-invitation");
    await press(athletePage, "Accept");
    await expect(page.getByText("Your athlete", { exact: true })).toBeVisible();

    await press(page, "Back");
    await expect(figure(page, "Readiness")).toContainText("Not shared");
    await press(page, "Assign");
    await press(page, "Build a new workout");
    await press(page, "Save template");
    await expect(page.getByText("Add at least one step.")).toBeVisible();
    await shoot(page, "builder-empty");
    await press(page, "Begin from Intervals");
    await press(page, "Repeat more times");
    await press(page, "Repeat more times");
    await page.getByRole("button", { name: "Interval 3 min" }).click();
    await pick(page, "Metres");
    await type(page, "Distance", "800");
    await pick(page, "Heart rate");
    await type(page, "From", "400");
    await press(page, "Save step");
    await expect(page.getByRole("alert")).toHaveText("Enter a value from 30 to 240 bpm.");
    await pick(page, "Pace");
    await expect(page.getByRole("alert")).toHaveCount(0);
    await type(page, "From", "4:00");
    await type(page, "To (optional)", "3:50");
    await shoot(page, "builder-step");
    await press(page, "Save step");
    await expect(figure(page, "Total time")).toContainText("≈ 56 min");
    await shoot(page, "builder");
    await press(page, "Assign");
    await page.getByRole("checkbox", { name: "Test Athlete" }).click();
    await page.getByLabel("Date").fill(dayFromNow(3));
    await shoot(page, "builder-assign");
    await press(page, "Assign workout");

    const rows = named(athletePage, "listitem", "6 × 800 m");
    await expect(rows).toContainText("6 × 800 m at 3:50–4:00 /km");
    await expect(rows).toContainText("Sync failedNo watch is connected.");
    await shoot(athletePage, "workouts-failed");
    await connectWatch(liveContext, athlete.id);
    await press(rows, "Retry");
    await expect(rows).toContainText("Sent to watch");

    const [{ id: planId }] = (await liveContext.db.collection(`users/${athlete.id}/workoutPlans`).get()).docs;
    await page.goto(`/workouts/${athlete.id}/${planId}`);
    await expect(page.getByText("Sent to watch")).toBeVisible();
    for (const [action, days, button] of [
        ["Plan it again", 5, "Assign workout"],
        ["Move to another day", 4, "Move workout"],
    ]) {
        await press(page, "Workout options");
        await press(page, action);
        await page.getByRole("dialog").getByLabel("Date").fill(dayFromNow(days));
        await press(page, button);
    }
    await expect.poll(onWatch).toEqual([dayFromNow(4), dayFromNow(5)]);
    await expect(rows).toHaveText([/Sent to watch/, /Sent to watch/]);

    await press(page, "Workout options");
    await press(page, "Cancel workout");
    await press(page.getByRole("alertdialog"), "Cancel workout");
    await expect(rows).toHaveCount(1);
    await expect.poll(onWatch).toEqual([dayFromNow(5)]);
});

test("Record leads through a workout, outlives a kill, and both people see planned against done", async ({
    page,
    otherPage: coachPage,
    athlete,
}) => {
    const coach = await newCoach();
    await linkCoach(liveContext, coach, athlete);
    const plan = await addPlan(liveContext, { workout: TWO_REPEATS, athlete, coach, date: dayFromNow(1) });
    await openAs(page, athlete, "/inbox");
    await expect(page.getByRole("listitem").getByRole("button", { name: "Retry" })).toBeVisible();
    await shoot(page, "workout-inbox");
    await page.getByRole("listitem").getByText("planned a workout").click();
    await expect(page.getByText("Zone 1–2 · 120–148 bpm")).toBeVisible();
    await shoot(page, "workout");
    await press(page, "Start on this phone");
    await shoot(page, "workout-setup");
    await startRecording(page, { speedMps: 4.17 });

    const step = page.getByRole("region", { name: "Workout step" });
    await play(page, 540);
    await expect(step).toContainText("Interval 1 of 2");
    await expect(step).toContainText("On target");
    expect((await phoneOutputs(page)).said.at(-1)).toMatch(/^Interval 1 of 2. 800 metres. 3 minutes 55 seconds to/);
    await shoot(page, "workout-live");
    // Nine minutes were played in an instant, and a browser takes a moment to store the log's lines.
    await expect.poll(() => phoneHolds(page, "\n[535,")).toBe(true);
    await page.reload();
    await expect(step).toContainText("Interval 1 of 2");
    await play(page, 170);
    await expect(step.getByRole("heading")).toHaveText("Recovery 1 of 2");
    await press(page, "Next");
    await setOutdoors(page, { speedMps: 3.5 });
    await play(page, 760);
    await expect(page.getByText("Workout complete", { exact: true })).toBeVisible();
    await press(page, "Finish");
    await press(page, "Save activity");

    await expect
        .poll(async () => (await liveContext.db.doc(planPath(athlete.id, plan.id)).get()).get("result"))
        .toBeTruthy();
    await page.getByRole("article", { name: "Track 800s" }).getByText("Track 800s").click();
    await openAs(coachPage, coach, `/workouts/${athlete.id}/${plan.id}`);
    for (const viewer of [page, coachPage]) {
        const result = viewer.getByRole("region", { name: "Planned against done" });
        await expect(result.getByRole("listitem", { name: "Interval 1 of 2" })).toContainText("On target");
        await expect(result.getByRole("listitem", { name: "Interval 2 of 2" })).toContainText("Easier");
    }
    await shoot(coachPage, "workout-result", { tall: true });
});

test("a coach's open screens and stored copies go with the link, also if it ended while the app was closed", async ({
    page,
    athlete,
}) => {
    const coach = await newCoach();
    const draft = twoRepeatsRun({ startAt: Date.now() - DAY_MS });
    await addActivity(liveContext, { athlete, draft, fields: { title: "Secret session", visibility: "followers" } });
    const isOnPhone = () => phoneHolds(page, "Secret session");

    async function openActivity() {
        await linkCoach(liveContext, coach, athlete);
        await openAs(page, coach, `/coaching/${athlete.id}`);
        await named(page, "article", "Test Athlete").getByText("Test Athlete").click();
        await expect(page.getByRole("article", { name: "Secret session" })).toBeVisible();
        await press(page, "Back");
        await pick(page, "Activities");
        await page.getByRole("link", { name: "Secret session" }).click();
        await expect(page.getByRole("heading", { name: "Secret session" })).toBeVisible();
        await expect.poll(isOnPhone).toBe(true);
    }

    await openActivity();
    await endLink(liveContext, coach.id, athlete.id);
    await expect(shown(page, "Not available")).toBeVisible();
    await press(page, "Back");
    await expect(page.getByText("You don't coach this athlete")).toBeVisible();
    await expect.poll(isOnPhone).toBe(false);

    await openActivity();
    await page.goto("about:blank");
    await endLink(liveContext, coach.id, athlete.id);
    await page.goto("/");
    await expect(page.getByText("Follow athletes or record your first activity.")).toBeVisible();
    await expect.poll(isOnPhone).toBe(false);
});

test("a FIT workout imports once as a template, shares as the same, and is edited and planned offline", async ({
    page,
    athlete,
}) => {
    const buffer = Buffer.from(writeFitWorkout(thresholdRide(), Date.now()));
    await openAs(page, athlete, "/templates");
    await page.getByRole("button", { name: "Import FIT workouts" }).click();
    await chooseFiles(page, "Choose files", { "one.fit": buffer, "again.fit": buffer });
    await press(page, "Open your templates");
    await page.getByRole("link", { name: "Threshold repeats" }).click();
    await expect(page.getByText("95–105 % FTP · 238–263 W")).toBeVisible();
    await shoot(page, "template");
    await press(page, "Template options");
    const shared = await download(page, "Share as a FIT file");
    expect(readWorkoutFile(shared).workouts).toEqual(readWorkoutFile(buffer).workouts);

    await setAirplaneMode(page, true);
    await press(page, "Template options");
    await press(page, "Edit");
    await press(page, "Cool-down options");
    await press(page, "Duplicate");
    await press(page, "Repeat options");
    await press(page, "Move up");
    await page.getByRole("button", { name: "Warm-up 50" }).click();
    await pick(page, "HR zone");
    await page.getByRole("checkbox", { name: "Z3" }).click();
    await shoot(page, "builder-zones");
    await press(page, "Save step");
    await press(page, "Save template");
    await expect(page.getByText("Zone 2–3 · 134–162 bpm")).toBeVisible();
    await press(page, "Schedule");
    await pick(page, "Tomorrow");
    await press(page, "Add to calendar");
    await expect(page.getByText("1 workout planned")).toBeVisible();

    await connectWatch(liveContext, athlete.id);
    await setAirplaneMode(page, false);
    const kindsOnWatch = async () =>
        (await watchOf(athlete.id).workouts()).map(({ workout }) => workout.steps.map(({ kind }) => kind).join(" "));
    await expect.poll(kindsOnWatch).toEqual(["repeat warmup cooldown cooldown"]);

    // Neither a copy that is closed nor a start that is discarded leaves anything behind.
    const sizeOf = (name) => async () => (await liveContext.db.collection(`users/${athlete.id}/${name}`).get()).size;
    await press(page, "Template options");
    await press(page, "Duplicate");
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await press(page, "Close");
    await press(page, "Start now");
    await startRecording(page, { speedMps: 8 });
    await expect.poll(sizeOf("workoutPlans")).toBe(2);
    await press(page, "Finish");
    await press(page, "Discard recording");
    await press(page, "Discard");
    await expect.poll(sizeOf("workoutPlans")).toBe(1);
    await expect.poll(sizeOf("workoutTemplates")).toBe(1);
});
