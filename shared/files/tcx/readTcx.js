import { sumOf, weightedMeanOf } from "../../analysis/numbers.js";
import { statedFigures } from "../../analysis/statedFigures.js";
import { FIRST_REAL_SECOND } from "../drafts/fileDraft.js";
import fileRoute from "../drafts/fileRoute.js";
import groupLegs from "../drafts/groupLegs.js";
import { lapZones } from "../drafts/lapZones.js";
import legsDraft from "../drafts/legsDraft.js";
import orderReadings from "../drafts/orderReadings.js";
import { readingsOfPoints } from "../drafts/readings.js";
import sportFromWords from "../sportFromWords.js";
import parseTcx from "./parseTcx.js";

// A lap's clock may run a moment past its last point. Much longer, and the points stopped early.
const LAST_POINT_SLACK_SEC = 10;

/** A TCX lap states its timer time, so it lasts until the next one starts. */
function timedLaps(laps, end) {
    const zones = lapZones(laps.map((lap) => lap.intensity));
    return laps.map(({ start, distanceM, avgHr, avgPowerW }, index) => ({
        start,
        durationSec: (laps[index + 1]?.start ?? end) - start,
        zone: zones[index],
        ...statedFigures({ distanceM, avgHr, avgPowerW }),
    }));
}

/** A lap with no start, or one from a clock that was not set yet, starts at its first point. */
const withStart = (lap) => (lap.start >= FIRST_REAL_SECOND ? lap : { ...lap, start: lap.firstPointAt ?? lap.start });

function legOf(entry) {
    const readings = orderReadings(readingsOfPoints(entry.points));
    const laps = entry.laps.map(withStart).filter((lap) => lap.start >= 0);
    const figures = entry.laps.map(statedFigures);
    const totals = statedFigures({
        movingSec: sumOf(figures, "movingSec"),
        distanceM: sumOf(figures, "distanceM"),
        kcal: sumOf(figures, "kcal"),
        avgHr: weightedMeanOf(figures, "avgHr", "movingSec"),
        avgPowerW: weightedMeanOf(figures, "avgPowerW", "movingSec"),
    });
    const start = Math.min(laps[0]?.start ?? Infinity, readings.timeSec[0] ?? Infinity);
    const pointsSec = (readings.timeSec.at(-1) ?? start) - start;
    const durationSec = totals.movingSec > pointsSec + LAST_POINT_SLACK_SEC ? totals.movingSec : pointsSec;
    const timed = timedLaps(laps, start + durationSec);
    return { ...sportFromWords(entry.sport, entry.planName), start, durationSec, totals, readings, laps: timed, entry };
}

function draftOf(legs) {
    const { notes, utcOffsetMin = null } = legs[0].entry;
    return legsDraft(legs, {
        origin: "tcx",
        readings: orderReadings(...legs.map((leg) => leg.readings)),
        laps: legs.flatMap((leg) => leg.laps),
        stops: [],
        utcOffsetMin,
        ...(notes && { choices: { notes } }),
    });
}

export default function readTcx(xml) {
    const { entries, isWhole } = parseTcx(xml);
    const legs = entries.filter((entry) => !entry.isCourse).map(legOf);
    const routes = entries.filter((entry) => entry.isCourse).map((course) => fileRoute({ ...course, sport: null }));
    return {
        activities: groupLegs(legs.filter((leg) => leg.durationSec >= 1)).map(draftOf),
        routes: routes.filter(Boolean),
        isWhole,
    };
}
