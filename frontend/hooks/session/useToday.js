import { useCallback } from "react";
import { localDay } from "../../../shared/time/days.js";
import { useMinuteStore } from "../../state/minuteStore.js";
import { getServices } from "../../state/services.js";
import { useSessionStore } from "../../state/sessionStore.js";

/** Today on the athlete's calendar. It moves on at midnight. */
export default function useToday() {
    const timeZone = useSessionStore((session) => session.athlete?.timeZone) ?? getServices().clock.timeZone();
    return useMinuteStore(useCallback(({ now }) => localDay(now, timeZone), [timeZone]));
}
