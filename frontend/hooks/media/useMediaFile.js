import { useState } from "react";

import { loadMediaFile } from "../../../backend/media/loadMedia.js";
import useLoad from "../data/useLoad.js";

/** The address of a whole photo or video, once its `record` is known. `share` is how much of it has come. */
export default function useMediaFile(attachment, record) {
    const [share, setShare] = useState(null);
    const result = useLoad(record ? attachment.mediaId : null, (signal) =>
        loadMediaFile(attachment, record, { signal, onProgress: setShare }).finally(() => setShare(null)),
    );
    return share === null || result.data ? { ...result, share: 0 } : { ...result, status: "loading", share };
}
