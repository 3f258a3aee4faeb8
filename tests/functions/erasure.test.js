// Account deletion on the demo data, to which are added the few collections that it leaves empty.
import assert from "node:assert/strict";
import { test } from "node:test";
import { TRIGGERS } from "../../functions/src/createFunctions.js";
import { MINUTE_MS } from "../../shared/time/days.js";
import demoDatabase from "../support/demoDatabase.js";
import matrixRows from "../support/matrixRows.js";
import { callAs, dumpDatabase, isolatedContext } from "../support/server.js";

const { demo } = demoDatabase;
const everyone = [demo.athlete, demo.coach, ...demo.friends];
const context = isolatedContext();

const collectionOf = (path) => path.replace(/([^/]+)\/[^/]+/g, "$1");
const inDemo = new Set(Object.keys(demoDatabase.documents).map(collectionOf));
const asDemoAthlete = (value) =>
    JSON.parse(JSON.stringify(value).replace(/(?<![a-z])owner(?![a-z])/gi, demo.athlete.id));
const additions = matrixRows
    .filter(({ path }) => !inDemo.has(collectionOf(path)) && collectionOf(path) !== "erasures")
    .map(({ path, data }) => asDemoAthlete([path, data]));
const documents = { ...demoDatabase.documents, ...Object.fromEntries(additions) };

const writer = context.db.bulkWriter({ throttling: false });
for (const [path, data] of Object.entries(documents)) writer.set(context.db.doc(path), data);
await writer.close();
await Promise.all(everyone.map(({ id, email }) => context.auth.createUser({ uid: id, email })));

const erase = ({ id }, on = context) => TRIGGERS.erasureRequested.run(on, { params: { uid: id }, after: {} });

const pathsMentioning = (database, ...texts) =>
    Object.entries(database)
        .filter((entry) => texts.some((text) => JSON.stringify(entry).includes(text)))
        .map(([path]) => path);

async function assertGone({ id, email }) {
    assert.deepEqual(pathsMentioning(await dumpDatabase(context.db), id, JSON.stringify(email)), []);
    await assert.rejects(context.auth.getUser(id), { code: "auth/user-not-found" });
}

/** Delivers to each trigger the creation and the deletion of one of the user's former documents. Returns those that had none. */
async function deliverLateEvents({ id }) {
    const paths = pathsMentioning(documents, id);
    const untried = [];
    for (const [name, { document, run }] of Object.entries(TRIGGERS)) {
        const pattern = document.replace(/\{(\w+)=\*\*\}/g, "(?<$1>.+)").replace(/\{(\w+)\}/g, "(?<$1>[^/]+)");
        const match = paths.map((path) => path.match(`^${pattern}$`)).find(Boolean);
        if (!match) {
            untried.push(name);
            continue;
        }
        await run(context, { params: match.groups, before: null, after: documents[match.input] });
        await run(context, { params: match.groups, before: documents[match.input], after: null });
    }
    return untried;
}

test("deletion needs a recent sign-in", async () => {
    const token = { auth_time: (Date.now() - 6 * MINUTE_MS) / 1000 };
    await assert.rejects(callAs(context, demo.athlete.id, "deleteAccount", {}, token), { code: "failed-precondition" });
});

test("an interrupted erasure finishes on retry, and no late event brings the athlete back", async () => {
    await callAs(context, demo.athlete.id, "deleteAccount");
    let deletions = 0;
    const failingDb = Object.create(context.db);
    failingDb.recursiveDelete = (ref) =>
        ++deletions > 30 ? Promise.reject(new Error("Interrupted")) : context.db.recursiveDelete(ref);
    await assert.rejects(erase(demo.athlete, { ...context, db: failingDb }), /Interrupted/);
    await assert.rejects(callAs(context, demo.athlete.id, "renameHandle", { handle: "back_again" }), {
        code: "permission-denied",
    });

    await erase(demo.athlete);
    // The demo athlete owns no club or challenge.
    assert.deepEqual(await deliverLateEvents(demo.athlete), ["erasureRequested", "clubWritten", "challengeWritten"]);
    await assertGone(demo.athlete);
});

test("a coach's erasure leaves no trace with the athletes, who keep their activities", async () => {
    await callAs(context, demo.coach.id, "deleteAccount");
    await erase(demo.coach);
    await deliverLateEvents(demo.coach);
    await assertGone(demo.coach);

    const friendsActivities = (database) =>
        Object.keys(database)
            .filter((path) => collectionOf(path) === "activities")
            .filter((path) => demo.friends.some(({ id }) => database[path].ownerId === id));
    assert.deepEqual(friendsActivities(await dumpDatabase(context.db)), friendsActivities(documents));
});
