import { openAuthSessionAsync } from "expo-web-browser";
import { RETURN_URL } from "../../../shared/watch/connection.js";

/** Shows the platform's consent page. Resolves with the address at which it ended, or null if the athlete closed it. */
export default async function askConsent(url) {
    const result = await openAuthSessionAsync(url, RETURN_URL);
    return result.type === "success" ? result.url : null;
}
