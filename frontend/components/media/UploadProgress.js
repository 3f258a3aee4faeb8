import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { unsentMediaIds, uploadProgress } from "../../../backend/media/uploads.js";
import { outbox } from "../../../backend/outbox/outbox.js";
import { sum } from "../../../shared/arithmetic.js";
import useOnline from "../../hooks/session/useOnline.js";
import { navigationRef } from "../../navigation/navigationRef.js";
import Banner from "../common/Banner.js";
import ProgressBar from "../charts/ProgressBar.js";

const REVIEW = { label: "Review", onPress: () => navigationRef.navigate("Outbox") };

/** How far this phone has come with sending these attachments; nothing once the server has them all. */
export default function UploadProgress({ mediaIds, style }) {
    const online = useOnline();
    const among = (entries) => unsentMediaIds({ entries }).filter((mediaId) => mediaIds.includes(mediaId));
    const unsent = useStore(
        outbox,
        useShallow(({ entries }) => among(entries)),
    );
    const isRefused = useStore(outbox, ({ entries }) => among(entries.filter(({ refusal }) => refusal)).length > 0);
    const left = useStore(uploadProgress, (sent) => sum(unsent, (mediaId) => 1 - (sent[mediaId] ?? 0)));

    if (unsent.length === 0) return null;
    if (isRefused)
        return <Banner tone="danger" message="An upload did not go through." action={REVIEW} style={style} />;
    return (
        <ProgressBar
            label={online ? "Uploading" : "Uploads when you are back online"}
            value={`${mediaIds.length - unsent.length} of ${mediaIds.length} sent`}
            share={1 - left / mediaIds.length}
            color={online ? "primary" : "warning"}
            height={4}
            style={style}
        />
    );
}
