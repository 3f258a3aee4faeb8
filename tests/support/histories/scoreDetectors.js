import findPatterns from "../../../shared/insights/findPatterns.js";
import { addDays, dayRange } from "../../../shared/time/days.js";
import historyOn from "./historyOn.js";
import { healthyLife, PLANTED_PATTERNS, plantedLife } from "./plantedLife.js";

const GOOD_NEWS = ["fresh", "betterPace", "onTarget"];
const SCORED_DAYS = 28;

const seedsFrom = (firstSeed, count) => Array.from({ length: count }, (_, index) => firstSeed + index);
const shareOf = (rows, passes) => rows.filter(passes).length / rows.length;
const patternsIn = (history) => findPatterns(history).map(({ pattern }) => pattern);

/** For each pattern, the share of `count` histories with it planted in which it is found. */
export const foundShares = (firstSeed, count) =>
    Object.fromEntries(
        PLANTED_PATTERNS.map((pattern, index) => [
            pattern,
            shareOf(seedsFrom(firstSeed + index * count, count), (seed) =>
                patternsIn(historyOn(plantedLife(pattern, seed))).includes(pattern),
            ),
        ]),
    );

/** The patterns found on each of four weeks' days of `count` healthy athletes, in the morning or in the evening. */
export const findingsOnHealthyDays = (firstSeed, count) =>
    seedsFrom(firstSeed, count)
        .map(healthyLife)
        .flatMap((life) =>
            dayRange(addDays(life.today, 1 - SCORED_DAYS), life.today).map((day) =>
                [true, false].flatMap((isMorning) => patternsIn(historyOn(life, day, { isMorning }))),
            ),
        );

export const warnedShare = (days) => shareOf(days, (found) => found.some((pattern) => !GOOD_NEWS.includes(pattern)));
