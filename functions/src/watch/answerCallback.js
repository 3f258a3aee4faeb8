import { z } from "zod/v3";
import { consentsWithState } from "../../../shared/queries/watch.js";
import { RETURN_URL } from "../../../shared/watch/connection.js";
import readRows from "../common/readRows.js";
import { CONSENT_ANSWER, STALE_CONSENT_TEXT } from "./connect.js";

const callbackQuery = z.object({ ...CONSENT_ANSWER, error: z.string().max(200) }).partial({ code: true, error: true });

/**
 * Passes the platform's answer on to the app, and connects nothing itself: whoever consented in this browser need not
 * be the one who began.
 */
export default async function answerCallback({ db, clock }, request, response) {
    const { data: answer } = callbackQuery.safeParse(request.query);
    const [consent] = answer ? await readRows(db, consentsWithState(answer)) : [];
    response.set("cache-control", "no-store");
    if (consent?.expiresAt > clock.now()) response.redirect(`${RETURN_URL}?${new URLSearchParams(answer)}`);
    else response.status(400).type("text").send(STALE_CONSENT_TEXT);
}
