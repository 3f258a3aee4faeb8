import addActivity from "../../dev/seed/addActivity.js";
import readDocument from "../../functions/src/common/readDocument.js";
import cutActivity from "../../functions/src/privacy/cutActivity.js";
import { decodeTrack } from "../../shared/geo/track.js";
import { sharedCopyPath } from "../../shared/privacy/sharedCopies.js";
import { zonesPath } from "../../shared/privacy/zones.js";
import { expect, openAs, shoot, test } from "../support/browser.js";
import { figure, named, pick, press } from "../support/controls.js";
import { closestApproachM, corners, placeAt, runAlong, zoneAt } from "../support/ground.js";
import { liveContext, newAthlete } from "../support/server.js";
import { follow } from "../support/social.js";

// Starts in the middle of the map, and passes its start again on the way.
const EIGHT = corners("0,0 1500,0 1500,1500 0,1500 0,-1500 -1500,-1500 -1500,0 0,0");

const mapOn = (page) => page.getByRole("group", { name: "Map of the activity" });

async function followedRun(athlete) {
    const follower = await newAthlete(liveContext);
    await follow(liveContext, follower, athlete);
    const fields = { title: "Figure of eight", visibility: "followers" };
    const { id } = await addActivity(liveContext, { draft: runAlong(EIGHT), athlete, fields });
    return { follower, id };
}

test("acceptance 5: a second account sees no track point inside a privacy zone", async ({
    page,
    otherPage,
    athlete,
}) => {
    const { follower, id } = await followedRun(athlete);
    await openAs(page, athlete, `/activities/${id}`);
    const warning = page.getByText("Others can see where you start and finish.");
    await expect(warning).toBeVisible();
    await page.goto("/settings/privacy-zones");
    await expect(page.getByText("No privacy zones yet")).toBeVisible();
    await shoot(page, "zones-empty");
    await press(page, "Add a zone");
    const picker = named(page, "group", "Map");
    await expect(picker.getByTestId("map-line")).toHaveCount(1);
    await picker.click();
    await press(page, "Smaller radius");
    await shoot(page, "zone-editor");
    await press(page, "Save zone");
    await expect(page.getByText("300 m radius")).toBeVisible();
    await expect(page.getByText("Not in force yet")).toBeHidden();
    await shoot(page, "zones");

    await openAs(otherPage, follower);
    const card = otherPage.getByRole("article", { name: "Figure of eight" });
    await expect(card.getByTestId("map-line")).toHaveCount(2, { timeout: 60_000 });
    await shoot(otherPage, "cut-card");
    await card.getByRole("link", { name: "Figure of eight" }).first().click();
    await expect(mapOn(otherPage).getByTestId("map-line")).toHaveCount(2);
    await expect(otherPage.getByTestId("map-circle")).toHaveCount(0);

    const [zone] = (await readDocument(liveContext.db, zonesPath(athlete.id))).zones;
    const { trackPolyline } = await readDocument(liveContext.db, sharedCopyPath(id, "track"));
    expect(closestApproachM([[placeAt([0, 0])]], zone)).toBeLessThan(30);
    expect(closestApproachM(decodeTrack(trackPolyline), zone)).toBeGreaterThan(300);

    await page.goto(`/activities/${id}`);
    await expect(mapOn(page).getByTestId("map-line")).toHaveCount(1);
    await expect(mapOn(page).getByTestId("map-circle")).toHaveCount(1);
    await expect(warning).toBeHidden();
    await shoot(page, "own-map");
    await pick(page, "As others see it");
    await expect(mapOn(page).getByTestId("map-line")).toHaveCount(2);
    await shoot(page, "preview-map");
    await press(page, "Open the full map");
    await expect(page.getByRole("button", { name: "Zoom in" })).toBeVisible();
    const leftEdge = async () => Math.round((await mapOn(page).last().getByTestId("map-line").first().boundingBox()).x);
    const fitted = await leftEdge();
    await page.mouse.move(100, 400);
    await page.mouse.down();
    await page.mouse.move(250, 400, { steps: 10 });
    await page.mouse.up();
    await expect.poll(leftEdge).toBeGreaterThan(fitted + 100);
    await page.mouse.wheel(0, 300);
    await expect(mapOn(page).last().getByText("1 km")).toBeVisible();
    await press(page, "Recentre the map");
    await expect.poll(leftEdge).toBe(fitted);
    await shoot(page, "full-map");
});

test("a refused track reads as not ready and recovers, and a hidden map shows a notice", async ({ page, athlete }) => {
    const { follower, id } = await followedRun(athlete);
    // The server cuts nothing for an athlete without a marker, which holds the copy stale for as long as needed.
    const marker = await liveContext.db.doc(`accounts/${athlete.id}`).get();
    await marker.ref.delete();
    await liveContext.db.doc(sharedCopyPath(id, "track")).update({ zonesRevision: "an older one" });

    await openAs(page, follower, `/activities/${id}`);
    await expect(page.getByText("Map not ready").last()).toBeVisible();
    await shoot(page, "map-not-ready", { tall: true });
    await marker.ref.set(marker.data());
    await cutActivity(liveContext, { activityId: id, ownerId: athlete.id });
    await expect(mapOn(page).getByTestId("map-line")).toHaveCount(1);

    await liveContext.db.doc(`activities/${id}`).update({ hideMap: true });
    await expect(page.getByText("Map hidden").last()).toBeVisible();
    await expect(page.getByTestId("map-line")).toHaveCount(0);
    await expect(figure(page, "Distance")).toContainText("12.00");
});

test("a zone changed offline says that it is not in force yet, and removing one asks first", async ({
    page,
    context,
    consoleErrors,
}) => {
    consoleErrors.allow(/net::ERR_|@firebase\/firestore/);
    const athlete = await newAthlete(liveContext, { units: "imperial" });
    const stored = liveContext.db.doc(zonesPath(athlete.id));
    const storedRadiusM = async () => (await stored.get()).get("zones")[0].radiusM;
    await stored.set({ zones: [zoneAt([0, 0], 900)], revision: "first" });
    await openAs(page, athlete, "/settings/privacy-zones");
    await page.getByRole("button", { name: "Home" }).click();
    await context.setOffline(true);
    await press(page, "Larger radius");
    await expect(page.getByRole("button", { name: "Larger radius" })).toBeDisabled();
    await shoot(page, "zone-imperial");
    await press(page, "Save zone");
    await expect(page.getByText("Not in force yet")).toBeVisible();
    await shoot(page, "zone-waiting");
    expect(await storedRadiusM()).toBe(900);
    await context.setOffline(false);
    await expect.poll(storedRadiusM).toBe(1000);

    await page.getByRole("button", { name: "3,281 ft radius" }).click();
    await press(page, "Remove zone");
    await press(page.getByRole("alertdialog"), "Remove");
    await expect(page.getByText("No privacy zones yet")).toBeVisible();
    await expect.poll(async () => (await stored.get()).get("zones")).toEqual([]);
});
