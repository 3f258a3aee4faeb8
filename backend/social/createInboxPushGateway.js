import { inboxItems } from "../../shared/queries/social.js";
import { connection } from "../connection.js";
import watchSource from "../data/watchSource.js";

const WATCHED_ITEMS = 3;

/**
 * The `PushGateway` that needs no vendor: while the app is open, each new inbox item is a message
 * `{ title, body, route }`. `register()` and `onMessage(listener)` each return the function that undoes them.
 */
export default function createInboxPushGateway() {
    const listeners = new Set();

    function deliver({ actorName, text, quote, route }) {
        listeners.forEach((listener) => listener({ title: `${actorName} ${text}`, body: quote, route }));
    }

    return {
        register() {
            // What is there at the first answer is old news.
            let heardUpTo = null;
            return watchSource(inboxItems({ uid: connection.uid, limit: WATCHED_ITEMS }), (items) => {
                const fresh = items.filter(({ createdAt }) => heardUpTo !== null && createdAt > heardUpTo);
                heardUpTo = Math.max(heardUpTo ?? 0, items[0]?.createdAt ?? 0);
                fresh.reverse().forEach(deliver);
            });
        },
        onMessage(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
