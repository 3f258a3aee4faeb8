// A watch platform that keeps the contract in docs/watch-sync.md.
import { once } from "node:events";
import express from "express";
import controlRoutes from "./controlRoutes.js";
import dataRoutes from "./dataRoutes.js";
import oauthRoutes from "./oauthRoutes.js";
import registeredClient from "./registeredClient.js";

export default {
    async start(ports, host) {
        const client = registeredClient(ports);
        const server = express()
            .use("/oauth", oauthRoutes(client))
            .use("/v1", dataRoutes)
            .use("/controls", controlRoutes(client))
            .listen(ports.watch, host);
        await once(server, "listening");
        return server;
    },

    settings(ports) {
        const { id, secret, redirectUri, webhookKey } = registeredClient(ports);
        return {
            WATCH_PLATFORM_URL: `http://127.0.0.1:${ports.watch}`,
            WATCH_CLIENT_ID: id,
            WATCH_CLIENT_SECRET: secret,
            WATCH_REDIRECT_URI: redirectUri,
            WATCH_WEBHOOK_SECRET: `whsec_${webhookKey.toString("base64")}`,
        };
    },
};
