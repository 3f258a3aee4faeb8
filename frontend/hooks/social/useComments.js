import { commentsOn } from "../../../shared/queries/social.js";
import { isBlockedWith } from "../../../shared/social/circle.js";
import usePagedQuery from "../data/usePagedQuery.js";
import useCircle from "./useCircle.js";

const PAGE_SIZE = 20;

/** An activity's latest comments, oldest first, without those of anyone blocked. `loadMore` adds earlier ones. */
export default function useComments(activityId) {
    const circle = useCircle();
    const paged = usePagedQuery(commentsOn({ activityId, limit: PAGE_SIZE }));
    return { ...paged, data: paged.data.filter(({ authorId }) => !isBlockedWith(circle, authorId)).reverse() };
}
