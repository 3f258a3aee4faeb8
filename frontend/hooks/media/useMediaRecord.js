import { loadMediaRecord } from "../../../backend/media/loadMedia.js";
import useRetryWhile from "../data/useRetryWhile.js";
import useLoad from "../data/useLoad.js";

/** An attachment's kind, size, duration and poster. It is "ready" without data while its owner is still uploading. */
export default function useMediaRecord(attachment) {
    const result = useLoad(attachment.mediaId, () => loadMediaRecord(attachment));
    useRetryWhile(!result.data && ["ready", "error"].includes(result.status), result.retry);
    return result;
}
