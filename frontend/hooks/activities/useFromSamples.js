import loadRecorded from "../../../backend/activities/loadRecorded.js";
import storedDraft from "../../../shared/activities/storedDraft.js";
import useLoad from "../data/useLoad.js";

/** A result whose `data` is `derive(draft, own)` of one of the athlete's own activities. Null asks for nothing. */
export default function useFromSamples(activity, derive) {
    return useLoad(activity ? `${activity.id}@${activity.trackRevision}` : null, async () => {
        const recorded = await loadRecorded(activity);
        return derive(storedDraft({ activity, ...recorded }), recorded.own);
    });
}
