import { EmailAuthProvider, reauthenticateWithCredential } from "firebase/auth";
import { connection } from "../connection.js";
import { throwAuthError } from "./authError.js";
import { PROVIDER_REFUSAL, providerCredential } from "./providerCredential.js";

/** Renews the sign-in with a `password` or a provider's `grant`. */
export default async function reauthenticate({ password, grant }) {
    await connection.auth.authStateReady();
    const user = connection.auth.currentUser;
    const credential = grant ? providerCredential(grant) : EmailAuthProvider.credential(user.email, password);
    await reauthenticateWithCredential(user, credential).catch(
        throwAuthError(grant ? PROVIDER_REFUSAL : "Wrong password."),
    );
}
