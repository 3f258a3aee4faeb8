import { addDays, instantAt, localDay, localMinuteOfDay } from "../time/days.js";

const QUIET_FROM_MINUTE = 22 * 60;
const QUIET_UNTIL_MINUTE = 7 * 60;

/** When the quiet hours that an instant lies in will end, or null by day. */
export default function endOfQuietHours(instant, timeZone) {
    const minute = localMinuteOfDay(instant, timeZone);
    if (minute >= QUIET_UNTIL_MINUTE && minute < QUIET_FROM_MINUTE) return null;
    const morning = addDays(localDay(instant, timeZone), minute >= QUIET_FROM_MINUTE ? 1 : 0);
    return instantAt(morning, QUIET_UNTIL_MINUTE, timeZone);
}
