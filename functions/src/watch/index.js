import { z } from "zod/v3";
import { watchConnectionPath } from "../../../shared/watch/connection.js";
import readDocument from "../common/readDocument.js";
import answerCallback from "./answerCallback.js";
import answerWebhook from "./answerWebhook.js";
import { CONSENT_ANSWER, beginConnecting, finishConnecting } from "./connect.js";
import disconnect from "./disconnect.js";
import { consentPath, linkPath, syncRequestPath } from "./paths.js";
import createPlatform from "./platform/createPlatform.js";
import syncWatch from "./syncWatch.js";

const LONG_WORK = { timeoutSeconds: 540, memory: "1GiB" };
const ACTIONS = { begin: beginConnecting, finish: finishConnecting, sync: syncWatch, disconnect };

export default {
    gateways: (setting) => ({ watch: createPlatform(setting) }),
    callables: {
        watchConnection: {
            input: z.discriminatedUnion("action", [
                z.strictObject({ action: z.enum(["begin", "sync", "disconnect"]) }),
                z.strictObject({ action: z.literal("finish"), ...CONSENT_ANSWER }),
            ]),
            options: LONG_WORK,
            run: (context, { uid, input }) => ACTIONS[input.action](context, uid, input),
        },
    },
    requests: { watchCallback: answerCallback, watchWebhook: answerWebhook },
    triggers: {
        watchSyncRequested: {
            document: syncRequestPath("{uid}"),
            options: LONG_WORK,
            async run(context, { params: { uid }, after }) {
                const { failure } = after ? await syncWatch(context, uid) : {};
                if (failure !== "platform") return;
                // Only the latest request is retried, or each webhook of an outage would add retries of its own.
                const latest = await readDocument(context.db, syncRequestPath(uid));
                if (latest?.count > after.count) return;
                throw new Error("The watch sync is behind, and will be tried again.");
            },
        },
    },
    accountData: [
        { path: linkPath, release: (context, snapshot, uid) => disconnect(context, uid) },
        ...[watchConnectionPath, consentPath, syncRequestPath].map((path) => ({ path })),
    ],
};
