import { finishedWorkout } from "../../dev/seed/wornDays.js";
import readBodyFigures from "../../functions/src/activities/readBodyFigures.js";
import storeActivity from "../../functions/src/activities/storeActivity.js";
import readRows from "../../functions/src/common/readRows.js";
import readDayTotals from "../../functions/src/progress/readDayTotals.js";
import { activitiesOwnedBy } from "../../shared/queries/account.js";
import { loadYears, volumeYears } from "../../shared/queries/progress.js";
import { expect, openAs, openTab, setAirplaneMode, shoot, test } from "../support/browser.js";
import { figure, press } from "../support/controls.js";
import { chooseFiles } from "../support/fileDialogs.js";
import { START_AT, runFit } from "../support/fitFiles.js";
import { liveContext } from "../support/server.js";
import { connectWatch, watchOf } from "../support/watch.js";

const cards = (page) => page.getByRole("article");
const writeToStore = (page, ...entry) => page.evaluate((args) => globalThis.standIns.healthStore.write(...args), entry);
const consentPage = (page) => page.frameLocator('iframe[title="Consent page"]');
const healthAccess = (page) => page.getByRole("dialog", { name: "Health access" });

test("watch sync: after connecting, a triathlon and a night's sleep arrive by themselves", async ({
    page,
    athlete,
}) => {
    const watch = watchOf(athlete.id);
    await openAs(page, athlete, "/settings");
    const source = figure(page, "Demo Watch");
    await press(source, "Connect");
    await press(consentPage(page), "Deny");
    await press(source, "Connect");
    await consentPage(page).getByRole("checkbox").uncheck();
    await shoot(page, "watch-consent");
    await press(consentPage(page), "Allow");
    await expect(source).toContainText(/Last sync: Just now.*Connected/);
    await shoot(page, "watch-connected");

    await press(page, "Back");
    await watch.finishWorkout({ kind: "triathlon" });
    await expect(cards(page).getByRole("row")).toHaveText([/Segment/, /Swim/, /T1/, /Bike/, /T2/, /Run/]);
    await openTab(page, "Health");
    await watch.addNight({ sleepMin: 445, hrvMs: 66, restingHr: 47 });
    await expect(figure(page, "Sleep")).toContainText(/7 h 25 min.*Watch/s);
    await expect(figure(page, "HRV")).toContainText("66 ms");
    await expect(figure(page, "Resting heart rate")).toContainText("47");
});

test("watch sync: expiry shows the banner, and reconnecting clears it and catches up", async ({ page, athlete }) => {
    const watch = watchOf(athlete.id);
    await connectWatch(liveContext, athlete.id);
    await watch.addFile({ base64: btoa("not a FIT file") });
    await openAs(page, athlete);
    await expect(page.getByText("Your Feed starts here")).toBeVisible();
    await watch.expire();
    await watch.finishWorkout({ kind: "poolSwim" });
    await expect(page.getByText("Watch sync stopped")).toBeVisible();
    await expect(cards(page)).toHaveCount(0);
    await shoot(page, "watch-expired");

    await press(page, "Reconnect");
    await press(consentPage(page), "Allow");
    await expect(cards(page)).toHaveText([/Swim/]);
    await expect(page.getByText("Watch sync stopped")).toBeHidden();

    // Without a webhook, a workout arrives when the app opens, or on "Sync now".
    const uploadQuietly = (hoursAgo) =>
        watch.finishWorkout({ startAt: Date.now() - hoursAgo * 3_600_000, quietly: true });
    await uploadQuietly(5);
    await page.reload();
    await expect(cards(page)).toHaveCount(2);
    await page.goto("/settings/watch");
    const source = figure(page, "Demo Watch");
    await press(source, "Sync now");
    await expect(page.getByText("Nothing new from Demo Watch.")).toBeVisible();
    await uploadQuietly(10);
    await watch.fail();
    await press(source, "Sync now");
    await expect(source).toContainText(/Behind.*1 file could not be read/);
    await shoot(page, "watch-behind");
    await watch.recover();
    await press(source, "Sync now");
    await expect(page.getByText("From Demo Watch: 1 activity")).toBeVisible();

    await press(source, "Disconnect");
    await press(page.getByRole("alertdialog"), "Disconnect");
    await expect(source.getByRole("button")).toHaveText(["Connect"]);
    expect(await watch.requests()).toContain("POST /oauth/revoke");
});

test("watch sync: Health Connect is read in part and offline, and a phone without it is offered none", async ({
    page,
    athlete,
}) => {
    async function changePhone(store) {
        await page.evaluate((name) => globalThis.standIns.healthStore.choose(name), store);
        await page.reload();
    }
    await openAs(page, athlete, "/settings");
    const offers = page.getByRole("region", { name: "Watch sync" }).getByRole("group");
    await expect(offers).toHaveText([/Demo Watch/, /Apple Health/]);
    await changePhone("None");
    await expect(offers).toHaveText([/Demo Watch/]);

    await changePhone("Health Connect");
    const source = figure(page, "Health Connect");
    await press(source, "Connect");
    for (const group of ["Weight", "Body fat"]) await healthAccess(page).getByLabel(group).uncheck();
    await shoot(page, "watch-health-access");
    await press(healthAccess(page), "Allow");
    await expect(source).toContainText(/Just now.*Not shared with Tercet.*Weight · Body fat/);
    await setAirplaneMode(page, true);
    await shoot(page, "watch-health-connect");

    await press(page, "Back");
    await openTab(page, "Health");
    await writeToStore(page, "night", { sleepMin: 420, hrvMs: 58, weightKg: 80 });
    await expect(figure(page, "Sleep")).toContainText("7 h");
    await expect(figure(page, "HRV")).toContainText("58 ms");
    await expect(page.getByText("80.0 kg")).toHaveCount(0);
});

test("watch sync: a workout that arrives in four ways counts once in the Feed, load and totals, and is deleted once", async ({
    page,
    athlete,
}) => {
    const { id: uid } = athlete;
    await connectWatch(liveContext, uid);
    await openAs(page, athlete, "/settings/watch");
    await press(figure(page, "Apple Health"), "Connect");
    await press(healthAccess(page), "Allow");
    await expect(figure(page, "Apple Health")).toContainText("Just now");

    const draft = finishedWorkout({ seed: 4, distanceM: 3000 });
    const run = { seed: 4, distanceM: 3000, startAt: draft.startAt + 4000 };
    await storeActivity(liveContext, { athlete, draft, fields: { title: "Recorded on the phone" } });
    await watchOf(uid).finishWorkout(run);
    await writeToStore(page, "workout", run);
    await page.goto("/import");
    const bytes = runFit({ from: (draft.startAt - START_AT) / 1000 - 9, seconds: draft.totals.elapsedSec });
    await chooseFiles(page, "Choose files", { "run.fit": bytes });

    const stored = () => readRows(liveContext.db, activitiesOwnedBy({ uid }));
    const verdicts = async () =>
        (await stored()).map(({ source, duplicateOf }) => `${source} ${duplicateOf ? "copy" : "counts"}`).sort();
    await expect.poll(verdicts).toEqual(["file copy", "gps counts", "watch copy", "watch copy"]);
    const counted = (await stored()).find(({ duplicateOf }) => !duplicateOf);
    const { day, load, distanceM } = await readBodyFigures(liveContext.db, counted);
    const totalOf = (years) => async () =>
        (await readDayTotals(liveContext.db, years, { uid, fromDay: day, toDay: day }))[day];
    await expect.poll(totalOf(loadYears)).toBe(load);
    await expect.poll(totalOf(volumeYears)).toMatchObject({ running: { distanceM: Math.round(distanceM) } });
    await press(page, "Back");
    await expect(cards(page)).toHaveText([/Recorded on the phone/]);

    await page.getByRole("link", { name: "Recorded on the phone" }).click();
    await expect(page.getByText("This one counts.")).toBeVisible();
    await press(page, "Activity menu");
    await press(page, "Delete");
    await expect(page.getByRole("alertdialog")).toContainText("So will 3 other records of this workout.");
    await press(page.getByRole("alertdialog"), "Delete");
    await expect.poll(verdicts).toEqual([]);
});
