import activityDocuments from "../../../shared/activities/activityDocuments.js";
import { chunkPath, mediaPath } from "../../../shared/media/attachments.js";
import { ATHLETE, typedDraft } from "../../support/drafts.js";

const attachment = { activityId: "owner_run", mediaId: `video-${"0".repeat(36)}` };
const [activity] = activityDocuments({
    id: attachment.activityId,
    draft: typedDraft("running", { elapsedSec: 600 }),
    athlete: ATHLETE,
    fields: { media: [attachment.mediaId] },
    now: 5,
});

const ACCESS = {
    needs: { [activity.path]: activity.data },
    get: ["owner", "follower", "coach"],
    create: ["owner"],
    update: ["owner"],
};

export default [
    {
        ...ACCESS,
        path: mediaPath(attachment),
        data: { kind: "video", bytes: 25_000_000, durationSec: 60, poster: "data:image/jpeg;base64,AAAA" },
        forged: [
            { kind: "photo", durationSec: null },
            { bytes: 25_000_001 },
            { durationSec: 61 },
            { poster: "https://tercet.example/pixel.jpg" },
        ],
    },
    { ...ACCESS, path: chunkPath(attachment, 33), data: { data: "AAAA" }, forged: [{ data: "" }, { data: 7 }] },
];
