import { mean } from "../arithmetic.js";
import { speedOf } from "./numbers.js";

const FEWEST_LAPS = 3;
// How much harder the work must be than the rest. Power swings more than speed for the same change of effort.
const CONTRAST = { power: 1.3, speed: 1.18 };
// The stub between the last lap press and the stop button says nothing.
const SHORTEST_LAP_SEC = 8;

/** The level that parts hard laps from easy ones, or null when they differ too little. */
function thresholdOf(levels, contrast) {
    let threshold = mean(levels);
    let hard, easy;
    for (let round = 0; round < 10; round++) {
        hard = mean(levels.filter((level) => level > threshold));
        easy = mean(levels.filter((level) => level <= threshold));
        threshold = (hard + easy) / 2;
    }
    if (!(hard >= contrast * easy)) return null;
    // With standing rests there are three levels, and the jog of a warm-up belongs with the easy ones.
    const upper = levels.filter((level) => level > threshold);
    return (levels[0] > threshold && thresholdOf(upper, contrast)) || threshold;
}

/** A watch's own lap every kilometre or mile, in which hills and traffic make the differences. */
function areAutomatic(laps) {
    const [{ distanceM }] = laps;
    const alike = laps.filter((lap) => Math.abs(lap.distanceM - distanceM) < 0.01 * distanceM);
    return alike.length >= 0.8 * (laps.length - 1);
}

/** A zone for each lap when pace or power shows repeats of hard and easy; all null for a steady session. */
export default function detectLapZones(laps, sport) {
    const steady = laps.map(() => null);
    const telling = laps.filter((lap) => lap.movingSec >= SHORTEST_LAP_SEC);
    if (telling.length < FEWEST_LAPS) return steady;
    const byPower = sport !== "running" && telling.filter((lap) => lap.avgPowerW).length > telling.length / 2;
    const levelOf = (lap) => (byPower ? lap.avgPowerW : speedOf(lap.distanceM, lap.movingSec)) ?? 0;
    const levels = telling.map(levelOf);
    // Between rests at the wall every swim is a repeat: a slower one is usually just another stroke.
    const restsAtWall = sport === "swimming" && levels.includes(0);
    const threshold = restsAtWall ? 0 : thresholdOf(levels, byPower ? CONTRAST.power : CONTRAST.speed);
    if (threshold === null) return steady;

    const isHard = laps.map((lap) => lap.movingSec >= SHORTEST_LAP_SEC && levelOf(lap) > threshold);
    const repeats = isHard.filter((hard, index) => hard && !isHard[index - 1]).length;
    const first = isHard.indexOf(true);
    const last = isHard.lastIndexOf(true);
    const alternates = repeats >= 3 && last - first === 2 * (repeats - 1);
    if (repeats < 2 || (!restsAtWall && areAutomatic(laps) && !alternates)) return steady;
    return isHard.map((hard, index) => {
        if (hard) return "interval";
        if (index < first) return "warmup";
        return index > last ? "cooldown" : "recovery";
    });
}
