import { overlayRows } from "../../shared/data/overlayWrites.js";
import { connectivity, isOnline } from "../data/connectivity.js";
import fetchRows from "../data/fetchRows.js";
import { keyOf, liveSources } from "../data/liveSources.js";
import { outbox } from "../outbox/outbox.js";

/** The rows of `spec` with those in the outbox. Without the server, the open list `keptSpec` stands in for it. */
export default async function rowsKnownNow(spec, keptSpec) {
    const { writes } = outbox.getState();
    const onPhone = liveSources.getState()[keyOf(keptSpec)]?.data ?? [];
    const stored = isOnline(connectivity.getState()) ? await fetchRows(spec).catch(() => onPhone) : onPhone;
    return overlayRows(spec, stored, writes);
}
