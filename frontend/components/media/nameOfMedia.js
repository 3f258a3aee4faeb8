import { kindOf, NOUNS, ofKind } from "../../../shared/media/attachments.js";

/** "Photo 2" or "Video 1", counted among its kind. */
export default function nameOfMedia(mediaIds, mediaId) {
    const kind = kindOf(mediaId);
    return `${NOUNS[kind]} ${ofKind(mediaIds, kind).indexOf(mediaId) + 1}`;
}
