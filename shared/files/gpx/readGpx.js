import fileRoute from "../drafts/fileRoute.js";
import groupLegs from "../drafts/groupLegs.js";
import legsDraft from "../drafts/legsDraft.js";
import orderReadings from "../drafts/orderReadings.js";
import { readingsOfPoints } from "../drafts/readings.js";
import sportFromWords from "../sportFromWords.js";
import parseGpx from "./parseGpx.js";

// Loggers start a new track at every loss of signal, and keep days of outings in one file.
const SAME_OUTING_GAP_SEC = 4 * 3600;
// A track no longer than this is one outing, however long its breaks.
const ONE_OUTING_SEC = 24 * 3600;
// Some apps start a segment at every lap, without stopping.
const SHORTEST_PAUSE_SEC = 3;
// Older Strava exports have numbers for types.
const NUMBERED_TYPES = {
    ...{ 1: "ride", 4: "hike", 7: "nordic ski", 8: "roller ski", 9: "run", 10: "walk", 16: "swim" },
    ...{ 17: "virtual ride", 18: "e-bike ride", 21: "canoe", 22: "kayak", 23: "row", 24: "paddle" },
};

const sportLabel = ({ type, name }) => (/^\d*$/.test(type) ? (NUMBERED_TYPES[type] ?? name) : type);

function timedStretches(track) {
    const stretches = track.segments
        .map((segment) => {
            const points = segment.filter((point) => !Number.isNaN(point.timeSec));
            const times = Float64Array.from(points, (point) => point.timeSec).sort();
            return { track, points, from: times[0], to: times[times.length - 1] };
        })
        .filter(({ points }) => points.length > 0);
    const isOneOuting = stretches.at(-1)?.to - stretches[0]?.from <= ONE_OUTING_SEC;
    return stretches.map((stretch, order) => ({ ...stretch, resumes: isOneOuting && order > 0 }));
}

function groupOutings(stretches) {
    const outings = [];
    for (const stretch of stretches.sort((a, b) => a.from - b.from)) {
        const last = outings.at(-1)?.at(-1);
        const continues = last?.track.type === stretch.track.type && stretch.from - last.to < SAME_OUTING_GAP_SEC;
        if (continues || (stretch.resumes && last?.track === stretch.track)) outings.at(-1).push(stretch);
        else outings.push([stretch]);
    }
    return outings;
}

function outingLeg(stretches) {
    const { track } = stretches[0];
    const readings = orderReadings(readingsOfPoints(stretches.flatMap((stretch) => stretch.points)));
    const start = readings.timeSec[0];
    const stops = stretches
        .slice(1)
        .map((stretch, index) => ({ from: stretches[index].to, to: stretch.from }))
        .filter(({ from, to }) => to - from >= SHORTEST_PAUSE_SEC);
    const durationSec = readings.timeSec.at(-1) - start;
    return { ...sportFromWords(sportLabel(track)), start, durationSec, totals: {}, readings, stops, track };
}

function draftOf(legs) {
    const { name, utcOffsetMin } = legs[0].track;
    return legsDraft(legs, {
        origin: "gpx",
        readings: orderReadings(...legs.map((leg) => leg.readings)),
        laps: [],
        stops: legs.flatMap((leg) => leg.stops),
        utcOffsetMin,
        ...(name && { title: name }),
    });
}

const pathRoute = ({ name, type, segments }) =>
    fileRoute({ name, sport: sportFromWords(type).sport, points: segments.flat() });

/** Timed tracks are activities. Routes, with or without times, and the tracks of an untimed file are routes. */
export default function readGpx(xml) {
    const { paths, isWhole } = parseGpx(xml);
    const stretches = paths.filter((path) => path.isTrack).flatMap(timedStretches);
    const legs = groupOutings(stretches).map(outingLeg);
    const activities = groupLegs(legs.filter((leg) => leg.durationSec >= 1)).map(draftOf);
    const routes = paths.filter((path) => !path.isTrack || activities.length === 0).map(pathRoute);
    return { activities, routes: routes.filter(Boolean), isWhole };
}
