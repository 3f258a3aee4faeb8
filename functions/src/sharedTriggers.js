// The triggers that serve several domains. A collection has one trigger, so the domains run in a known order.
import { isDeepStrictEqual } from "node:util";
import eraseAccount from "./account/eraseAccount.js";
import domains from "./domains.js";
import runHooks from "./runHooks.js";

const withoutTallies = ({ reactionCount, commentCount, medals, ...rest }) => rest;

export default {
    activityWritten: {
        document: "activities/{activityId}",
        options: { timeoutSeconds: 180, memory: "512MiB" },
        async run(context, { params: { activityId }, before, after }) {
            if (before && after && isDeepStrictEqual(withoutTallies(before), withoutTallies(after))) return;
            await runHooks("onActivity", context, { activityId, ownerId: (after ?? before).ownerId, before, after });
        },
    },
    healthDayWritten: {
        document: "users/{uid}/healthDays/{day}",
        run: (context, { params, before, after }) => runHooks("onHealthDay", context, { ...params, before, after }),
    },
    erasureRequested: {
        document: "erasures/{uid}",
        options: { timeoutSeconds: 540, memory: "512MiB" },
        async run(context, { params: { uid }, after }) {
            if (after)
                await eraseAccount(
                    context,
                    uid,
                    domains.flatMap((domain) => domain.accountData ?? []),
                );
        },
    },
};
