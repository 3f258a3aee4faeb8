export const OFFLINE_TEXT = "No connection. Try again when you are back online.";

const TEXTS = {
    unavailable: OFFLINE_TEXT,
    "permission-denied": "You don't have access to this.",
    "deadline-exceeded": "The server took too long. Try again.",
};

/** A Firebase error with words fit for a toast. Its `code` loses the service's prefix. */
export function plainError(error, message) {
    const code = error.code?.split("/").at(-1);
    const text = message ?? TEXTS[code] ?? "Something went wrong. Try again.";
    return Object.assign(new Error(text, { cause: error }), { code, details: error.details });
}

export function throwPlainError(error) {
    throw plainError(error);
}
