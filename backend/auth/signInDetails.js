import { EmailAuthProvider } from "firebase/auth";
import { connection } from "../connection.js";

/** What the sign-in itself knows: the name that a provider gave, and whether there is a password. */
export default async function signInDetails() {
    await connection.auth.authStateReady();
    const { displayName, providerData = [] } = connection.auth.currentUser ?? {};
    return {
        displayName: displayName ?? "",
        hasPassword: providerData.some(({ providerId }) => providerId === EmailAuthProvider.PROVIDER_ID),
    };
}
