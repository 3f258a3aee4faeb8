import { onDocumentWritten } from "firebase-functions/v2/firestore";
import { HttpsError, onCall, onRequest } from "firebase-functions/v2/https";
import runCallable from "./common/runCallable.js";
import domains from "./domains.js";
import sharedTriggers from "./sharedTriggers.js";

const collect = (kind) => Object.assign({}, ...domains.map((domain) => domain[kind]));
const mapValues = (table, change) =>
    Object.fromEntries(Object.entries(table).map(([name, row]) => [name, change(row)]));

export const CALLABLES = collect("callables");
export const TRIGGERS = { ...sharedTriggers, ...collect("triggers") };

// The app shows only what is marked `plain`; the SDK's own messages are not meant for people.
function markPlain(error) {
    if (!(error instanceof HttpsError)) throw error;
    throw new HttpsError(error.code, error.message, { ...error.details, plain: error.message });
}

/** Every Cloud Function, by name. `context` is `{ db, auth, clock, gateways }`, built by an entry point. */
export default function createFunctions(context, triggers = TRIGGERS) {
    return {
        ...mapValues(CALLABLES, (callable) =>
            onCall({ ...callable.options }, (request) => runCallable(context, callable, request).catch(markPlain)),
        ),
        ...mapValues(triggers, ({ document, options, run }) =>
            onDocumentWritten({ document, retry: true, ...options }, async ({ params, data }) => {
                const [before, after] = [data.before.data() ?? null, data.after.data() ?? null];
                if (before || after) await run(context, { params, before, after });
            }),
        ),
        ...mapValues(collect("requests"), (handle) =>
            onRequest((request, response) => handle(context, request, response)),
        ),
    };
}
