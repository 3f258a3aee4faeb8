import { useState } from "react";
import useCircle from "../../hooks/social/useCircle.js";
import AthleteRows from "./AthleteRows.js";

const PAGE_SIZE = 30;

/** The athletes on some `lists` of the athlete's own circle, latest first. */
export default function CircleList({ lists, empty }) {
    const circle = useCircle();
    const [shownCount, setShownCount] = useState(PAGE_SIZE);
    const uids = lists.flatMap((list) => circle[list]).reverse();
    const paged = {
        ...circle,
        data: uids.slice(0, shownCount),
        hasMore: uids.length > shownCount,
        loadMore: () => setShownCount(shownCount + PAGE_SIZE),
    };
    return <AthleteRows paged={paged} empty={empty} compact={false} />;
}
