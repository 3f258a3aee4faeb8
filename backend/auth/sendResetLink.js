import { sendPasswordResetEmail } from "firebase/auth";
import { connection } from "../connection.js";
import { throwAuthError } from "./authError.js";

/** Succeeds for an unknown address too, so that the form does not tell who has an account. */
export default async function sendResetLink(email) {
    try {
        await sendPasswordResetEmail(connection.auth, email);
    } catch (error) {
        if (error.code !== "auth/user-not-found") throwAuthError()(error);
    }
}
