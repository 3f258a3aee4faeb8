import assert from "node:assert/strict";
import { test } from "node:test";
import callFunction from "../../backend/data/callFunction.js";
import { USUAL_ATHLETE } from "../../dev/logins.js";
import readDocument from "../../functions/src/common/readDocument.js";
import { CALLABLES } from "../../functions/src/createFunctions.js";
import { connectAs } from "../support/client.js";
import { callAs, isolatedContext, liveContext, newAthlete, uniqueName } from "../support/server.js";

const context = isolatedContext();
const athlete = await newAthlete(context);

for (const name of Object.keys(CALLABLES)) {
    test(`${name} refuses a signed-out caller, and malformed or oversized input`, async () => {
        await assert.rejects(callAs(context, null, name, {}), { code: "unauthenticated" });
        for (const input of ["text", [1], { text: "x".repeat(100_000) }]) {
            await assert.rejects(callAs(context, athlete.id, name, input), { code: "invalid-argument" });
        }
    });
}

test("of two people who ask for one handle at once, one gets it", async () => {
    const users = await Promise.all(
        [1, 2].map(() => context.auth.createUser({ email: `${uniqueName()}@tercet.example` })),
    );
    const typed = ["@Swift_1", " swift_1"];
    const results = await Promise.allSettled(
        users.map(({ uid }, index) =>
            callAs(context, uid, "createAccount", { ...USUAL_ATHLETE, displayName: "Test", handle: typed[index] }),
        ),
    );
    assert.deepEqual(results.map((result) => result.reason?.code ?? "created").sort(), ["already-exists", "created"]);
});

test("a new account cannot ask for a role", async () => {
    const input = { ...USUAL_ATHLETE, displayName: "Test", handle: "would_be", isCoach: true };
    await assert.rejects(callAs(context, "someone", "createAccount", input), { code: "invalid-argument" });
});

test("a new handle frees the old one", async () => {
    const { id, handle } = await newAthlete(context);
    await callAs(context, id, "renameHandle", { handle: "fresh_name" });
    assert.equal((await readDocument(context.db, `profiles/${id}`)).handle, "fresh_name");
    assert.equal(await readDocument(context.db, `handles/${handle}`), null);
});

test("the app shows a refusal in the server's own words", async () => {
    const [caller, other] = await Promise.all([newAthlete(liveContext), newAthlete(liveContext)]);
    await connectAs(caller);
    const refusal = { code: "already-exists", message: `@${other.handle} is taken. Choose another.` };
    await assert.rejects(callFunction("renameHandle", { handle: other.handle }), refusal);
});
