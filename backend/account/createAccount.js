import callFunction from "../data/callFunction.js";

/** Takes the fields of `newAthleteSchema`. A taken handle fails with the code "already-exists". */
export default function createAccount(athlete) {
    return callFunction("createAccount", athlete);
}
