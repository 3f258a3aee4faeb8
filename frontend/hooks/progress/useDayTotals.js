import { useMemo } from "react";
import { totalsByDay, yearsBetween } from "../../../shared/progress/periods.js";
import useQuery from "../data/useQuery.js";

/** A query result whose `data` is `{ [day]: total }`, from one of the server's collections of year documents. */
export default function useDayTotals(yearsQuery, uid, fromDay, toDay) {
    const years = useQuery(uid ? yearsQuery({ uid, ...yearsBetween(fromDay, toDay) }) : null);
    const data = useMemo(() => totalsByDay(years.data, fromDay, toDay), [years.data, fromDay, toDay]);
    return { ...years, data };
}
