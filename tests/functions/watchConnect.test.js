import assert from "node:assert/strict";
import { test } from "node:test";
import signedWebhook from "../../dev/servers/watch/signedWebhook.js";
import readDocument from "../../functions/src/common/readDocument.js";
import { TRIGGERS } from "../../functions/src/createFunctions.js";
import { linkPath, syncRequestPath } from "../../functions/src/watch/paths.js";
import createPlatform from "../../functions/src/watch/platform/createPlatform.js";
import { MINUTE_MS } from "../../shared/time/days.js";
import { watchConnectionPath } from "../../shared/watch/connection.js";
import { callAs, dumpDatabase, newAthlete } from "../support/server.js";
import { connectWatch, isolatedWatch } from "../support/watch.js";

const { context, watchOf, client } = await isolatedWatch();
const newUid = async () => (await newAthlete(context)).id;
const stored = (path) => readDocument(context.db, path);
const act = (uid, action, input, within = context) => callAs(within, uid, "watchConnection", { action, ...input });
const redirectOf = async (url, options) =>
    (await fetch(url, { ...options, redirect: "manual" })).headers.get("location");

/** The address of the callback after the athlete's choice on the consent page. */
async function consent(uid, { account = uid, ...form } = {}) {
    const { url } = await act(uid, "begin");
    return redirectOf(`${url}&login_hint=${account}`, {
        method: "POST",
        body: new URLSearchParams({ choice: "allow", ...form }),
    });
}
const answerAt = async (callback) => Object.fromEntries(new URL(await redirectOf(callback)).searchParams);

test("a consent connects once, and starts the first sync", async () => {
    const uid = await newUid();
    const callback = await consent(uid, { withPast: true });
    assert.match(await redirectOf(callback), /^tercet:\/\/watch-connected\?/);
    assert.equal(await stored(linkPath(uid)), null);

    const answer = await answerAt(callback);
    await act(uid, "finish", answer);
    assert.equal((await stored(watchConnectionPath(uid))).status, "connected");
    assert.equal((await stored(syncRequestPath(uid))).count, 1);
    assert.deepEqual(await act(uid, "sync"), { failure: null, activities: 6, healthDays: 14 });
    await assert.rejects(act(uid, "finish", answer), { code: "permission-denied" });
    assert.equal((await fetch(callback)).status, 400);
});

test("a callback with a wrong, missing or outdated state is refused, and a denial reaches the app", async () => {
    const uid = await newUid();
    const answer = await answerAt(await consent(uid));
    for (const query of [`code=${answer.code}&state=wrong`, `code=${answer.code}`]) {
        assert.equal((await fetch(`${client.redirectUri}?${query}`)).status, 400);
    }
    await assert.rejects(act(uid, "finish", { ...answer, state: "wrong" }), { code: "permission-denied" });
    const later = { ...context, clock: { now: () => Date.now() + 16 * MINUTE_MS } };
    await assert.rejects(act(uid, "finish", answer, later), { code: "permission-denied" });
    assert.equal(await stored(linkPath(uid)), null);
    assert.equal((await answerAt(await consent(uid, { choice: "deny" }))).error, "access_denied");
});

test("a consent link that another person opens connects nobody", async () => {
    const [sender, receiver] = [await newUid(), await newUid()];
    const answer = await answerAt(await consent(sender, { account: receiver }));
    await assert.rejects(act(receiver, "finish", answer), { code: "permission-denied" });

    // Under the receiver's own state, the code fails PKCE.
    const state = new URL((await act(receiver, "begin")).url).searchParams.get("state");
    await assert.rejects(act(receiver, "finish", { ...answer, state }), { code: "unavailable" });
    assert.deepEqual([await stored(linkPath(sender)), await stored(linkPath(receiver))], [null, null]);
});

test("a forged, altered, outdated or replayed webhook starts no sync", async () => {
    const uid = await newUid();
    await connectWatch(context, uid);
    const deliver = async (webhook) => (await fetch(client.webhookUrl, webhook)).status;
    const genuine = signedWebhook(client.webhookKey, uid);
    const refused = [
        signedWebhook("another key", uid),
        { ...signedWebhook(client.webhookKey, "someone else"), body: genuine.body },
        { ...genuine, headers: { "content-type": "application/json" } },
        signedWebhook(client.webhookKey, uid, Date.now() - 6 * MINUTE_MS),
    ];
    for (const webhook of refused) assert.equal(await deliver(webhook), 401);
    assert.equal(await stored(syncRequestPath(uid)), null);

    for (const webhook of [genuine, signedWebhook(client.webhookKey, uid), genuine])
        assert.equal(await deliver(webhook), 204);
    assert.equal((await stored(syncRequestPath(uid))).count, 2);
});

test("disconnecting revokes and removes the tokens, and removes them even with the platform down", async () => {
    const uid = await newUid();
    await connectWatch(context, uid);
    const { tokens } = await stored(linkPath(uid));
    assert.deepEqual(await act(uid, "disconnect"), { isRevoked: true });
    assert.equal((await stored(watchConnectionPath(uid))).status, "none");
    await assert.rejects(context.gateways.watch.readUserId(tokens.accessToken), { status: 401 });
    assert.equal((await act(uid, "sync")).failure, "notConnected");

    await connectWatch(context, uid);
    await watchOf(uid).fail();
    assert.deepEqual(await act(uid, "disconnect"), { isRevoked: false });
    assert.equal(await stored(linkPath(uid)), null);
});

test("deleting the account revokes the tokens, and a late webhook brings nothing back", async () => {
    const uid = await newUid();
    await connectWatch(context, uid);
    await act(uid, "begin");
    await watchOf(uid).addNight();
    await callAs(context, uid, "deleteAccount");
    await TRIGGERS.erasureRequested.run(context, { params: { uid }, after: {} });
    await watchOf(uid).addNight();
    await TRIGGERS.watchSyncRequested.run(context, { params: { uid }, after: {} });

    assert.deepEqual(await watchOf(uid).requests(), ["POST /oauth/revoke"]);
    assert.doesNotMatch(JSON.stringify(await dumpDatabase(context.db)), new RegExp(uid));
});

test("a platform that is not set up, or not on HTTPS, is never called", async () => {
    const unset = { ...context, gateways: { watch: createPlatform(() => undefined) } };
    await assert.rejects(act(await newUid(), "begin", {}, unset), { code: "failed-precondition" });

    const { url } = await context.gateways.watch.newConsent();
    const byName = createPlatform((name) =>
        name === "WATCH_PLATFORM_URL" ? `http://localhost:${new URL(url).port}` : "set",
    );
    await assert.rejects(byName.readUserId("token"), /only requests to HTTPS/);
});
