import { once } from "node:events";
import express from "express";
import { ports } from "../../dev/functions/createDevContext.js";
import standIn from "../../dev/servers/watch/index.js";
import registeredClient from "../../dev/servers/watch/registeredClient.js";
import remoteControl from "../../dev/servers/watch/remote.js";
import watch from "../../functions/src/watch/index.js";
import { isolatedContext } from "./server.js";

export { connectWatch } from "../../dev/seed/watch.js";

const HOST = "127.0.0.1";

/** The controls of an athlete's account on the stand-in platform that the live project uses. */
export const watchOf = (uid, port = ports.watch) => remoteControl(`http://${HOST}:${port}`, uid);

/** Serves the callback and the webhook of a context, as Cloud Functions would. */
async function serveRequests(context) {
    const server = express()
        .use(express.json({ verify: (request, response, rawBody) => Object.assign(request, { rawBody }) }))
        .all("/:project/:region/tercet-:name", (request, response) =>
            watch.requests[request.params.name](context, request, response),
        )
        .listen(0, HOST);
    await once(server, "listening");
    return server.unref().address().port;
}

/** An isolated context with a stand-in platform of its own, that platform's `watchOf`, and Tercet's registration. */
export async function isolatedWatch(overrides, settings) {
    const context = isolatedContext(overrides);
    const own = { functions: await serveRequests(context), watch: 0 };
    own.watch = (await standIn.start(own, HOST)).unref().address().port;
    const all = { ...standIn.settings(own), ...settings };
    Object.assign(
        context.gateways,
        watch.gateways((name) => all[name]),
    );
    return { context, watchOf: (uid) => watchOf(uid, own.watch), client: registeredClient(own) };
}
