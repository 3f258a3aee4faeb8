import { HttpsError } from "firebase-functions/v2/https";
import accountExists from "./accountExists.js";

const LARGEST_INPUT = 50_000;

/** The checks that every callable gets: a signed-in caller who still has an account, and well-formed input. */
export default async function runCallable(context, callable, { auth, data }) {
    if (!auth) throw new HttpsError("unauthenticated", "Sign in first.");
    const input = data ?? {};
    if (JSON.stringify(input).length > LARGEST_INPUT) throw new HttpsError("invalid-argument", "That is too long.");
    const parsed = callable.input.safeParse(input);
    if (!parsed.success) throw new HttpsError("invalid-argument", parsed.error.issues[0].message);
    if (!callable.withoutAccount && !(await accountExists(context.db, auth.uid))) {
        throw new HttpsError("permission-denied", "This account is not set up, or has been deleted.");
    }
    return (await callable.run(context, { uid: auth.uid, token: auth.token, input: parsed.data })) ?? null;
}
