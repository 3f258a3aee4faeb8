import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { connectBackend, connection } from "../../../backend/connection.js";
import memoryDevice from "../../support/memoryDevice.js";

const ROUTES = "users/me/routes";
const isTheirs = (key) => key.includes("them");
let device;
let launches = 0;

beforeEach(() => {
    device = memoryDevice();
});

/** The module as a newly started app has it, with nothing in memory. */
function launch(files = device.files) {
    connectBackend({ files });
    connection.uid = "me";
    return import(`../../../backend/data/storedCopies.js?launch=${(launches += 1)}`);
}

/** Files that take `count` changes and no more. With `tears`, the next one is written by half. */
function dyingAfter(count, tears) {
    let left = count;
    return {
        ...device.files,
        hasDied: () => left < 0,
        remove: async (path) => left-- > 0 && device.files.remove(path),
        async write(path, text) {
            if (left > 0) await device.files.write(path, text);
            if (left-- === 0 && tears) await device.files.write(path, text.slice(0, -2));
        },
    };
}

const diskHolds = (text) => [...device.disk.texts.values()].some((content) => content.includes(text));

for (const tears of [false, true]) {
    test(`copies can be forgotten after a kill ${tears ? "in the middle of" : "before"} any write`, async () => {
        let count = 0;
        for (let hasDied = true; hasDied; count++) {
            device = memoryDevice();
            await (await launch()).storeCopy(ROUTES, "my route");

            const files = dyingAfter(count, tears);
            const killed = await launch(files);
            for (const name of ["them_1", "them_2"]) await killed.storeCopy(`activities/${name}`, "their secret run");
            await killed.storeCopy("users/me/gear", "my shoes");
            await killed.forgetCopies((key) => key.endsWith("them_1"));
            hasDied = files.hasDied();

            const restarted = await launch();
            await restarted.forgetCopies(isTheirs);
            assert.equal(diskHolds("secret"), false, `killed after ${count} changes`);
            assert.equal(await restarted.readCopy(ROUTES), "my route");
        }
        assert.ok(count > 8);
    });
}

test("a full disk leaves no copy that cannot be forgotten", async () => {
    const copies = await launch();
    await copies.storeCopy("activities/other_1", "kept");
    device.disk.full = true;
    await copies.storeCopy("activities/them_1", "secret");
    assert.equal(await copies.readCopy("activities/them_1"), undefined);
    device.disk.full = false;
    await copies.storeCopy("activities/them_1", "secret");

    device.disk.full = true;
    await (await launch()).forgetCopies(isTheirs);
    assert.deepEqual([diskHolds("secret"), diskHolds("kept")], [false, true]);
});

test("a forgotten copy is unreadable at once, written or not, and one stored afterwards is kept", async () => {
    const { forgetCopies, readCopy, storeCopy, untilCopiesStored } = await launch();
    const keys = ["written", "waiting", "renewed"].map((name) => `activities/them_${name}`);
    await storeCopy(keys[0], "secret");
    for (const key of keys.slice(1)) storeCopy(key, "secret");
    forgetCopies(isTheirs);
    storeCopy(keys[2], "public");

    assert.deepEqual(await Promise.all(keys.map(readCopy)), [undefined, undefined, "public"]);
    await untilCopiesStored();
    assert.deepEqual([diskHolds("secret"), diskHolds("public")], [false, true]);
});

test("the oldest copies of others make room, and never the athlete's own", async () => {
    const { readCopy, storeCopy } = await launch();
    await storeCopy(ROUTES, "my route");
    for (const number of [...Array(600).keys(), 0, 600]) await storeCopy(`activities/them_${number}`, number);
    const keys = [ROUTES, ...[0, 1, 2, 600].map((number) => `activities/them_${number}`)];
    assert.deepEqual(await Promise.all(keys.map(readCopy)), ["my route", 0, undefined, 2, 600]);
});
