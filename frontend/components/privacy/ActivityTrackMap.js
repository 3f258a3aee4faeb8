import { useMemo } from "react";

import { regionOf } from "../../../shared/geo/region.js";
import usePrivacyZones from "../../hooks/privacy/usePrivacyZones.js";
import TrackMap from "../maps/TrackMap.js";
import TrackNotice from "./TrackNotice.js";

/** The map of a `shown` result of useActivityTrack. Only the whole track has a start, a finish and the zones. */
export default function ActivityTrackMap({ shown: { status, track, color, isWhole }, style, ...mapProps }) {
    const { zones } = usePrivacyZones(isWhole);
    const region = useMemo(() => regionOf(track), [track]);
    if (status !== "ready") return <TrackNotice status={status} style={style} />;
    return (
        <TrackMap
            label="Map of the activity"
            track={track}
            color={color}
            ends={isWhole}
            circles={zones}
            focus={region}
            style={style}
            {...mapProps}
        />
    );
}
