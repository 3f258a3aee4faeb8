import * as oauth from "oauth4webapi";
import WatchError from "../WatchError.js";

const SCOPE = "activities:read health:read workouts:write";
const USUAL_LIFETIME_SEC = 3600;

const tokensOf = (answer, keptRefreshToken = null) => ({
    accessToken: answer.access_token,
    refreshToken: answer.refresh_token ?? keptRefreshToken,
    lifetimeMs: (answer.expires_in ?? USUAL_LIFETIME_SEC) * 1000,
});

/** OAuth 2.0's authorization-code flow with PKCE, as a confidential client. */
export default function createOAuthClient({ address, clientId, clientSecret, redirectUri }, options) {
    const server = {
        issuer: address,
        authorization_endpoint: `${address}/oauth/authorize`,
        token_endpoint: `${address}/oauth/token`,
        revocation_endpoint: `${address}/oauth/revoke`,
    };
    const client = { client_id: clientId };
    const asClient = [server, client, oauth.ClientSecretPost(clientSecret)];

    return {
        async newConsent() {
            const [state, verifier] = [oauth.generateRandomState(), oauth.generateRandomCodeVerifier()];
            const query = new URLSearchParams({
                response_type: "code",
                client_id: clientId,
                redirect_uri: redirectUri,
                scope: SCOPE,
                state,
                code_challenge: await oauth.calculatePKCECodeChallenge(verifier),
                code_challenge_method: "S256",
            });
            return { state, verifier, url: `${server.authorization_endpoint}?${query}` };
        },

        async redeemCode(code, verifier) {
            const answer = oauth.validateAuthResponse(server, client, new URLSearchParams({ code }));
            const sent = oauth.authorizationCodeGrantRequest(...asClient, answer, redirectUri, verifier, options);
            return tokensOf(await oauth.processAuthorizationCodeResponse(server, client, await sent));
        },

        async refresh({ refreshToken }) {
            if (!refreshToken) throw new WatchError("expired");
            const response = await oauth.refreshTokenGrantRequest(...asClient, refreshToken, options);
            try {
                return tokensOf(await oauth.processRefreshTokenResponse(server, client, response), refreshToken);
            } catch (error) {
                // Any other refusal, such as a wrong client secret, is not one that the athlete can mend.
                throw error.error === "invalid_grant" ? new WatchError("expired") : error;
            }
        },

        async revoke({ refreshToken, accessToken }) {
            const response = await oauth.revocationRequest(...asClient, refreshToken ?? accessToken, options);
            await oauth.processRevocationResponse(response);
        },
    };
}
