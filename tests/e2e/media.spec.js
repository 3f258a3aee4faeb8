import { readFileSync } from "node:fs";
import jpeg from "jpeg-js";
import addActivity from "../../dev/seed/addActivity.js";
import addMedia from "../../dev/seed/addMedia.js";
import { demoDraft } from "../../dev/seed/demoDrafts.js";
import { asJpeg, drawLandscape } from "../../dev/seed/pictures/landscape.js";
import readDocument from "../../functions/src/common/readDocument.js";
import { zonesPath } from "../../shared/privacy/zones.js";
import { expect, openAs, openTab, setAirplaneMode, shoot, test } from "../support/browser.js";
import { button, pick, press, type } from "../support/controls.js";
import { chooseFiles } from "../support/fileDialogs.js";
import { corners, runAlong, zoneAt } from "../support/ground.js";
import { play, saveRecording, startRecording } from "../support/recording.js";
import { dumpDatabase, liveContext, newAthlete } from "../support/server.js";
import { follow } from "../support/social.js";
import { locationsIn, taggedPhoto, taggedVideo } from "../support/taggedMedia.js";

const { db } = liveContext;
const ADD = "Add photos or videos";

async function storedMedia(activityId) {
    const documents = Object.entries(await dumpDatabase(db.doc(`activities/${activityId}`)));
    return documents.filter(([path]) => path.includes("/media/")).map(([, data]) => data);
}

/** Runs in the page: a WebM, which the compressor has to convert. */
async function recordCanvas() {
    const brush = document.createElement("canvas").getContext("2d");
    const recorder = new MediaRecorder(brush.canvas.captureStream(), { mimeType: "video/webm" });
    const recorded = new Promise((resolve) => (recorder.ondataavailable = resolve));
    recorder.start();
    for (let x = 0; x < 60; x++) await new Promise(requestAnimationFrame).then(() => brush.fillRect(x, 0, 9, 99));
    recorder.stop();
    return [...new Uint8Array(await (await recorded).data.arrayBuffer())];
}

async function downloadedImage(page, action, name) {
    const [download] = await Promise.all([page.waitForEvent("download"), press(page, action)]);
    if (process.env.SHOTS) await download.saveAs(`.cache/shots/${name}.jpg`);
    return jpeg.decode(readFileSync(await download.path()));
}

test("photos and videos saved offline upload without their location, and a second account plays them", async ({
    page,
    otherPage,
    athlete,
}) => {
    const follower = await newAthlete(liveContext);
    await follow(liveContext, follower, athlete);
    await openAs(page, athlete, "/manual-entry");
    await type(page, "Time", "25:00");
    await type(page, "Distance", "5");
    await page.getByRole("textbox", { name: "Title" }).fill("Lakeside");
    await setAirplaneMode(page, true);
    await chooseFiles(page, ADD, {
        "shore.mp4": await taggedVideo({ width: 832, height: 320, sweeps: 2, framesPerSweep: 150 }),
        "view.jpg": taggedPhoto({ width: 800, height: 600 }),
    });
    await expect(button(page, "Remove photo 1")).toBeVisible();
    await press(page, "Save activity");
    await expect(page.getByRole("progressbar", { name: "Uploads when you are back online" })).toContainText(
        "0 of 2 sent",
    );
    await expect(button(page, "Video 1")).toContainText("0:10");
    await shoot(page, "media-waiting");

    const activityId = page.url().split("/").at(-1);
    await page.reload();
    await expect(button(page, "Video 1")).toBeVisible();
    await setAirplaneMode(page, false);
    await expect.poll(() => storedMedia(activityId)).toHaveLength(5);
    await expect(page.getByRole("progressbar", { name: /^Upload/ })).toBeHidden();
    const files = (await storedMedia(activityId)).map(({ data, poster }) => data ?? poster.split(",")[1]);
    expect(files.map((text) => locationsIn(Buffer.from(text, "base64")))).toEqual([0, 0, 0, 0, 0]);

    await openAs(otherPage, follower);
    const poster = button(otherPage.getByRole("article", { name: "Lakeside" }), "Video 1");
    await expect(poster).toContainText("0:10");
    await shoot(otherPage, "media-card");
    await poster.click();
    await expect.poll(() => otherPage.locator("video").evaluate((video) => video.currentTime)).toBeGreaterThan(0.5);
    await expect(otherPage.locator("video")).toHaveJSProperty("videoWidth", 416);
    await shoot(otherPage, "media-player");
    await press(otherPage, "Next");
    const whole = otherPage.getByRole("img", { name: "Photo 1" }).locator("img[src^=blob]");
    await expect(whole).toHaveJSProperty("naturalWidth", 800);
    await expect(whole).toBeInViewport();
    await expect(otherPage.locator("video")).toHaveCount(0);
    await shoot(otherPage, "media-photo");

    await press(page, "Activity menu");
    await press(page, "Edit");
    await press(page, "Remove photo 1");
    await press(page, "Save changes");
    await expect(otherPage.getByText("This photo or video has been removed.")).toBeVisible();
    await expect.poll(() => storedMedia(activityId), { timeout: 60_000 }).toHaveLength(3);
});

test("on Save, a video too long, one too many and a broken file are refused with the reason", async ({
    page,
    athlete,
}) => {
    const short = await taggedVideo();
    await openAs(page, athlete);
    await openTab(page, "Record");
    await startRecording(page, { speedMps: 3 });
    await play(page, 120);
    await press(page, "Finish");
    await button(page, ADD).waitFor();
    await chooseFiles(page, ADD, {
        "long.mp4": await taggedVideo({ framesPerSweep: 75 * 30 }),
        "broken.mp4": Buffer.from("Not a video"),
        "first.webm": Buffer.from(await page.evaluate(recordCanvas)),
        "second.mp4": short,
        "third.mp4": short,
        "fourth.mp4": short,
        "upright.jpg": taggedPhoto({ orientation: 6 }),
    });
    await expect(page.getByRole("alert")).toHaveText(
        "long.mp4 was not added. It is 1:15 long. Trim it to 60 seconds. " +
            "broken.mp4 was not added. It could not be read, or the phone is out of storage. " +
            "fourth.mp4 was not added. An activity holds at most 3 videos.",
    );
    const posters = page.getByRole("group", { name: "Photos and videos" }).locator("img");
    await expect(posters).toHaveCount(4);
    await expect(posters.last()).toHaveJSProperty("naturalHeight", 96);
    await page.getByRole("alert").scrollIntoViewIfNeeded();
    await shoot(page, "media-form");

    await press(page, "Resume");
    await press(page, "Finish");
    const card = await saveRecording(page, "With four");
    await button(card, "Video 1").hover();
    await page.mouse.wheel(2000, 0);
    await press(card, "Photo 1");
    await expect(page.getByText("4 of 4", { exact: true })).toBeVisible();
    await expect(page.getByRole("img", { name: "Photo 1" })).toBeInViewport();
});

test("a story is a 1080 × 1920 image with the cut track, or with none when the map is hidden", async ({
    page,
    athlete,
}) => {
    await db.doc(zonesPath(athlete.id)).set({ zones: [zoneAt([0, 0])], revision: "r1" });
    const pastHome = runAlong(corners("-2000,0 1500,0 2100,1200 900,2600 -700,1800 -1500,2100"));
    const run = await addActivity(liveContext, { draft: pastHome, athlete, fields: { title: "Round the lake" } });
    for (const light of ["dawn", "day"])
        await addMedia(liveContext, run.id, { file: asJpeg(drawLandscape({ width: 540, height: 720, light })) });
    const preview = page.getByRole("img", { name: "Preview of the story" });

    await openAs(page, athlete, `/activities/${run.id}`);
    await expect(page.getByRole("group", { name: "Map of the activity" }).getByTestId("map-line")).toHaveCount(1);
    await shoot(page, "media-detail");
    await press(page, "Share to story");
    await expect(preview.getByTestId("map-line")).toHaveCount(2);
    await shoot(page, "story-route");
    const { width, height, data } = await downloadedImage(page, "Share", "story-route");
    expect([width, height]).toEqual([1080, 1920]);
    const middleRow = data.subarray(960 * width * 4, 961 * width * 4);
    expect(
        middleRow.some((value, at) => at % 4 === 2 && value > 220),
        "the track is in the image",
    ).toBe(true);

    await pick(page, "Photo");
    await press(page, "Next photo");
    const photo = await downloadedImage(page, "Save", "story-photo");
    expect(photo.data[500 * width * 4 + 2], "the sky is in the image").toBeGreaterThan(180);
    await shoot(page, "story-photo");
    await db.doc(`activities/${run.id}`).update({ hideMap: true });
    await expect(page.getByText("The map is hidden, so there is no route.")).toBeVisible();
    await expect(preview.getByTestId("map-line")).toHaveCount(0);
    await expect(page.getByRole("radio")).toHaveText(["Photo", "Figures"]);
    await pick(page, "Figures");
    await shoot(page, "story-figures");

    const race = await addActivity(liveContext, {
        draft: demoDraft("triathlon", { startAt: Date.UTC(2026, 5, 7, 8) }),
        athlete,
        fields: { title: "My first Olympic triathlon at the lakeside, in wind and rain, with a puncture on the way" },
    });
    await page.goto(`/activities/${race.id}/story`);
    await expect(preview).toContainText(/Swim.*T1.*Bike.*T2.*Run/);
    await shoot(page, "story-splits");
    expect((await downloadedImage(page, "Share", "story-splits")).height).toBe(1920);
});

test("a profile picture is chosen without its location, and removed", async ({ page, athlete }) => {
    const picture = async () => (await readDocument(db, `profiles/${athlete.id}`)).picture;
    await openAs(page, athlete, "/settings/profile");
    await chooseFiles(page, "Choose a picture", { "me.jpg": taggedPhoto({ width: 600, height: 600 }) });
    await button(page, "Remove").waitFor();
    await shoot(page, "media-profile");
    await press(page, "Save");
    await expect.poll(picture).not.toBeNull();
    const bytes = Buffer.from((await picture()).split(",")[1], "base64");
    expect([jpeg.decode(bytes).width, locationsIn(bytes)]).toEqual([320, 0]);

    await page.goto("/settings/profile");
    await press(page, "Remove");
    await press(page, "Save");
    await expect.poll(picture).toBeNull();
});
