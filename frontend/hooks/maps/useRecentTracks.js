import { useMemo } from "react";

import { ownTrackPath } from "../../../shared/activities/paths.js";
import { decodeTrack } from "../../../shared/geo/track.js";
import { latestTrackedActivities } from "../../../shared/queries/privacy.js";
import useQuery from "../data/useQuery.js";
import useSources from "../data/useSources.js";
import useAthlete from "../session/useAthlete.js";

/** The lines of the athlete's last few outings, newest first. */
export default function useRecentTracks() {
    const activities = useQuery(latestTrackedActivities({ uid: useAthlete().id }));
    const tracks = useSources(activities.data.map(({ id }) => ownTrackPath(id)));
    return useMemo(() => tracks.flatMap(({ data }) => (data ? decodeTrack(data.trackPolyline) : [])), [tracks]);
}
