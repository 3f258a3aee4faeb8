import { daysBetween } from "../time/days.js";
import { dayInWords } from "./figures.js";

// An amateur's racing speed, to judge the length of a race that has no target time.
const RACE_MPS = { running: 3, cycling: 8.5, swimming: 0.85, triathlon: 5.2, walking: 1.6, xcSkiing: 4, paddling: 2.5 };
const UNKNOWN_RACE_SEC = 3600;

const RACE_SIZES = [
    { belowSec: 4200, taperDays: 0, recoveryDays: 2 },
    { belowSec: 9000, taperDays: 9, recoveryDays: 4 },
    { belowSec: Infinity, taperDays: 14, recoveryDays: 7 },
];

/** `{ taperDays, recoveryDays }`, by how long the race lasts. */
export function sizeOf({ sport, distanceM, targetSec }) {
    const seconds = targetSec || distanceM / RACE_MPS[sport] || UNKNOWN_RACE_SEC;
    return RACE_SIZES.find(({ belowSec }) => seconds < belowSec);
}

/** The races from `fewest` to `most` days ahead, nearest first, each with its `daysToGo`. */
export const racesAhead = ({ races, today }, fewest, most) =>
    races
        .map((race) => ({ ...race, daysToGo: daysBetween(today, race.date) }))
        .filter(({ daysToGo }) => daysToGo >= fewest && daysToGo <= most)
        .sort((a, b) => a.daysToGo - b.daysToGo);

/** Whether less training is the plan: in a taper, in race week, or while recovering from a race. */
export const isEasingOff = (history) =>
    racesAhead(history, -Infinity, Infinity).some((race) => {
        const { taperDays, recoveryDays } = sizeOf(race);
        return race.daysToGo <= Math.max(taperDays, 6) && race.daysToGo >= -2 * recoveryDays;
    });

export const raceInWords = ({ name, date }) => `${name} on ${dayInWords(date)}`;

/** Ends a piece of advice with what it means for the next race, if there is one. */
export function inViewOfRace(history, advice, meaning) {
    const [race] = racesAhead(history, 1, 180);
    return race ? `${advice} ${meaning} ${raceInWords(race)}.` : advice;
}
