import { useMemo } from "react";

import { ownTrackPath } from "../../../shared/activities/paths.js";
import { decodeLegs } from "../../../shared/geo/track.js";
import { sportColors } from "../../theme/index.js";
import useDocument from "../data/useDocument.js";
import useAthlete from "../session/useAthlete.js";
import useSharedCopy from "./useSharedCopy.js";

function colouredTrack(trackPolyline, legSports, leg) {
    const legs = decodeLegs(trackPolyline ?? "").map((lines, order) => (leg === null || leg === order ? lines : []));
    const sports = legSports.split(" ");
    const color = legs.flatMap((lines, order) => lines.map(() => sportColors[sports[order] ?? "other"]));
    return { track: legs.flat(), color };
}

/**
 * `{ status, track, color, isWhole, retry }`: the full track for its owner, and the cut one for others or with
 * `asOthers`; of one `leg`, if given its order. `color` has a colour for each line. `track` is empty unless `status` is
 * "ready"; the others are "none", "hidden", "notReady", "loading", "offline" and "error".
 */
export default function useActivityTrack(activity, { asOthers = false, leg = null } = {}) {
    const isWhole = activity.ownerId === useAthlete().id && !asOthers;
    const isShared = activity.hasTrack && !activity.hideMap;
    const own = useDocument(isWhole && activity.hasTrack ? ownTrackPath(activity.id) : null);
    const shared = useSharedCopy(!isWhole && isShared ? activity : null, "track");
    const { data, status, retry } = isWhole ? own : shared;

    const trackPolyline = data?.trackPolyline;
    const legSports = activity.legs.map((leg) => leg.sport).join(" ");
    const drawing = useMemo(() => colouredTrack(trackPolyline, legSports, leg), [trackPolyline, legSports, leg]);

    const result = { ...drawing, isWhole, retry };
    if (!activity.hasTrack) return { ...result, status: "none" };
    if (status !== "ready" || drawing.track.length > 0) return { ...result, status };
    // A track that lies wholly inside a zone looks like any other hidden map.
    return { ...result, status: isWhole ? "none" : "hidden" };
}
