import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE_MS } from "../../../shared/time/days.js";
import changeLink from "./changeLink.js";
import WatchError from "./WatchError.js";

const TURN_MS = MINUTE_MS;
const POLL_MS = 400;

export const datedTokens = ({ lifetimeMs, ...tokens }, now) => ({ ...tokens, expiresAt: now + lifetimeMs });

async function refresh(context, link) {
    const { clock, gateways } = context;
    const endTurn = (changes, connection) =>
        changeLink(context, link, ({ renewal }) =>
            renewal?.id === link.renewal.id ? { link: { ...changes, renewal: null }, connection } : null,
        );
    const tokens = await gateways.watch.refresh(link.tokens).catch(async (error) => {
        await (error.failure === "expired" ? endTurn({ tokens: null }, { status: "expired" }) : endTurn());
        throw error;
    });
    return endTurn({ tokens: datedTokens(tokens, clock.now()) });
}

/**
 * Resolves with the link once it has newer tokens. A rotating refresh token works once, so only one function at a time
 * takes the turn to spend it, and the others wait for the result.
 */
export default async function renewTokens(context, link) {
    const now = context.clock.now();
    const renewal = { id: randomUUID(), until: now + TURN_MS };
    const isStale = ({ tokens }) => tokens?.accessToken === link.tokens.accessToken;
    const current = await changeLink(context, link, (stored) =>
        isStale(stored) && !(stored.renewal?.until > now) ? { link: { renewal } } : null,
    );
    if (!current.tokens) throw new WatchError("expired");
    if (!isStale(current)) return current;
    if (current.renewal.id === renewal.id) return refresh(context, current);
    await sleep(POLL_MS);
    return renewTokens(context, link);
}
