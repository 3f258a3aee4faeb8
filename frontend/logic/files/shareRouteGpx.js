import { writeRouteGpx } from "../../../shared/files/gpx/writeGpx.js";
import shareBytes from "./shareBytes.js";

/** Opens the share sheet with a route, `{ name, sport, points }`, as a GPX file. */
export default function shareRouteGpx(route) {
    return shareBytes(route.name, "gpx", writeRouteGpx(route));
}
