import { useState } from "react";

import { ofKind } from "../../../shared/media/attachments.js";
import useActivityTrack from "../privacy/useActivityTrack.js";
import useMediaFile from "./useMediaFile.js";
import useMediaRecord from "./useMediaRecord.js";

/** The layouts that suit an activity, the chosen one, and what it shows. The track is always the one cut for others. */
export default function useStory(activity) {
    const cut = useActivityTrack(activity, { asOthers: true });
    const photoIds = ofKind(activity.media, "photo");
    const layouts = [
        activity.isMultisport && { value: "splits", label: "Splits" },
        !["none", "hidden"].includes(cut.status) && { value: "route", label: "Route" },
        photoIds.length > 0 && { value: "photo", label: "Photo" },
        { value: "figures", label: "Figures" },
    ].filter(Boolean);
    const [chosen, chooseLayout] = useState(null);
    const { value: layout } = layouts.find(({ value }) => value === chosen) ?? layouts[0];

    const [turns, setTurns] = useState(0);
    const mediaId = layout === "photo" ? photoIds[turns % photoIds.length] : null;
    const record = useMediaRecord({ activityId: activity.id, mediaId });
    const file = useMediaFile({ activityId: activity.id, mediaId }, record.data);

    return {
        layouts,
        layout,
        chooseLayout,
        cut,
        photo: record.data ? file : record,
        nextPhoto: layout === "photo" && photoIds.length > 1 ? () => setTurns(turns + 1) : null,
    };
}
