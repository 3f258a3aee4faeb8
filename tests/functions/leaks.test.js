// Tries every document and collection in the database as a follower and as a stranger, under the real rules. No
// trigger fires here, so the moments between a change and its function can be looked at.
import assert from "node:assert/strict";
import { test } from "node:test";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { collection, collectionGroup, doc, getDoc, getDocs, setDoc, setLogLevel, updateDoc } from "firebase/firestore";
import saveActivity from "../../backend/activities/saveActivity.js";
import updateProfile from "../../backend/account/updateProfile.js";
import addActivity from "../../dev/seed/addActivity.js";
import { demoDraft } from "../../dev/seed/demoDrafts.js";
import { addRoute } from "../../dev/seed/routes.js";
import pickProfilePicture from "../../frontend/logic/media/pickProfilePicture.js";
import storeActivity from "../../functions/src/activities/storeActivity.js";
import { continueRecut, startRecut } from "../../functions/src/privacy/recutHistory.js";
import runHooks from "../../functions/src/runHooks.js";
import buildRules from "../../scripts/lib/buildRules.js";
import { decodeTrack } from "../../shared/geo/track.js";
import { zonesPath } from "../../shared/privacy/zones.js";
import { typedDraft } from "../support/drafts.js";
import { closestApproachM, corners, placeAt, runAlong, zoneAt } from "../support/ground.js";
import openMediaPhone from "../support/mediaPhone.js";
import { dumpDatabase, isolatedContext, newAthlete } from "../support/server.js";
import { follow } from "../support/social.js";
import { locationsIn, taggedPhoto, taggedVideo } from "../support/taggedMedia.js";

setLogLevel("silent");

const HOME = zoneAt([0, 0], 300);
const WORK = zoneAt([2500, 0], 200, "work");
const BODY = { weightKg: 71.37, birthDate: "1987-06-23" };

const context = isolatedContext();
const rules = await initializeTestEnvironment({ projectId: context.db.projectId, firestore: { rules: buildRules() } });
const people = await Promise.all([BODY, {}, {}].map((fields) => newAthlete(context, fields)));
const [owner, follower] = people;
const [ownersPhone, ...viewers] = people.map(({ id }) => rules.authenticatedContext(id).firestore());

function refused(error) {
    assert.equal(error.code, "permission-denied");
    return { docs: [] };
}

async function everythingReadable() {
    const paths = Object.keys(await dumpDatabase(context.db));
    const lists = [...new Set(paths.map((path) => path.replace(/\/[^/]+$/, "")))];
    const groups = [...new Set(lists.map((path) => path.split("/").at(-1)))];
    const attempts = viewers.flatMap((db) => [
        ...paths.map(async (path) => ({ docs: [await getDoc(doc(db, path))] })),
        ...lists.map((path) => getDocs(collection(db, path))),
        ...groups.map((name) => getDocs(collectionGroup(db, name))),
    ]);
    const answers = await Promise.all(attempts.map((attempt) => attempt.catch(refused)));
    return answers.flatMap(({ docs }) => docs.map((snapshot) => snapshot.data()));
}

/** Whatever could be a position, as lines: any text read as a polyline, and any latitude beside a longitude. */
function linesIn(value) {
    if (typeof value === "string")
        return decodeTrack(value).filter((line) => closestApproachM([[line[0]]], HOME) < 1e5);
    if (!value || typeof value !== "object") return [];
    const [lats, lngs] = [[value.lat ?? []].flat(), [value.lng].flat()];
    return [...lats.map((lat, index) => [{ lat, lng: lngs[index] }]), ...Object.values(value).flatMap(linesIn)];
}

/** Returns the lines that others can read. */
async function assertNothingLeaks(zones) {
    const documents = await everythingReadable();
    const text = JSON.stringify(documents);
    for (const secret of [owner.email, BODY.birthDate]) assert.ok(!text.includes(secret), secret);
    assert.doesNotMatch(text, new RegExp(`\\b${BODY.weightKg}\\b`.replace(".", "\\.")));
    assert.doesNotMatch(text, /"(kcal|load|vo2max|limits)"/, "these can be worked back to the body");
    const lines = linesIn(documents);
    for (const zone of zones) assert.ok(closestApproachM(lines, zone) > zone.radiusM, `a coordinate in ${zone.id}`);
    return lines;
}

const setZones = (zones) => setDoc(doc(ownersPhone, zonesPath(owner.id)), { zones, revision: `r${zones.length}` });

async function runRecut() {
    await startRecut(context, owner.id);
    await continueRecut(context, owner.id);
}

test("nothing that a follower or a stranger can read holds a coordinate in a zone, a weight, a birth date or an e-mail", async () => {
    await follow(context, follower, owner);
    const commute = { draft: runAlong(corners("0,0 5000,0")), athlete: owner };
    const race = demoDraft("triathlon", { startAt: Date.UTC(2026, 4, 9), home: placeAt([0, 0]) });
    const shown = [
        await addActivity(context, { ...commute, fields: { visibility: "public" } }),
        await addActivity(context, { draft: race, athlete: owner, fields: { visibility: "followers" } }),
    ];
    await addActivity(context, { ...commute, fields: { visibility: "private" } });
    await addRoute(context, owner, { name: "To work", sport: null, points: [HOME, WORK] });
    await assert.rejects(assertNothingLeaks([HOME]), /a coordinate in home/, "the search finds an uncut track");

    for (const zones of [[HOME], [HOME, WORK]]) {
        await setZones(zones);
        assert.deepEqual(await assertNothingLeaks(zones), []);
        await runRecut();
        assert.ok((await assertNothingLeaks(zones)).length > 100);
    }

    await storeActivity(context, { ...commute, fields: { visibility: "public" } });
    for (const { id } of shown) await updateDoc(doc(ownersPhone, `activities/${id}`), { hideMap: true });
    assert.deepEqual(await assertNothingLeaks([HOME, WORK]), []);
    for (const before of shown) {
        const change = { activityId: before.id, ownerId: owner.id, before, after: { ...before, hideMap: true } };
        await runHooks("onActivity", context, change);
    }
    assert.deepEqual(await assertNothingLeaks([HOME, WORK]), []);
});

test("no photo, video, poster or profile picture that others can read has the location that its original had", async () => {
    const originals = { photo: taggedPhoto(), video: await taggedVideo() };
    for (const original of Object.values(originals)) assert.ok(locationsIn(original) >= 6, "the search finds tags");

    const phone = await openMediaPhone(context, owner);
    const media = [await phone.attach("photo", originals.photo), await phone.attach("video", originals.video)];
    const draft = typedDraft("running", { elapsedSec: 600 });
    await saveActivity({ draft, athlete: owner, fields: { visibility: "public", media } });
    await updateProfile(owner, { picture: await pickProfilePicture() });
    await phone.allSent();
    phone.close();

    const files = (await everythingReadable())
        .flatMap(({ data, poster, picture }) => data ?? poster ?? picture ?? [])
        .map((text) => Buffer.from(text.split(",").at(-1), "base64"));
    assert.ok(files.length >= 5 * viewers.length, "each viewer reads two files, two posters and the picture");
    assert.deepEqual(files.filter(locationsIn), []);
});
