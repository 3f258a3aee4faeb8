import { createHash, randomUUID } from "node:crypto";
import { Router, urlencoded } from "express";
import { accountNamed } from "./accounts.js";
import { addPast } from "./days.js";
import applyFault from "./applyFault.js";
import { CONSENT_PAGE, returnPage } from "./pages.js";
import { TOKEN_SECONDS, readToken, rotate, tokenPair } from "./tokens.js";

const challengeOf = (verifier = "") => createHash("sha256").update(verifier).digest("base64url");

export default function oauthRoutes(client) {
    const codes = new Map();

    function checkConsentRequest({ query }, response, next) {
        const isRegistered = query.client_id === client.id && query.redirect_uri === client.redirectUri;
        if (isRegistered && query.code_challenge_method === "S256") return next();
        return response.status(400).type("text").send("This client is not registered, or does not use PKCE.");
    }

    async function decide({ query, body }, response) {
        const account = accountNamed(query.login_hint ?? "guest");
        const answer = body.choice === "allow" ? { code: randomUUID() } : { error: "access_denied" };
        if (answer.code) codes.set(answer.code, { account, challenge: query.code_challenge });
        if (answer.code && body.withPast && account.changes.length + account.grants.size === 0) addPast(account);

        const callback = `${client.redirectUri}?${new URLSearchParams({ ...answer, state: query.state })}`;
        if (!query.relay) return response.redirect(callback);
        // A frame cannot follow a redirect to the app's scheme, nor a phone one to this computer's loopback address.
        const followed = await fetch(callback, { redirect: "manual" });
        const url = followed.headers.get("location");
        return url ? response.send(returnPage(url)) : response.type("text").send(await followed.text());
    }

    function checkClient({ body }, response, next) {
        if (body.client_id !== client.id || body.client_secret !== client.secret) {
            return response.status(401).json({ error: "invalid_client" });
        }
        Object.assign(response.locals, codes.get(body.code) ?? readToken(body.refresh_token ?? body.token));
        return next();
    }

    function redeem({ code, code_verifier: verifier, redirect_uri: redirectUri }, { account, challenge }) {
        const isValid = codes.delete(code) && challenge === challengeOf(verifier) && redirectUri === client.redirectUri;
        if (isValid) account.mustRefresh = false;
        return isValid ? tokenPair(account.id) : null;
    }

    function issueTokens({ body }, response) {
        const pair = body.grant_type === "refresh_token" ? rotate(response.locals) : redeem(body, response.locals);
        if (!pair) return response.status(400).json({ error: "invalid_grant" });
        return response.json({
            token_type: "Bearer",
            access_token: pair.accessToken,
            refresh_token: pair.refreshToken,
            expires_in: TOKEN_SECONDS,
        });
    }

    function revoke(request, response) {
        if (response.locals.grant) response.locals.grant.isRevoked = true;
        response.sendStatus(200);
    }

    return Router()
        .use(urlencoded())
        .get("/authorize", checkConsentRequest, (request, response) => response.send(CONSENT_PAGE))
        .post("/authorize", checkConsentRequest, decide)
        .post("/token", checkClient, applyFault, issueTokens)
        .post("/revoke", checkClient, applyFault, revoke);
}
