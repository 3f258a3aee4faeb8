import { currentAthlete } from "../../../frontend/state/sessionStore.js";
import { PLATFORM_NAME } from "../../servers/watch/remote.js";

/** The app's side of the stand-in platform on `host`, where every athlete is already signed in to an account of their own. */
export default function standInPlatform(host, askConsent) {
    return {
        name: PLATFORM_NAME,
        askConsent: (url) => askConsent(`${url.replace("127.0.0.1", host)}&relay=1&login_hint=${currentAthlete().id}`),
    };
}
