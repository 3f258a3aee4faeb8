import { connection } from "../connection.js";
import { openSource } from "../data/liveSources.js";

/**
 * A session worker that keeps small sources live, so that they are there without signal even if no screen has asked
 * for them. Each is a function from `{ uid }` to a query or a document path.
 */
export default function keepOnPhone(...sources) {
    return () => {
        const releases = sources.map((sourceOf) => openSource(sourceOf({ uid: connection.uid })));
        return () => releases.forEach((release) => release());
    };
}
