// The real adapter and expo-auth-session, with the browser, the provider and the phone's crypto played by the test.
import { createHash } from "node:crypto";
import { openAuthSessionAsync } from "expo-web-browser";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-crypto", () => {
    const crypto = require("node:crypto");
    return {
        ...jest.requireActual("expo-crypto"),
        randomUUID: crypto.randomUUID,
        getRandomValues: crypto.randomFillSync,
        digestStringAsync: async (_algorithm, text, { encoding = "hex" } = {}) =>
            crypto.createHash("sha256").update(text).digest(encoding),
    };
});

const ISSUER = "https://id.example";
const DISCOVERY = { authorization_endpoint: `${ISSUER}/authorize`, token_endpoint: `${ISSUER}/token` };
const TOKENS = { access_token: "access", id_token: "identity" };

Object.assign(process.env, {
    EXPO_PUBLIC_SIGN_IN_PROVIDER_ID: "google.com",
    EXPO_PUBLIC_SIGN_IN_ISSUER: ISSUER,
    EXPO_PUBLIC_SIGN_IN_CLIENT_ID_IOS: "client",
});
const provider = require("../../frontend/services/account/providerSignIn.js").default;

const sha256 = (text, encoding) => createHash("sha256").update(text).digest(encoding);
const paramsOf = (query) => Object.fromEntries(new URLSearchParams(query.split("?").at(-1)));

const redirectWith = (query, state) =>
    openAuthSessionAsync.mockImplementation(async (url, redirectUri) => ({
        type: "success",
        url: `${redirectUri}?${query}&state=${state ?? paramsOf(url).state}`,
    }));

beforeEach(() => {
    globalThis.fetch = jest.fn(async (url) => ({
        headers: new Map(),
        json: async () => (url === DISCOVERY.token_endpoint ? TOKENS : DISCOVERY),
    }));
});

test("the code is exchanged with its PKCE verifier, and the provider sees only the nonce's hash", async () => {
    redirectWith("code=granted");
    const grant = await provider.authorize();

    const asked = paramsOf(openAuthSessionAsync.mock.lastCall[0]);
    const exchanged = paramsOf(fetch.mock.lastCall[1].body);
    expect(grant).toMatchObject({ providerId: "google.com", idToken: "identity" });
    expect(exchanged).toMatchObject({ code: "granted", client_id: "client", redirect_uri: asked.redirect_uri });
    expect(asked.code_challenge).toBe(sha256(exchanged.code_verifier, "base64url"));
    expect(asked.nonce).toBe(sha256(grant.rawNonce, "hex"));
});

test("closing the browser or refusing consent is not a failure", async () => {
    openAuthSessionAsync.mockResolvedValue({ type: "cancel" });
    expect(await provider.authorize()).toBeNull();
    redirectWith("error=access_denied");
    expect(await provider.authorize()).toBeNull();
});

test("an answer to another request is refused", async () => {
    redirectWith("code=granted", "another");
    await expect(provider.authorize()).rejects.toMatchObject({ code: "state_mismatch" });
});
