import { beginConnecting } from "../../functions/src/watch/connect.js";
import requestSync from "../../functions/src/watch/requestSync.js";
import storeLink from "../../functions/src/watch/storeLink.js";
import { watchConnectionPath } from "../../shared/watch/connection.js";
import { TOKEN_SECONDS, tokenPair } from "../servers/watch/tokens.js";

/** Connects an athlete to the stand-in platform as a consent would, or reconnects them. */
export const connectWatch = (context, uid) =>
    storeLink(context, { uid, platformUserId: uid, tokens: { ...tokenPair(uid), lifetimeMs: TOKEN_SECONDS * 1000 } });

export default async function seed(context, { athlete, friends: [runner, cyclist] }) {
    await Promise.all(
        [athlete, runner, cyclist].map(async ({ id: uid }) => {
            await connectWatch(context, uid);
            await context.db.doc(watchConnectionPath(uid)).update({ lastSyncAt: context.clock.now() });
        }),
    );
    // What a webhook and an abandoned consent leave behind.
    await Promise.all([requestSync(context, athlete.id), beginConnecting(context, athlete.id)]);
}
