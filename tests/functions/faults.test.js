// 500 log entries, edits and deletes from two phones, under dropped connections, lost acknowledgements, restarts and
// full disks. Afterwards the server must hold exactly what the athlete was told had been saved.
import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { doc, getDocFromServer, getDocsFromServer } from "firebase/firestore";
import activityEntry from "../../backend/activities/activityEntry.js";
import buildQuery from "../../backend/data/buildQuery.js";
import createQueue from "../../backend/outbox/createQueue.js";
import entryStorage from "../../backend/outbox/entryStorage.js";
import { deletingEntry, savingEntry, tombstoneWrite } from "../../backend/outbox/logEntryWrites.js";
import sendDocuments from "../../backend/outbox/sendDocuments.js";
import seededRandom from "../../dev/seed/drafts/random.js";
import activityDocuments from "../../shared/activities/activityDocuments.js";
import editWrites from "../../shared/activities/editWrites.js";
import { activitiesOwnedBy } from "../../shared/queries/account.js";
import { ATHLETE, typedDraft } from "../support/drafts.js";
import memoryDevice from "../support/memoryDevice.js";
import { openRules } from "../support/rules.js";

const STEPS = 500;
const uid = "owner";
const athlete = { ...ATHLETE, id: uid };
const random = seededRandom(2027);
const db = (await openRules()).as(uid);
const faults = { dropped: 0, unacknowledged: 0, restarts: 0, fullDisks: 0 };
const refusals = [];

function fail(fault) {
    faults[fault] += 1;
    throw Object.assign(new Error(fault), { code: "unavailable" });
}

function switchOn(phone) {
    phone.queue?.stop();
    phone.queue = createQueue({
        store: entryStorage({ ...phone.device, uid }),
        async send(entry) {
            if (phone.offline) fail("dropped");
            await sendDocuments({ db, uid }, entry);
            if (phone.luck.chance(0.2)) fail("unacknowledged");
        },
        onChange: (entries) => (phone.waiting = entries.length),
        onRefused: (entry, error) => refusals.push(`${entry.subject}: ${error.message}`),
        delayMs: () => 150,
    });
    return phone;
}

const NUTRIENTS = { kcal: 100, carbsG: null, proteinG: null, fatG: null };
const FOOD = {
    ...NUTRIENTS,
    date: "2027-01-07",
    meal: "lunch",
    loggedAt: 1,
    searchTerms: [],
    portions: 1,
    perPortion: NUTRIENTS,
};

// Each returns the outbox entry, and the fields that the server must end up with.
const savingFood = (id, now) => [
    savingEntry({ uid, now, collection: "foodEntries", row: { ...FOOD, id, name: `Food ${now}` } }),
    { name: `Food ${now}` },
];

const ACTIONS = {
    food: {
        create: savingFood,
        edit: savingFood,
        remove: (id, now) => [deletingEntry({ uid, now, collection: "foodEntries", id })],
    },
    activity: {
        create(id, now) {
            const fields = { title: `Run ${now}`, notes: "", visibility: "followers" };
            const draft = typedDraft("running", { elapsedSec: 1500, distanceM: 5000 });
            const documents = activityDocuments({ id, draft, athlete, fields, now });
            return [activityEntry(documents), documents[0].data];
        },
        edit(id, now, current) {
            const activity = { ...current, id };
            const changes = random.pick([
                { title: `Run ${now}` },
                { notes: `Notes ${now}` },
                { visibility: random.pick(["private", "public"]) },
            ]);
            const writes = editWrites({ activity, changes, athlete, editedAt: now });
            return [{ subject: `activities/${id}`, writes }, changes];
        },
        remove: (id, now) => [
            {
                subject: `activities/${id}`,
                writes: [{ path: `activities/${id}`, remove: true }, tombstoneWrite(uid, id, now)],
            },
        ],
    },
};

const shown = ({ name, title, notes, visibility }) => name ?? [title, notes, visibility].join("|");

test("nothing is lost and nothing is doubled", async () => {
    const phones = [1, 2].map((seed) => switchOn({ device: memoryDevice(), luck: seededRandom(seed) }));
    const saved = new Map();

    for (let now = 1; now <= STEPS; now++) {
        const phone = random.pick(phones);
        if (random.chance(0.08)) phone.offline = !phone.offline;
        if (random.chance(0.05) && switchOn(phone)) faults.restarts += 1;

        const action =
            saved.size === 0 ? "create" : random.pick(["create", "create", "edit", "edit", "edit", "remove"]);
        const id =
            action === "create"
                ? random.pick([`${uid}_run${now}`, `food${now}`])
                : random.pick([...saved.keys()].slice(-6));
        // A phone can change only what it made itself, or has seen on the server.
        const author = saved.get(id)?.author ?? phone;
        const isUnsent =
            author.device.disk.values.size > 0 &&
            [...author.device.disk.values.values()].some((text) => text.includes(`"create ${id}"`));
        const acting = isUnsent ? author : phone;
        const [entry, fields] = ACTIONS[id.startsWith("food") ? "food" : "activity"][action](id, now, saved.get(id));

        acting.device.disk.full = random.chance(0.05);
        const stored = await acting.queue.add({ ...entry, label: `${action} ${id}` }).catch(() => null);
        acting.device.disk.full = false;
        if (!stored) faults.fullDisks += 1;
        else if (fields) saved.set(id, { ...saved.get(id), ...fields, author });
        else saved.delete(id);
        await sleep(15);
    }

    for (const phone of phones) phone.offline = false;
    while (refusals.length === 0 && phones.some(({ waiting }) => waiting > 0)) await sleep(100);
    assert.deepEqual(refusals, []);

    const specs = [activitiesOwnedBy({ uid }), { from: `users/${uid}/foodEntries` }];
    const stored = (await Promise.all(specs.map((spec) => getDocsFromServer(buildQuery(db, spec))))).flatMap(
        ({ docs }) => docs,
    );
    assert.deepEqual(
        Object.fromEntries(stored.map((snapshot) => [snapshot.id, shown(snapshot.data())])),
        Object.fromEntries([...saved].map(([id, fields]) => [id, shown(fields)])),
    );
    for (const [fault, count] of Object.entries(faults)) assert.ok(count >= 10, `only ${count} ${fault}`);
});

test("a correction that arrives late survives another phone's later rename, but not its later correction", async () => {
    const id = `${uid}_corrected`;
    const subject = `activities/${id}`;
    const [creation, stored] = ACTIONS.activity.create(id, 1);
    await sendDocuments({ db, uid }, creation);
    const edit = (editedAt, change) =>
        sendDocuments(
            { db, uid },
            { subject, writes: editWrites({ activity: { ...stored, id }, changes: {}, athlete, editedAt, ...change }) },
        );
    const correction = (distanceM) => ({ draft: typedDraft("cycling", { elapsedSec: 1500, distanceM }) });
    async function state() {
        const paths = [subject, `${subject}/own/analysis`];
        const [activity, own] = await Promise.all(paths.map((path) => getDocFromServer(doc(db, path))));
        return [activity.get("title"), activity.get("sport"), activity.get("distanceM"), own.get("totals.distanceM")];
    }

    await edit(40, { changes: { title: "Renamed" } });
    await edit(30, correction(12_000));
    assert.deepEqual(await state(), ["Renamed", "cycling", 12_000, 12_000]);
    await edit(20, correction(9000));
    assert.deepEqual(await state(), ["Renamed", "cycling", 12_000, 12_000]);
});
