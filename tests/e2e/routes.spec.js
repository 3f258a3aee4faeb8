import { readFile } from "node:fs/promises";
import addActivity from "../../dev/seed/addActivity.js";
import { demoDraft } from "../../dev/seed/demoDrafts.js";
import seedRoutes, { addRoute } from "../../dev/seed/routes.js";
import readGpx from "../../shared/files/gpx/readGpx.js";
import { expect, openAs, setAirplaneMode, shoot, test } from "../support/browser.js";
import { figure, named, pick, press } from "../support/controls.js";
import { corners, placeAt } from "../support/ground.js";
import { followPoints, phoneOutputs, play, startRecording } from "../support/recording.js";
import { liveContext } from "../support/server.js";

async function choose(page, menu, action) {
    await press(page, menu);
    await page.getByRole("dialog", { name: menu }).getByRole("button", { name: action }).click();
    await expect(page.getByRole("dialog", { name: menu })).toBeHidden();
}

async function saveAs(page, name) {
    await page.getByRole("textbox", { name: "Name" }).fill(name);
    await press(page, "Save route");
    await expect(page.getByRole("heading", { name })).toBeVisible();
}

test("a route is drawn, reversed and renamed offline, then synced, exported and deleted", async ({ page, athlete }) => {
    const storedNames = async () =>
        (await liveContext.db.collection(`users/${athlete.id}/routes`).get()).docs.map((route) => route.get("name"));
    await openAs(page, athlete, "/routes");
    await expect(page.getByText("No routes yet")).toBeVisible();
    await setAirplaneMode(page, true);
    await choose(page, "New route", "Draw on the map");
    await press(page, "Use my location");
    const map = named(page, "group", "Map");
    await expect(map.getByText("500 m")).toBeVisible();
    for (const [x, y] of corners("80,420 80,200 280,200 300,300")) await map.click({ position: { x, y } });
    await press(page, "Undo");
    await shoot(page, "route-draw");
    await press(page, "Next");
    await press(page, "Save route");
    await expect(page.getByText("Give the route a name.")).toBeVisible();
    await shoot(page, "route-name");
    await saveAs(page, "Corner");

    const turns = page.getByRole("region", { name: "Turn by turn" });
    await expect(turns).toContainText("Turn right");
    await choose(page, "Route options", "Reverse");
    await expect(turns).toContainText("Turn left");
    await choose(page, "Route options", "Rename");
    await saveAs(page, "Back & <home>");
    await setAirplaneMode(page, false);
    await expect.poll(storedNames).toEqual(["Back & <home>"]);

    const download = page.waitForEvent("download");
    await choose(page, "Route options", "Export as GPX");
    const [exported] = readGpx(await readFile(await (await download).path(), "utf8")).routes;
    expect([exported.name, exported.points.length]).toEqual(["Back & <home>", 3]);

    await choose(page, "Route options", "Delete");
    await press(page.getByRole("alertdialog"), "Delete");
    await expect(page.getByText("No routes yet")).toBeVisible();
    await expect.poll(storedNames).toEqual([]);
});

test("one leg of a past activity becomes a route", async ({ page, athlete }) => {
    const draft = demoDraft("triathlon", { startAt: Date.UTC(2026, 4, 9, 7), title: "Lake triathlon" });
    const { legs } = await addActivity(liveContext, { draft, athlete });
    await seedRoutes(liveContext, { athlete });
    await openAs(page, athlete, "/routes");
    await expect(page.getByText("Park loop")).toBeVisible();
    await shoot(page, "routes");
    await choose(page, "New route", "From a past activity");
    await page.getByRole("button", { name: "Lake triathlon" }).click();
    await pick(page, "Ride");
    await shoot(page, "route-from-activity");
    await saveAs(page, "Bike course");

    const [kilometres] = (await figure(page, "Distance").innerText()).match(/[\d.]+/);
    expect(Math.abs((kilometres * 1000) / legs[2].distanceM - 1)).toBeLessThan(0.02);
    await expect(page.getByRole("region", { name: "Elevation" })).toBeVisible();
    await shoot(page, "route-detail");
});

test("a followed route shows and speaks its turn, and warns when it is left", async ({ page, athlete }) => {
    const points = corners("0,0 300,0 300,900").map(placeAt);
    const { id } = await addRoute(liveContext, athlete, { name: "To the lake", sport: "running", points });
    await openAs(page, athlete, `/routes/${id}`);
    await press(page, "Follow this route");
    await press(page, "Route: To the lake");
    await shoot(page, "route-picker");
    await page.getByRole("dialog").getByRole("button", { name: "To the lake" }).click();
    await followPoints(page, corners("0,0 300,0 300,150 420,150 420,300 300,300 300,900").map(placeAt));
    await startRecording(page, { speedMps: 3 });

    const guidance = page.getByRole("region", { name: "Route guidance" });
    await play(page, 60);
    await expect(guidance).toContainText(/Turn left\s*in 1\d\d m\s*1\.0 km/);
    await shoot(page, "route-guidance");
    await play(page, 140);
    await expect(guidance).toContainText("Off route");
    await shoot(page, "route-off");
    await play(page, 300);
    await expect(guidance).toContainText("End of the route");

    const { said, buzzes } = await phoneOutputs(page);
    expect(said.join(" ")).toMatch(/In 40 metres, turn left\..*off the route\..*Back on the route\..*end of the route/);
    expect(buzzes).toBeGreaterThanOrEqual(4);

    await press(page, "Options");
    await press(page, "Route: To the lake");
    await press(page, "No route");
    await expect(guidance).toBeHidden();
    await page.goto(`/routes/${id}`);
    await press(page, "Follow this route");
    await expect(guidance).toContainText("End of the route");
});
