import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import domains from "./domains.js";

/** What every handler works with. `setting(name)` gives one of the operator's settings, for the gateways. */
export default function createContext(app, setting) {
    return {
        db: getFirestore(app),
        auth: getAuth(app),
        clock: { now: () => Date.now() },
        gateways: Object.assign({}, ...domains.map((domain) => domain.gateways?.(setting))),
    };
}
