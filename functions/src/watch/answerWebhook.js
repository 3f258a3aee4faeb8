import { linksOfPlatformUser } from "../../../shared/queries/watch.js";
import readRows from "../common/readRows.js";
import requestSync from "./requestSync.js";

/** A webhook only says whose data changed. The data itself is always fetched with that athlete's own token. */
export default async function answerWebhook(context, request, response) {
    const webhook = context.gateways.watch?.readWebhook(request, context.clock.now());
    if (!webhook) return void response.sendStatus(401);
    const { platformUserId, ...delivery } = webhook;
    const links = await readRows(context.db, linksOfPlatformUser({ platformUserId }));
    for (const { id: uid, tokens } of links) if (tokens) await requestSync(context, uid, delivery);
    response.sendStatus(204);
}
