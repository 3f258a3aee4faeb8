import { warn } from "firebase-functions/logger";
import { HttpsError } from "firebase-functions/v2/https";
import { z } from "zod/v3";
import { MINUTE_MS } from "../../../shared/time/days.js";
import catchUpWatch from "../coaching/catchUpWatch.js";
import accountExists from "../common/accountExists.js";
import readDocument from "../common/readDocument.js";
import { consentPath } from "./paths.js";
import requestSync from "./requestSync.js";
import storeLink from "./storeLink.js";

const CONSENT_MS = 15 * MINUTE_MS;

export const CONSENT_ANSWER = { state: z.string().min(1).max(200), code: z.string().min(1).max(4000) };
export const STALE_CONSENT_TEXT = "This request to connect a watch is no longer valid. Start again in Tercet.";

/** Resolves with the address of the platform's consent page. */
export async function beginConnecting({ db, clock, gateways }, uid) {
    if (!gateways.watch) throw new HttpsError("failed-precondition", "No watch platform is set up on this server.");
    const { url, ...consent } = await gateways.watch.newConsent();
    await db.runTransaction(async (transaction) => {
        if (!(await accountExists(db, uid, transaction))) return;
        transaction.set(db.doc(consentPath(uid)), { ...consent, expiresAt: clock.now() + CONSENT_MS });
    });
    return { url };
}

/** A state works once, and only for the athlete who began, so a consent link passed to another person connects nothing. */
const spendConsent = ({ db, clock }, uid, state) =>
    db.runTransaction(async (transaction) => {
        const consent = await readDocument(db, consentPath(uid), transaction);
        if (consent?.state !== state || consent.expiresAt <= clock.now()) {
            throw new HttpsError("permission-denied", STALE_CONSENT_TEXT);
        }
        transaction.delete(db.doc(consentPath(uid)));
        return consent;
    });

async function redeem(platform, code, verifier) {
    try {
        const tokens = await platform.redeemCode(code, verifier);
        return { tokens, platformUserId: await platform.readUserId(tokens.accessToken) };
    } catch (error) {
        warn(`Watch platform: ${error.message}`);
        throw new HttpsError("unavailable", "The watch platform did not complete the connection. Try again.");
    }
}

export async function finishConnecting(context, uid, { state, code }) {
    const { verifier } = await spendConsent(context, uid, state);
    await storeLink(context, { uid, ...(await redeem(context.gateways.watch, code, verifier)) });
    await requestSync(context, uid);
    await catchUpWatch(context, uid);
}
