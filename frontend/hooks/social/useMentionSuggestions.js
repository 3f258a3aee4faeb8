import { useDebounce } from "use-debounce";
import { profilePath } from "../../../shared/account/paths.js";
import { matchesSearch } from "../../../shared/text/searchTerms.js";
import useSources from "../data/useSources.js";
import useAthlete from "../session/useAthlete.js";
import useAthleteSearch from "./useAthleteSearch.js";
import useCircle from "./useCircle.js";
import useComments from "./useComments.js";

const MOST_SUGGESTIONS = 8;
const MOST_NEARBY = 20;
const TYPING_PAUSE_MS = 200;

/** Profiles for what was typed after an @: first those in the conversation and those followed, then anyone. */
export default function useMentionSuggestions(activity, typed) {
    const { id: uid } = useAthlete();
    const { following } = useCircle();
    const authors = useComments(activity.id).data.map(({ authorId }) => authorId);
    const nearbyIds = [...new Set([activity.ownerId, ...authors.reverse(), ...following])].filter((id) => id !== uid);
    const nearby = useSources(nearbyIds.slice(0, MOST_NEARBY).map((id) => profilePath(id)));
    const [searched] = useDebounce(typed, TYPING_PAUSE_MS);
    const found = useAthleteSearch(searched).data;

    const candidates = [...nearby.flatMap(({ data }) => data ?? []), ...found];
    return [...new Map(candidates.map((profile) => [profile.id, profile])).values()]
        .filter(({ displayName, handle }) => matchesSearch(`${displayName} ${handle}`, typed))
        .slice(0, MOST_SUGGESTIONS);
}
