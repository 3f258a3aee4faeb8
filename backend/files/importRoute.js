import { overlayRows } from "../../shared/data/overlayWrites.js";
import { routesOfLength } from "../../shared/queries/files.js";
import { routesPage } from "../../shared/queries/routes.js";
import { routeShape } from "../../shared/routes/routeShape.js";
import { connectivity, isOnline } from "../data/connectivity.js";
import fetchRows from "../data/fetchRows.js";
import { keyOf, liveSources } from "../data/liveSources.js";
import { outbox } from "../outbox/outbox.js";
import saveRoute from "../routes/saveRoute.js";

async function similarRoutes(uid, { distanceM }) {
    const spec = routesOfLength({ uid, distanceM });
    const { writes } = outbox.getState();
    const onPhone = liveSources.getState()[keyOf(routesPage({ uid }))]?.data ?? [];
    const stored = isOnline(connectivity.getState()) ? await fetchRows(spec).catch(() => onPhone) : onPhone;
    return overlayRows(spec, stored, writes);
}

/** Saves a file's route and resolves with its id, or with null if the athlete has one along the same line. */
export default async function importRoute(route, { uid, importId }) {
    const shape = routeShape(route.points);
    const isKnown = (await similarRoutes(uid, shape)).some((other) => other.trackPolyline === shape.trackPolyline);
    return isKnown ? null : saveRoute({ ...route, source: "file", importId });
}
