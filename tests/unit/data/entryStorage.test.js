import assert from "node:assert/strict";
import { test } from "node:test";
import entryStorage from "../../../backend/outbox/entryStorage.js";
import memoryDevice from "../../support/memoryDevice.js";

const RUN = {
    id: "run",
    position: 1,
    writes: [
        { path: "activity", set: { notes: "n".repeat(3000) } },
        { path: "samples", set: { data: "d" }, bulk: true },
    ],
};

for (const part of ["body", "bulk"]) {
    test(`an entry whose ${part} file is missing, empty or cut short is listed as lost, and the rest still load`, async () => {
        for (const left of [null, "", '[{"pa']) {
            const device = memoryDevice();
            const store = entryStorage({ ...device, uid: "ann" });
            await store.add(RUN);
            await store.add({ ...RUN, id: "ride", position: 2 });
            const file = `users/ann/outbox/run.${part}.json`;
            await (left === null ? device.files.remove(file) : device.files.write(file, left));

            const [run, ride] = await Promise.all((await store.loadAll()).map(store.withBulk));
            assert.deepEqual([run, ride.writes], [null, RUN.writes]);
        }
    });
}

test("a save that fills the disk gives the room back", async () => {
    const device = memoryDevice();
    device.storage.setItem = () => Promise.reject(new Error("No space left on device"));
    await assert.rejects(entryStorage({ ...device, uid: "ann" }).add(RUN), /No space/);
    assert.deepEqual([...device.disk.texts.keys()], []);
});
