import { athletesMatching, athletesWithHandles } from "../../../shared/queries/social.js";
import { isBlockedWith } from "../../../shared/social/circle.js";
import { matchesSearch, queryTerm } from "../../../shared/text/searchTerms.js";
import useQuery from "../data/useQuery.js";
import useAthlete from "../session/useAthlete.js";
import useCircle from "./useCircle.js";

const MOST_RESULTS = 30;
const UNKEPT = { keep: false };

/** A query result with the profiles whose name or handle matches, without the athlete and anyone blocked. */
export default function useAthleteSearch(typed) {
    const { id: uid } = useAthlete();
    const circle = useCircle();
    const term = queryTerm(typed);
    const byWord = useQuery(term && athletesMatching({ term, limit: MOST_RESULTS }), UNKEPT);
    // A whole handle finds its owner however many better-known athletes begin the same way.
    const handles = [typed.trim().replace(/^@/, "").toLowerCase()];
    const [exact] = useQuery(term && athletesWithHandles({ handles }), UNKEPT).data;

    const similar = byWord.data.filter(
        ({ id, displayName, handle }) => id !== exact?.id && matchesSearch(`${displayName} ${handle}`, typed),
    );
    const found = exact ? [exact, ...similar] : similar;
    return { ...byWord, data: found.filter(({ id }) => id !== uid && !isBlockedWith(circle, id)) };
}
