import { useEffect, useRef, useState } from "react";

import localMedia from "../../../backend/media/localMedia.js";
import { unsentMediaIds } from "../../../backend/media/uploads.js";
import { outbox } from "../../../backend/outbox/outbox.js";
import { MOST, without } from "../../../shared/media/attachments.js";
import attachPicked from "../../logic/media/attachPicked.js";
import { getServices } from "../../state/services.js";
import useAction from "../useAction.js";

/** Adds to and removes from a form's `media`. `share` is how far the picked files are prepared, or null. */
export default function useAttaching({ getValues, setValue }) {
    const [share, setShare] = useState(null);
    const [refusals, setRefusals] = useState([]);
    const preparing = useRef(null);
    useEffect(() => () => preparing.current?.abort(), []);

    const attached = () => getValues("media");
    const change = (mediaIds) => setValue("media", mediaIds, { shouldDirty: true });

    const add = useAction(
        async () => {
            preparing.current = new AbortController();
            const picked = await getServices().library.pick(MOST.photo + MOST.video - attached().length);
            const onAttached = (mediaId) => change([...attached(), mediaId]);
            const options = { attached, onAttached, onProgress: setShare, signal: preparing.current.signal };
            setRefusals([]);
            setRefusals(await attachPicked(picked, options).finally(() => setShare(null)));
        },
        { onError: () => setRefusals(["That could not be opened as a photo or a video."]) },
    );

    function remove(mediaId) {
        setRefusals([]);
        change(without(attached(), [mediaId]));
        // One that was saved before stays until this change is saved too.
        if (!unsentMediaIds(outbox.getState()).includes(mediaId)) localMedia().removeUnsent(mediaId);
    }

    return { share, refusals, add: add.run, remove, stop: () => preparing.current.abort() };
}
