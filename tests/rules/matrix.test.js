// Every collection × get, list, create, update, delete × everyone in PEOPLE. MATRIX=name runs one file of matrix/.
//
// A row has a `path` and valid `data`, and names who may `get`, `list`, `create`, `update` and `delete`; nobody else
// may. Optional: `needs` (other documents, path → data), `change` (a valid update), `forged` (changes that even an
// allowed writer is refused) and `where` (the filters of the list query).
import assert from "node:assert/strict";
import { test } from "node:test";
import { deleteDoc, doc, getDocFromServer, getDocsFromServer, setDoc, updateDoc } from "firebase/firestore";
import buildQuery from "../../backend/data/buildQuery.js";
import buildRules from "../../scripts/lib/buildRules.js";
import rows from "../support/matrixRows.js";
import { PEOPLE, openRules } from "../support/rules.js";

const { as, put, reset } = await openRules();

const ATTEMPTS = {
    get: (db, { path }) => getDocFromServer(doc(db, path)),
    list: (db, { path, where }) =>
        getDocsFromServer(buildQuery(db, { from: path.replace(/\/[^/]+$/, ""), where, limit: 10 })),
    create: (db, { path, data }, extra) => setDoc(doc(db, path), { ...data, ...extra }),
    update: (db, { path, data, change = data }, extra) => updateDoc(doc(db, path), { ...change, ...extra }),
    delete: (db, { path }) => deleteDoc(doc(db, path)),
};

const prepare = (row, action) => put({ [row.path]: action === "create" ? null : row.data });

async function isAllowed(person, action, row, extra) {
    try {
        await ATTEMPTS[action](as(person), row, extra);
    } catch (error) {
        if (error.code === "permission-denied") return false;
        throw error;
    }
    if (action !== "get" && action !== "list") await prepare(row, action);
    return true;
}

async function checkForgeries(row, action, writer) {
    for (const extra of [{ unknownKey: true }, ...(row.forged ?? [])]) {
        // An older editedAt is a forgery only where there is a newer one.
        if (action === "create" && "editedAt" in extra) continue;
        assert.equal(await isAllowed(writer, action, row, extra), false, `${action} with ${JSON.stringify(extra)}`);
    }
}

async function checkDeletedAccount(row, action, writer) {
    await put({ [`accounts/${writer}`]: null });
    assert.equal(await isAllowed(writer, action, row), false, `${action} with a deleted account's token`);
    await put({ [`accounts/${writer}`]: { createdAt: 1 } });
}

for (const row of rows) {
    test(`matrix: ${row.path}`, async () => {
        await reset(row.needs);
        for (const action of Object.keys(ATTEMPTS)) {
            await prepare(row, action);
            const allowed = [];
            for (const person of PEOPLE) if (await isAllowed(person, action, row)) allowed.push(person);
            assert.deepEqual(
                { [action]: allowed },
                { [action]: PEOPLE.filter((person) => row[action]?.includes(person)) },
            );

            if (allowed.length === 0 || action === "get" || action === "list") continue;
            if (action !== "delete") await checkForgeries(row, action, allowed[0]);
            await checkDeletedAccount(row, action, allowed[0]);
        }
    });
}

/** The full path of each `match` block that allows something. */
function ruledPaths(rules) {
    const open = [];
    const paths = new Set();
    for (const [token, path] of rules.replace(/'[^'\n]*'|\/\/.*/g, "").matchAll(/match\s+(\S+)\s+\{|\ballow\b|[{}]/g)) {
        if (token === "}") open.pop();
        else if (token === "allow") paths.add(open.join("").replace("/databases/{database}/documents/", ""));
        else open.push(path ?? "");
    }
    return [...paths];
}

test("every collection in the rules has a row", { skip: Boolean(process.env.MATRIX) }, () => {
    const patternOf = (path) => new RegExp(`^${path.replace(/\{\w+=\*\*\}/g, ".+").replace(/\{\w+\}/g, "[^/]+")}$`);
    const paths = ruledPaths(buildRules());
    assert.ok(paths.includes("users/{uid}/tombstones/{id}"));
    assert.deepEqual(
        paths.filter((path) => !rows.some((row) => patternOf(path).test(row.path))),
        [],
    );
});
