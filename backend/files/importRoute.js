import { routesOfLength } from "../../shared/queries/files.js";
import { routesPage } from "../../shared/queries/routes.js";
import { routeShape } from "../../shared/routes/routeShape.js";
import saveRoute from "../routes/saveRoute.js";
import rowsKnownNow from "./rowsKnownNow.js";

/** Saves a file's route and resolves with its id, or with null if the athlete has one along the same line. */
export default async function importRoute(route, { uid, importId }) {
    const { distanceM, trackPolyline } = routeShape(route.points);
    const similar = await rowsKnownNow(routesOfLength({ uid, distanceM }), routesPage({ uid }));
    const isKnown = similar.some((other) => other.trackPolyline === trackPolyline);
    return isKnown ? null : saveRoute({ ...route, source: "file", importId });
}
