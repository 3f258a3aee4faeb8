import { useMemo } from "react";
import { totalsByDay } from "../../../shared/progress/periods.js";
import useQuery from "../data/useQuery.js";

/** The result of a query for the server's year documents, with `data` as `{ [day]: total }`. */
export default function useDayTotals(spec, { fromDay = "", toDay }) {
    const years = useQuery(spec);
    const data = useMemo(() => totalsByDay(years.data, fromDay, toDay), [years.data, fromDay, toDay]);
    return { ...years, data };
}
