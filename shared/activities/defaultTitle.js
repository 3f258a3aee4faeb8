import { SPORTS } from "../sports.js";
import { MINUTE_MS } from "../time/days.js";

const PARTS_OF_DAY = [
    [5, "Night"],
    [11, "Morning"],
    [14, "Lunch"],
    [18, "Afternoon"],
    [22, "Evening"],
    [24, "Night"],
];

/** "Morning Run", by the clock where it took place. */
export default function defaultTitle({ sport, assisted, startAt, utcOffsetMin }) {
    const hour = new Date(startAt + utcOffsetMin * MINUTE_MS).getUTCHours();
    const [, partOfDay] = PARTS_OF_DAY.find(([untilHour]) => hour < untilHour);
    return `${partOfDay} ${assisted ? "E-bike " : ""}${SPORTS[sport].noun}`;
}
