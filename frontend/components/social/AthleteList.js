import { isBlockedWith } from "../../../shared/social/circle.js";
import usePagedQuery from "../../hooks/data/usePagedQuery.js";
import useCircle from "../../hooks/social/useCircle.js";
import AthleteRows from "./AthleteRows.js";

const PAGE_SIZE = 30;

/** The athletes that a query's rows name in `idField`, without anyone blocked. Other props go to AthleteRows. */
export default function AthleteList({ query, idField = "userId", ...rowsProps }) {
    const circle = useCircle();
    const paged = usePagedQuery({ ...query, limit: PAGE_SIZE });
    const uids = paged.data.map((row) => row[idField]).filter((uid) => !isBlockedWith(circle, uid));
    return <AthleteRows paged={{ ...paged, data: uids }} {...rowsProps} />;
}
