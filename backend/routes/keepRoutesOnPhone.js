import { routesPage } from "../../shared/queries/routes.js";
import { connection } from "../connection.js";
import { openSource } from "../data/liveSources.js";

/** Keeps the stored copy fresh, so that routes are there at a trailhead even if their list was never opened. */
export default function keepRoutesOnPhone() {
    return openSource(routesPage({ uid: connection.uid }));
}
