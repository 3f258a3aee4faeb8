import { MAX_ROUTE_NAME_LENGTH, routeShape } from "../../shared/routes/routeShape.js";
import { clipped } from "../../shared/text/clipped.js";
import { connection } from "../connection.js";
import { saveLogEntry } from "../outbox/logEntries.js";

/** Stores a new route and resolves to its id. `source` is "drawn", "activity" or "file". */
export default async function saveRoute({ name, sport = null, points, source, importId = null }) {
    const route = {
        name: clipped(name?.trim() || "Route", MAX_ROUTE_NAME_LENGTH),
        sport,
        source,
        importId,
        ...routeShape(points),
        createdAt: Math.round(connection.clock.now()),
    };
    return saveLogEntry("routes", route, `Route “${route.name}”`);
}
