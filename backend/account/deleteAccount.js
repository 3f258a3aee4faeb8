import callFunction from "../data/callFunction.js";

/** Needs a sign-in within the last five minutes. The server finishes by itself once this resolves. */
export default function deleteAccount() {
    return callFunction("deleteAccount");
}
