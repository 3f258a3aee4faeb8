import { randomUUID } from "node:crypto";
import { beforeEach, test } from "node:test";
import { doc, getDocFromServer, setDoc, updateDoc } from "firebase/firestore";
import { assertFails, assertSucceeds, openRules } from "../support/rules.js";
import rows from "./matrix/media.js";

const [record, chunk] = rows;
const [ACTIVITY] = Object.keys(record.needs);
const { as, reset } = await openRules();

const ids = (kind, length) => Array.from({ length }, () => `${kind}-${randomUUID()}`);
const edit = (changes) => updateDoc(doc(as("owner"), ACTIVITY), changes);
const write = (path, data) => setDoc(doc(as("owner"), path), data);
const eachRead = (person, expect) =>
    Promise.all(rows.map(({ path }) => expect(getDocFromServer(doc(as(person), path)))));

beforeEach(() => reset({ ...record.needs, [record.path]: record.data, [chunk.path]: chunk.data }));

test("an activity lists at most 10 photos and 3 videos, and nothing else", async () => {
    await assertSucceeds(edit({ media: [...ids("photo", 10), ...ids("video", 3)] }));
    const twoInOne = [ids("photo", 2).join(" ")];
    for (const media of [ids("video", 4), ids("photo", 11), ids("sound", 1), ["photo-../x"], twoInOne, [{}], "none"])
        await assertFails(edit({ media }));
});

test("media is read by those who may see its activity, and only while it is attached", async () => {
    await edit({ visibility: "public" });
    await eachRead("stranger", assertSucceeds);
    await eachRead("blocked", assertFails);
    await edit({ visibility: "private", listed: false });
    for (const person of ["follower", "coach"]) await eachRead(person, assertFails);
    await edit({ visibility: "public", listed: true, media: [] });
    await eachRead("follower", assertFails);
});

test("chunks are bounded in size and number, never change, and need their attachment", async () => {
    const numbered = (index) => chunk.path.replace(/\d+$/, index);
    await assertSucceeds(write(numbered(0), { data: "A".repeat(1_000_000) }));
    await assertFails(write(numbered(1), { data: "A".repeat(1_000_004) }));
    for (const index of [34, 100, "01"]) await assertFails(write(numbered(index), chunk.data));
    await assertFails(write(chunk.path, { data: "BBBB" }));
    await edit({ media: [] });
    await assertFails(write(numbered(1), chunk.data));
});
