import { OFFLINE_TEXT, plainError } from "../data/plainError.js";

const WRONG_DETAILS = "Wrong e-mail or password.";

const TEXTS = {
    "auth/invalid-credential": WRONG_DETAILS,
    "auth/wrong-password": WRONG_DETAILS,
    "auth/user-not-found": WRONG_DETAILS,
    "auth/invalid-email": "That is not a valid e-mail address.",
    "auth/email-already-in-use": "This e-mail already has an account. Sign in, or reset its password.",
    "auth/account-exists-with-different-credential": "This e-mail already has an account. Sign in with its password.",
    "auth/weak-password": "Choose a longer password.",
    "auth/password-does-not-meet-requirements": "Choose a longer password with capitals, digits and symbols.",
    "auth/user-disabled": "This account has been disabled.",
    "auth/user-mismatch": "That is a different account from the one signed in here.",
    "auth/too-many-requests": "Too many tries. Wait a few minutes, or reset your password.",
    "auth/operation-not-allowed": "This way of signing in is not available.",
    "auth/network-request-failed": OFFLINE_TEXT,
};

/** For `.catch`: rethrows in plain words. `refusal` says what a refused credential means for this call. */
export const throwAuthError =
    (refusal = WRONG_DETAILS) =>
    (error) => {
        const text = TEXTS[error.code];
        throw plainError(error, text === WRONG_DETAILS ? refusal : text);
    };
