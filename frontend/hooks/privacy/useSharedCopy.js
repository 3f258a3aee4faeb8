import { cutStamp, isCutFor, sharedCopyPath } from "../../../shared/privacy/sharedCopies.js";
import useDocument from "../data/useDocument.js";
import useRetryWhile from "../data/useRetryWhile.js";
import useAthlete from "../session/useAthlete.js";
import usePrivacyZones from "./usePrivacyZones.js";

/** One of the copies that the server cuts for others. It is "notReady" while missing, refused or out of date. */
export default function useSharedCopy(activity, name) {
    const isOwner = activity?.ownerId === useAthlete().id;
    const zones = usePrivacyZones(isOwner);
    const copy = useDocument(activity ? sharedCopyPath(activity.id, name) : null);
    // A refused listener is dead, and nothing tells a viewer when the new cut is ready.
    useRetryWhile(copy.status === "denied", copy.retry);

    if (!activity || !["ready", "denied"].includes(copy.status)) return copy;
    if (zones.status !== "ready") return { ...copy, status: zones.status, data: null };
    // The owner's phone may know of a change to the zones that the server has not heard of yet.
    const stamp = cutStamp(activity, isOwner ? zones.data : { revision: copy.data?.zonesRevision });
    return isCutFor(copy.data, stamp) ? copy : { ...copy, status: "notReady", data: null };
}
