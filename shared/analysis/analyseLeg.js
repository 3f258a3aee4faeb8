import caloriesOf from "./caloriesOf.js";
import decouplingOf from "./decouplingOf.js";
import { courseCost, elevationGain, elevationProfile } from "./elevation.js";
import fastestDistances from "./fastestDistances.js";
import { heartRateSpread, secondsInZones } from "./heartRate.js";
import { loadOf } from "./load.js";
import { speedOf, weightedMeanOf } from "./numbers.js";
import { pausedSecBetween } from "./pauses.js";
import { powerCurve, weightedPower, workDone } from "./power.js";
import { statedFigures } from "./statedFigures.js";
import { distanceBetween, legTimeline, meanOf } from "./timeline.js";
import { estimateVo2max } from "./vo2max.js";

const NO_FIGURES = { movingSec: 0, distanceM: null, elevGainM: null, avgHr: null, avgPowerW: null, kcal: null };
const NO_HEART_RATE = { bins: [], coveredSec: 0 };
// A strap that worked for less of the time than this says too little about the whole.
const LEAST_HR_COVERAGE = 0.5;
// A leg that starts later than this in a race shows fatigue rather than fitness.
const TIRED_AFTER_SEC = 45 * 60;
const ENDURANCE_SPORTS = ["running", "cycling", "xcSkiing", "paddling"];

function heartRatesForLoad({ bins, coveredSec }, { avgHr, movingSec }) {
    if (bins.length > 0) return coveredSec >= LEAST_HR_COVERAGE * movingSec ? bins : [];
    return avgHr ? [{ hr: avgHr, share: 1 }] : [];
}

/**
 * Every figure of one sport's stretch of an activity: `{ sport, startSec, durationSec, totals, assisted, effort }`.
 * What its `totals` state wins over what the samples show.
 */
export default function analyseLeg(stretch, { timeline: whole, pauses }, limits) {
    const { sport, startSec, durationSec, assisted, effort } = stretch;
    const endSec = startSec + durationSec;
    const timeline = legTimeline(whole, stretch);
    // In the water, altitude is only noise.
    const profile = timeline && sport !== "swimming" ? elevationProfile(timeline) : [];
    const spread = timeline?.hr ? heartRateSpread(timeline) : NO_HEART_RATE;
    const stated = statedFigures(stretch.totals);
    const measured = statedFigures({
        movingSec: durationSec - pausedSecBetween(pauses, startSec, endSec),
        distanceM: whole && distanceBetween(whole, startSec, endSec),
        elevGainM: elevationGain(profile),
        avgHr: weightedMeanOf(spread.bins, "hr", "share"),
        avgPowerW: stated.avgPowerW ?? (timeline && meanOf(timeline, "powerW")),
    });
    const leg = { sport, durationSec, assisted, effort, ...NO_FIGURES, ...measured, ...stated };
    leg.movingSec = Math.min(leg.movingSec, durationSec);

    const work = timeline?.powerW && leg.avgPowerW ? workDone(timeline) : null;
    leg.weightedPowerW = (work && weightedPower(work)) || null;
    leg.best = {
        fastestSec: assisted ? {} : fastestDistances(leg, timeline),
        powerW: work && !assisted ? powerCurve(work) : {},
    };

    const speedMps = speedOf(leg.distanceM, leg.movingSec);
    const cost = sport === "running" ? courseCost(profile) : null;
    const isEndurance = timeline && ENDURANCE_SPORTS.includes(sport);
    const { bins, coveredSec } = spread;
    return {
        ...leg,
        ...loadOf(leg, heartRatesForLoad(spread, leg), limits),
        kcal: leg.kcal ?? caloriesOf(leg, limits),
        isKcalStated: leg.kcal !== null,
        maxHr: bins.at(-1)?.hr ?? null,
        zoneSec: bins.length > 0 ? secondsInZones(bins, Math.min(coveredSec, leg.movingSec), limits) : null,
        avgCadence: timeline && meanOf(timeline, "cadence"),
        gradeAdjustedMps: speedMps && cost ? speedMps * cost : null,
        decouplingPct: isEndurance ? decouplingOf(timeline, leg.weightedPowerW !== null) : null,
        vo2max: startSec < TIRED_AFTER_SEC ? estimateVo2max(leg, timeline, limits) : null,
    };
}
