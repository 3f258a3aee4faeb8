import { httpsCallable } from "firebase/functions";
import { connection } from "../connection.js";
import { connectivity, isOnline } from "./connectivity.js";
import { OFFLINE_TEXT, plainError } from "./plainError.js";

export default async function callFunction(name, input = {}, { timeout } = {}) {
    try {
        const { data } = await httpsCallable(connection.functions, `tercet-${name}`, { timeout })(input);
        return data;
    } catch (error) {
        if (error.details?.plain) throw plainError(error, error.details.plain);
        throw plainError(error, isOnline(connectivity.getState()) ? undefined : OFFLINE_TEXT);
    }
}
