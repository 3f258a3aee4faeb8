// For function tests, browser tests and benchmarks: the emulators as the server sees them.
import { randomBytes } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import createDevContext from "../../dev/functions/createDevContext.js";
import addAthlete from "../../dev/seed/addAthlete.js";
import runCallable from "../../functions/src/common/runCallable.js";
import { CALLABLES } from "../../functions/src/createFunctions.js";

export const uniqueName = () => `t${randomBytes(5).toString("hex")}`;

/** The project that the app and the running functions use. Writes here fire the real triggers. */
export const liveContext = createDevContext();

/** An empty project of its own, in which no trigger fires: call handlers directly, twice or at the same time. */
export function isolatedContext(overrides) {
    const name = uniqueName();
    return { ...createDevContext({ projectId: `demo-${name}`, name }), ...overrides };
}

/** A new onboarded athlete: a man of 75 kg with heart rates of 50 and 190, metric, in UTC, unless `fields` differ. */
export function newAthlete(context, fields) {
    const handle = fields?.handle ?? uniqueName();
    return addAthlete(context, { email: `${handle}@tercet.example`, displayName: "Test Athlete", handle, ...fields });
}

/** Runs a callable with all of its checks. A null uid is a signed-out caller. */
export function callAs(context, uid, name, data, token = { auth_time: context.clock.now() / 1000 }) {
    return runCallable(context, CALLABLES[name], { auth: uid && { uid, token }, data });
}

/** Repeats an asserting function until it passes, for results of real triggers. */
export async function eventually(check, timeoutMs = 60_000) {
    const deadline = Date.now() + timeoutMs;
    for (;;) {
        try {
            return await check();
        } catch (error) {
            if (Date.now() > deadline) throw error;
            await sleep(150);
        }
    }
}

/** Every document of a database, or below one document, as path → data, also those whose parent is gone. */
export async function dumpDatabase(parent) {
    const db = parent.firestore ?? parent;
    const root = ["documents", parent.path].filter(Boolean).join("/");
    // Only the REST interface can ask for all collections at once.
    const structuredQuery = { from: [{ allDescendants: true }], select: { fields: [{ fieldPath: "__name__" }] } };
    const response = await fetch(
        `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${db.projectId}/databases/(default)/${root}:runQuery`,
        { method: "POST", headers: { authorization: "Bearer owner" }, body: JSON.stringify({ structuredQuery }) },
    );
    const names = (await response.json()).flatMap(({ document }) => document?.name ?? []);
    const refs = names.map((name) => db.doc(name.replace(/^.*?\/documents\//, "")));
    const snapshots = refs.length > 0 ? await db.getAll(...refs) : [];
    return Object.fromEntries(
        snapshots.filter(({ exists }) => exists).map((snapshot) => [snapshot.ref.path, snapshot.data()]),
    );
}
