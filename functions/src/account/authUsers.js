/** For `.catch`: a user who no longer exists becomes null, and any other failure stays one. */
export function unlessUserIsGone(error) {
    if (error.code !== "auth/user-not-found") throw error;
    return null;
}
