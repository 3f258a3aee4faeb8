import { Router, json } from "express";
import { accountNamed, addChange } from "./accounts.js";
import { addNight, addWorkout } from "./days.js";
import signedWebhook from "./signedWebhook.js";

const NEWS = {
    finishWorkout: addWorkout,
    addNight,
    addFile: (account, { base64 }) =>
        addChange(account, { at: Date.now(), bytes: base64 && Buffer.from(base64, "base64") }),
    addSummary: (account, summary) => addChange(account, { at: Date.now(), summary }),
};

const CONTROLS = {
    ...NEWS,
    expire: (account) => void (account.revokedAt = Date.now()),
    ageAccessToken: (account) => void (account.mustRefresh = true),
    fail: (account, fault) => void (account.fault = { how: "error", ...fault }),
    recover: (account) => void (account.fault = null),
    workouts: (account) => [...account.workouts.values()],
    requests: (account) => account.requests,
};

/** What `remote.js` speaks to. News is followed by a webhook, unless it is added `quietly`. */
export default function controlRoutes(client) {
    return Router().post(
        "/:account/:control",
        json({ type: "*/*", limit: "32mb" }),
        async ({ params, body }, response) => {
            const { quietly, ...input } = body;
            response.set("access-control-allow-origin", "*");
            const result = CONTROLS[params.control](accountNamed(params.account), input) ?? null;
            if (NEWS[params.control] && !quietly)
                await fetch(client.webhookUrl, signedWebhook(client.webhookKey, params.account));
            response.json(result);
        },
    );
}
