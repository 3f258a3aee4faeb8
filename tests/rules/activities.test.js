import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { deleteDoc, doc, getDocFromServer, getDocsFromServer, setDoc, updateDoc } from "firebase/firestore";
import activityEntry from "../../backend/activities/activityEntry.js";
import buildQuery from "../../backend/data/buildQuery.js";
import { tombstoneWrite } from "../../backend/outbox/logEntryWrites.js";
import sendDocuments from "../../backend/outbox/sendDocuments.js";
import { DEMO_KINDS, demoDraft } from "../../dev/seed/demoDrafts.js";
import activityDocuments from "../../shared/activities/activityDocuments.js";
import editWrites from "../../shared/activities/editWrites.js";
import { logMatching, logOfAll, logOfDays, logOfSport } from "../../shared/queries/activities.js";
import { ATHLETE, lappedRun, START_AT, triathlonDraft } from "../support/drafts.js";
import { assertFails, assertSucceeds, openRules, PEOPLE } from "../support/rules.js";

const PATH = "activities/owner_1";
const { as, put, reset } = await openRules();
beforeEach(() => reset());

const send = (entry) => sendDocuments({ db: as("owner"), uid: "owner" }, entry);
const read = async (path, person = "owner") => (await getDocFromServer(doc(as(person), path))).data();
const list = (person, ...where) => getDocsFromServer(buildQuery(as(person), { from: "activities", where }));

function save({ id = "owner_1", draft = triathlonDraft(), fields } = {}) {
    return send(activityEntry(activityDocuments({ id, draft, athlete: ATHLETE, fields, now: 5 })));
}

async function readersOf(path) {
    const outcomes = await Promise.allSettled(PEOPLE.map((person) => read(path, person)));
    return PEOPLE.filter((_, index) => outcomes[index].status === "fulfilled");
}

test("an activity and its segments are read by its visibility; its samples and track by its owner alone", async () => {
    const audiences = {
        public: ["owner", "follower", "coach", "endedCoach", "stranger"],
        followers: ["owner", "follower", "coach"],
        private: ["owner"],
    };
    for (const [visibility, audience] of Object.entries(audiences)) {
        const path = `activities/owner_${visibility}`;
        await save({ id: `owner_${visibility}`, fields: { visibility } });
        assert.deepEqual(await readersOf(path), audience);
        assert.deepEqual(await readersOf(`${path}/segments/0`), audience);
        for (const part of ["samples/0", "own/track", "own/analysis"]) {
            assert.deepEqual(await readersOf(`${path}/${part}`), ["owner"]);
        }
    }
});

test("a feed may ask for 30 followed athletes at once, but not for one more who is not followed", async () => {
    const following = ["owner", ...Array.from({ length: 29 }, (_, index) => `friend${index}`)];
    await put({ "circles/follower": { following, blocked: [], blockedBy: [] } });
    await save();
    const listed = ["listed", "==", true];
    assert.equal((await list("follower", ["ownerId", "in", following], listed)).size, 1);
    await assertFails(list("follower", ["ownerId", "in", ["owner", "stranger"]], listed));
    await assertFails(list("follower", ["ownerId", "==", "owner"]));

    const publicOnes = [["ownerId", "==", "owner"], listed, ["visibility", "==", "public"]];
    await assertSucceeds(list("stranger", ...publicOnes));
    await assertFails(list("blocked", ...publicOnes));
});

test("the log's queries are the owner's alone", async () => {
    await save();
    const params = { uid: "owner", sport: "cycling", term: "tri", fromDay: "2026-06-01", toDay: "2026-06-30" };
    for (const spec of [logOfAll, logOfSport, logMatching, logOfDays].map((query) => query(params))) {
        assert.equal((await getDocsFromServer(buildQuery(as("owner"), spec))).size, 1);
        await assertFails(getDocsFromServer(buildQuery(as("coach"), spec)));
    }
});

test("every kind of activity saves in one batch, as does one of 400 laps", async () => {
    const fields = {
        title: "🏃".repeat(50),
        effort: 10,
        gearId: "shoes",
        planId: "plan",
        importId: "import",
        preferredAt: 1,
    };
    for (const kind of DEMO_KINDS)
        await save({ id: `owner_${kind}`, draft: demoDraft(kind, { startAt: START_AT, externalId: kind }), fields });
    await save({ draft: lappedRun(Array.from({ length: 400 }, () => [5, 3])) });
    assert.equal((await list("owner", ["ownerId", "==", "owner"])).size, DEMO_KINDS.length + 1);
    assert.equal((await read(`${PATH}/laps/399`)).distanceM, 15);
});

test("a replayed save keeps the kudos and medals given since, and does not undo a later edit", async () => {
    await save();
    await put({ [PATH]: { ...(await read(PATH)), reactionCount: 3, medals: [{ key: "best" }] } });
    await save();
    await updateDoc(doc(as("owner"), PATH), { visibility: "private", listed: false, editedAt: 6 });
    await save();
    const { reactionCount, medals, visibility } = await read(PATH);
    assert.deepEqual([reactionCount, medals, visibility], [3, [{ key: "best" }], "private"]);
});

test("an offline change to private survives a later rename from another phone, but its older title does not", async () => {
    await save();
    const activity = { ...(await read(PATH)), id: "owner_1" };
    const edit = (changes, editedAt) => send({ subject: PATH, writes: editWrites({ activity, changes, editedAt }) });
    await edit({ title: "Later" }, 9);
    await edit({ title: "Earlier", visibility: "private" }, 7);
    const { title, visibility, listed } = await read(PATH);
    assert.deepEqual([title, visibility, listed], ["Later", "private", false]);
});

test("a delete needs its tombstone, after which neither the activity nor a part of it comes back", async () => {
    await save();
    const track = await read(`${PATH}/own/track`);
    await assertFails(deleteDoc(doc(as("owner"), PATH)));
    await send({ subject: PATH, writes: [{ path: PATH, remove: true }, tombstoneWrite("owner", "owner_1", 7)] });
    await save();
    assert.equal(await read(PATH), undefined);
    await assertFails(setDoc(doc(as("owner"), `${PATH}/own/track`), track));
    assert.deepEqual(await readersOf(`${PATH}/segments/0`), ["owner"]);
});

test("nobody deletes another's activity or takes another's id, and a stored track cannot be swapped", async () => {
    await save();
    await put({ "users/follower/tombstones/owner_1": { deletedAt: 1 } });
    await assertFails(deleteDoc(doc(as("follower"), PATH)));
    await assertFails(
        setDoc(doc(as("stranger"), "activities/owner_2"), { ...(await read(PATH)), ownerId: "stranger" }),
    );
    await assertFails(setDoc(doc(as("owner"), `${PATH}/own/track`), { trackPolyline: "other" }));
    await assertFails(updateDoc(doc(as("owner"), PATH), { trackRevision: 0, editedAt: 6 }));
});
