import useActivityTrack from "../../hooks/privacy/useActivityTrack.js";
import TrackPicture from "../maps/TrackPicture.js";
import TrackNotice from "./TrackNotice.js";

/** As much of an activity's track as the viewer may see, as a still picture that fills its parent. */
export default function ActivityPicture({ activity }) {
    const { status, track, color, isWhole } = useActivityTrack(activity);
    if (status !== "ready") return <TrackNotice status={status} brief />;
    return <TrackPicture track={track} color={color} ends={isWhole} />;
}
