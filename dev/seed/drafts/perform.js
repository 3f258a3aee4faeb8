import { sum } from "../../../shared/arithmetic.js";
import loopFrom from "./loop.js";
import MOTION from "./motion.js";

const COLUMNS = ["timeSec", "lat", "lng", "altitudeM", "distanceM", "hr", "powerW", "cadence"];
const [HR_REST, HR_RESERVE] = [50, 140];
const HR_LAG_SEC = 25;
const HR_DRIFT_PER_HOUR = 2;
const GRADE_RUN_M = 40;

const toColumns = (rows) =>
    Object.fromEntries(
        COLUMNS.map((name) => [name, Float64Array.from(rows, (row) => row[name] ?? NaN)]).filter(([, column]) =>
            column.some(Number.isFinite),
        ),
    );

/**
 * Plays legs (`{ sport, blocks }`) through the sensors of an imagined athlete. A block is `{ effort, zone? }` with
 * a `distanceM` or a `durationSec`. Gives the samples, and the span that each leg and each block took.
 */
export default function perform(legs, { home, inTown, indoor, fitness, stepSec, random }) {
    const rows = [{ timeSec: 0, hr: 88 }];
    let [timeSec, distanceM, hr, wobble] = [0, 0, 88, 0];

    function takeSample({ sport, course, startM }, plannedEffort) {
        const heightAhead = (metres) => course(distanceM - startM + metres).altitudeM;
        const grade = course ? (heightAhead(GRADE_RUN_M) - heightAhead(0)) / GRADE_RUN_M : 0;
        wobble = 0.9 * wobble + random.between(-0.008, 0.008);
        const effort = plannedEffort + wobble;
        const surge = course && random.chance(0.008) ? random.between(1.6, 3) : random.between(0.95, 1.05);
        const { speedMps, powerW, cadence, onWater } = MOTION[sport]?.({ effort, grade, fitness, surge }) ?? {};

        const wantedHr = HR_REST + HR_RESERVE * (effort + (onWater ? 0 : grade)) + (HR_DRIFT_PER_HOUR * timeSec) / 3600;
        hr += (Math.min(wantedHr, HR_REST + HR_RESERVE) - hr) * (1 - Math.exp(-stepSec / HR_LAG_SEC));
        timeSec += stepSec;
        distanceM += (speedMps ?? 0) * stepSec;
        rows.push({
            timeSec,
            ...course?.(distanceM - startM),
            ...(onWater && { altitudeM: null }),
            distanceM: distanceM || null,
            hr: Math.round(hr),
            powerW: powerW && Math.round(powerW),
            cadence: cadence && Math.round(cadence + random.between(-1.5, 1.5)),
        });
    }

    function span(act) {
        const [startSec, startM] = [timeSec, distanceM];
        const result = act(startSec, startM);
        return { startSec, durationSec: timeSec - startSec, ...result };
    }

    const performBlock = (leg, block) =>
        span((startSec, startM) => {
            const goesOn = () =>
                block.distanceM ? distanceM - startM < block.distanceM : timeSec - startSec < block.durationSec;
            while (goesOn()) takeSample(leg, block.effort);
            return { zone: block.zone ?? null };
        });

    const performLeg = ({ sport, blocks }) =>
        span((_, startM) => {
            const lengthM = sum(blocks, (block) => block.distanceM ?? 0);
            const course =
                indoor || lengthM === 0 ? null : loopFrom(home, lengthM, random, inTown && sport === "running");
            return { blocks: blocks.map((block) => performBlock({ sport, course, startM }, block)) };
        });

    const spans = legs.map(performLeg);
    if (distanceM > 0) rows[0].distanceM = 0;
    if (rows[1].lat !== undefined) Object.assign(rows[0], home, { altitudeM: rows[1].altitudeM });
    return { samples: toColumns(rows), legs: spans, elapsedSec: timeSec };
}
