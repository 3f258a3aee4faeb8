import { useMinuteStore } from "../../state/minuteStore.js";
import { formatTimeAgo } from "../../utils/formatDates.js";
import useAthlete from "../session/useAthlete.js";

export default function useTimeAgo(instant) {
    const { timeZone } = useAthlete();
    return useMinuteStore(({ now }) => formatTimeAgo(instant, now, timeZone));
}
