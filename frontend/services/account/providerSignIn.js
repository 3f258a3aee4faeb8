import { AuthRequest, exchangeCodeAsync, fetchDiscoveryAsync } from "expo-auth-session";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { Platform } from "react-native";

// Expo fills these in at build time, and only where the whole name is written out.
const providerId = process.env.EXPO_PUBLIC_SIGN_IN_PROVIDER_ID;
const label = process.env.EXPO_PUBLIC_SIGN_IN_LABEL || providerId;
const issuer = process.env.EXPO_PUBLIC_SIGN_IN_ISSUER;
const authorizationEndpoint = process.env.EXPO_PUBLIC_SIGN_IN_AUTHORIZATION_ENDPOINT;
const tokenEndpoint = process.env.EXPO_PUBLIC_SIGN_IN_TOKEN_ENDPOINT;
const redirectUri = process.env.EXPO_PUBLIC_SIGN_IN_REDIRECT_URI || "tercet://oauthredirect";
const clientId = Platform.select({
    ios: process.env.EXPO_PUBLIC_SIGN_IN_CLIENT_ID_IOS,
    android: process.env.EXPO_PUBLIC_SIGN_IN_CLIENT_ID_ANDROID,
});

/** The authorization-code flow with PKCE, in expo-web-browser's auth session. Resolves to null if the user backs out. */
async function authorize() {
    const discovery = issuer ? await fetchDiscoveryAsync(issuer) : { authorizationEndpoint, tokenEndpoint };
    // Firebase hashes the raw nonce and compares it with the one in the ID token.
    const rawNonce = randomUUID();
    const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
    const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ["openid", "email", "profile"],
        extraParams: { nonce },
    });

    const result = await request.promptAsync(discovery);
    if (result.type === "error" && result.error.code !== "access_denied") throw result.error;
    if (result.type !== "success") return null;

    const { idToken, accessToken } = await exchangeCodeAsync(
        { clientId, redirectUri, code: result.params.code, extraParams: { code_verifier: request.codeVerifier } },
        discovery,
    );
    return idToken ? { providerId, idToken, rawNonce } : { providerId, accessToken };
}

const isConfigured = providerId && clientId && (issuer || (authorizationEndpoint && tokenEndpoint));

export default isConfigured ? { label, authorize } : null;
