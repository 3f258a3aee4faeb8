import { listedActivitiesBetween } from "../../../shared/queries/social.js";
import useQuery from "../data/useQuery.js";
import usePlansOn from "./usePlansOn.js";

/** A coached athlete's `{ plans, activities }` on a run of `days`, as one result. */
export default function useAthleteDays(uid, days) {
    const plans = usePlansOn(uid, days);
    const activities = useQuery(listedActivitiesBetween({ uid, fromDay: days[0], toDay: days.at(-1) }));
    const waiting = [plans, activities].find(({ status }) => status !== "ready");
    return waiting
        ? { ...waiting, data: null }
        : { ...plans, data: { plans: plans.data, activities: activities.data } };
}
