import { useMemo } from "react";

import { decodeTrack } from "../../../shared/geo/track.js";

export default function useDecodedTrack(trackPolyline) {
    return useMemo(() => decodeTrack(trackPolyline), [trackPolyline]);
}
