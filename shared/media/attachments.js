// An activity lists its attachments by id, "photo-<uuid>" or "video-<uuid>", so rules and cards know their kinds.
import { activityPath } from "../activities/paths.js";
import { formatDuration } from "../units/format.js";

export const MOST = { photo: 10, video: 3 };
export const LONGEST_VIDEO_SEC = 60;
export const LARGEST_BYTES = 25_000_000;
// As base64, a chunk just fits in a document.
export const CHUNK_BYTES = 750_000;

export const NOUNS = { photo: "Photo", video: "Video" };
const EXTENSIONS = { photo: "jpg", video: "mp4" };

export const kindOf = (mediaId) => mediaId.split("-")[0];
export const ofKind = (mediaIds, kind) => mediaIds.filter((mediaId) => kindOf(mediaId) === kind);
export const extensionOf = (mediaId) => EXTENSIONS[kindOf(mediaId)];
export const chunkCount = (bytes) => Math.ceil(bytes / CHUNK_BYTES);

export const mediaPath = ({ activityId, mediaId }) => `${activityPath(activityId)}/media/${mediaId}`;
export const chunkPath = (attachment, index) => `${mediaPath(attachment)}/chunks/${index}`;

export const without = (mediaIds, others) => mediaIds.filter((mediaId) => !others.includes(mediaId));
export const changedList = (mediaIds, { added, removed }) => without([...new Set([...mediaIds, ...added])], removed);

/** Why a file cannot be attached, in words for the athlete. */
export class MediaRefusal extends Error {}

export function requireRoom(mediaIds, kind) {
    if (ofKind(mediaIds, kind).length < MOST[kind]) return;
    throw new MediaRefusal(`An activity holds at most ${MOST[kind]} ${kind}s.`);
}

/** A clip that a phone shows as 1:00 is allowed. */
export function requireShortEnough(durationSec) {
    if (Math.round(durationSec) <= LONGEST_VIDEO_SEC) return;
    throw new MediaRefusal(`It is ${formatDuration(durationSec)} long. Trim it to ${LONGEST_VIDEO_SEC} seconds.`);
}

export function requireSmallEnough(bytes) {
    if (bytes > LARGEST_BYTES) throw new MediaRefusal(`It is larger than ${LARGEST_BYTES / 1e6} MB, even compressed.`);
}

export function requireCleanable(isUnderstood) {
    if (!isUnderstood) throw new MediaRefusal("It is damaged, or in a format whose location cannot be removed.");
}
