import { editLogEntry } from "../outbox/logEntries.js";

export default function editRoute(route, changes) {
    return editLogEntry("routes", route, changes, `Route “${route.name}”`);
}
