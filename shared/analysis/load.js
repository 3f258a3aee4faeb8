import { sum } from "../arithmetic.js";
import { SPORTS } from "../sports.js";
import bySex from "./bySex.js";
import { reserveShare } from "./heartRate.js";

const ASSISTED_SHARE = 0.65;

export const typicalMet = ({ sport, assisted }) => SPORTS[sport].met * (assisted ? ASSISTED_SHARE : 1);

/** Banister's training impulse for a time spent at a share of the heart-rate reserve. */
const trimp = (seconds, share, sex) =>
    (seconds / 60) * share * bySex(sex, { male: 0.64 * Math.exp(1.92 * share), female: 0.86 * Math.exp(1.67 * share) });

/** The share of the reserve that such an effort usually takes, from the best evidence at hand. */
function likelyShare(leg, { ftpW }) {
    const powerW = leg.weightedPowerW ?? leg.avgPowerW;
    if (leg.sport === "cycling" && powerW > 0 && ftpW > 0) {
        return { share: Math.min(1, 0.15 + (0.7 * powerW) / ftpW), loadSource: "power" };
    }
    if (leg.effort) return { share: 0.3 + 0.06 * leg.effort, loadSource: "effort" };
    return { share: 0.2 + 0.05 * typicalMet(leg), loadSource: "sport" };
}

/** TRIMP from heart rates (`[{ hr, share }]`), or without any an estimate on the same scale. */
export function loadOf(leg, bins, limits) {
    if (bins.length > 0) {
        const impulseOf = (bin) => trimp(leg.movingSec * bin.share, reserveShare(bin.hr, limits), limits.sex);
        return { load: sum(bins, impulseOf), loadSource: "hr" };
    }
    const { share, loadSource } = likelyShare(leg, limits);
    return { load: trimp(leg.movingSec, share, limits.sex), loadSource };
}

/** An activity's load is labelled as that of its heaviest leg. */
export const mainLoadSource = (legs) => legs.reduce((most, leg) => (leg.load > most.load ? leg : most)).loadSource;
