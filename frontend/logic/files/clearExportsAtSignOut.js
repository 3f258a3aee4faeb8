import { getServices } from "../../state/services.js";

/** Shared files stay in the cache for the app that receives them, but not past their athlete's session. */
export default function clearExportsAtSignOut() {
    return () => getServices().sharing.clear();
}
