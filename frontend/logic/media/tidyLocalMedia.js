import localMedia from "../../../backend/media/localMedia.js";
import { removeAbandonedMedia } from "../../../backend/media/uploads.js";

/** Downloads go at sign-out. Uploads wait, like the rest of the outbox, for their owner's next sign-in. */
export default function tidyLocalMedia() {
    removeAbandonedMedia();
    return localMedia().removeDownloads;
}
