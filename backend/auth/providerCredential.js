import { OAuthProvider } from "firebase/auth";

export const PROVIDER_REFUSAL = "That sign-in was not accepted. Try again, or use your e-mail and password.";

/** The Firebase credential for a grant from the `providerSignIn` service. */
export const providerCredential = ({ providerId, ...tokens }) => new OAuthProvider(providerId).credential(tokens);
