// Drives Record in the browser.
import { expect, openTab } from "./browser.js";
import { button, pick, press } from "./controls.js";
import { liveContext } from "./server.js";

const control = (page, name, argument) =>
    page.evaluate(([method, value]) => void globalThis.standIns.location[method](value), [name, argument]);

/** Changes what dev/standIns/recording/outdoors.js holds: `{ speedMps, standingStill, signalLost, access, … }`. */
export const setOutdoors = (page, changes) => control(page, "set", changes);

export const followPoints = (page, points) => control(page, "follow", points);

export const followGpx = (page, text) => control(page, "followGpx", text);

/** Lets so many seconds pass at once, with their fixes and sensor packets. */
export const play = (page, seconds) => control(page, "play", seconds);

/** `{ said, buzzes, awake }` */
export const phoneOutputs = (page) => page.evaluate(() => globalThis.standIns.outputs());

/** Presses Start on the Record screen. Outdoors, time then passes only through `play`. */
export async function startRecording(page, outdoors) {
    await setOutdoors(page, { playback: 0, ...outdoors });
    await press(page, "Start");
    await expect(button(page, "Finish")).toBeVisible();
}

/** Saves from the Save screen, and returns the activity's card in the Feed. */
export async function saveRecording(page, title) {
    await page.getByRole("textbox", { name: "Title" }).fill(title);
    await press(page, "Save activity");
    const card = page.getByRole("article", { name: title });
    await expect(card).toBeVisible();
    return card;
}

/** From any tab: records and saves a five-minute walk, and returns its card in the Feed. */
export async function recordWalk(page, title) {
    await openTab(page, "Record");
    await pick(page, "Walk");
    await startRecording(page, { speedMps: 1.4 });
    await play(page, 300);
    await press(page, "Finish");
    return saveRecording(page, title);
}

/** The athlete's activities on the server, once there are `count` of them. */
export async function savedActivities(athlete, count = 1) {
    const read = () => liveContext.db.collection("activities").where("ownerId", "==", athlete.id).get();
    await expect.poll(async () => (await read()).size).toBe(count);
    return (await read()).docs.map((document) => document.data());
}
