import { signInWithCredential } from "firebase/auth";
import { connection } from "../connection.js";
import { throwAuthError } from "./authError.js";
import { PROVIDER_REFUSAL, providerCredential } from "./providerCredential.js";

export default function signInWithProvider(grant) {
    return signInWithCredential(connection.auth, providerCredential(grant)).catch(throwAuthError(PROVIDER_REFUSAL));
}
