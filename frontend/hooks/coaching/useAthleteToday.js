import { localDay } from "../../../shared/time/days.js";
import { useMinuteStore } from "../../state/minuteStore.js";
import useAthlete from "../session/useAthlete.js";
import useLinks from "./useLinks.js";

/** Today for the user, or for an athlete of theirs, who has missed nothing while it is still that day where they live. */
export default function useAthleteToday(uid) {
    const own = useAthlete().timeZone;
    const timeZone = useLinks("coach").data.find(({ athleteId }) => athleteId === uid)?.summary?.timeZone ?? own;
    return useMinuteStore(({ now }) => localDay(now, timeZone));
}
