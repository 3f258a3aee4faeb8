import { warn } from "firebase-functions/logger";
import readDocument from "../common/readDocument.js";
import changeLink from "./changeLink.js";
import { linkPath } from "./paths.js";
import renewTokens from "./renewTokens.js";
import WatchError from "./WatchError.js";

function callerFor(context, opened) {
    const { clock, gateways } = context;
    let link = opened;

    async function callWithToken(method, input) {
        const call = () => gateways.watch[method](link.tokens.accessToken, input);
        if (link.tokens.expiresAt > clock.now()) {
            try {
                return await call();
            } catch (error) {
                if (error.status !== 401) throw error;
            }
        }
        link = await renewTokens(context, link);
        return call();
    }

    return (method, input) =>
        callWithToken(method, input).catch(async (error) => {
            if (error.waitMs)
                await changeLink(context, link, () => ({ link: { quietUntil: clock.now() + error.waitMs } }));
            throw error;
        });
}

/**
 * Runs `work(ask, link)`, where `ask(method, input)` calls the gateway as the athlete. Never throws: resolves with
 * `{ failure }`, which is null, "notConnected", "expired" or "platform".
 */
export default async function withPlatform(context, uid, work) {
    try {
        const link = context.gateways.watch && (await readDocument(context.db, linkPath(uid)));
        if (!link?.tokens) throw new WatchError(link ? "expired" : "notConnected");
        if (link.quietUntil > context.clock.now()) throw new WatchError("platform", "The platform asked to wait.");
        await work(callerFor(context, link), link);
        return { failure: null };
    } catch (error) {
        const { failure = "platform", message } = error;
        // The message alone, since an error's cause can hold tokens.
        if (failure === "platform") warn(`Watch platform: ${message}`);
        return { failure };
    }
}
