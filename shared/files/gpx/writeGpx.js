import { strToU8 } from "fflate";
import stretchesOf from "../../analysis/stretchesOf.js";
import { indexAtLeast } from "../../samples/columns.js";
import { SPORTS } from "../../sports.js";
import { withCadenceInStrides } from "../drafts/cadence.js";

const OPENING =
    '<?xml version="1.0" encoding="UTF-8"?>\n' +
    '<gpx version="1.1" creator="Tercet" xmlns="http://www.topografix.com/GPX/1/1"' +
    ' xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1"' +
    ' xmlns:pwr="http://www.garmin.com/xmlschemas/PowerExtension/v1">';

// XML has no way at all to write most control characters.
const escaped = (text) => text.replace(/\p{Cc}/gu, " ").replace(/[<>&]/g, (mark) => `&#${mark.charCodeAt(0)};`);
const element = (name, content) => (content === "" ? "" : `<${name}>${content}</${name}>`);
const figure = (name, value, digits = 0) => (Number.isFinite(value) ? element(name, value.toFixed(digits)) : "");

function trackPoint({ lat, lng, altitudeM, at, hr, cadence, powerW }) {
    const sensors = element("gpxtpx:TrackPointExtension", figure("gpxtpx:hr", hr) + figure("gpxtpx:cad", cadence));
    const time = at === undefined ? "" : element("time", new Date(at).toISOString());
    const extensions = element("extensions", figure("pwr:PowerInWatts", powerW) + sensors);
    return `<trkpt lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}">${figure("ele", altitudeM, 1)}${time}${extensions}</trkpt>`;
}

function track(name, type, lines) {
    const segments = lines.map((points) => element("trkseg", points.map(trackPoint).join("\n")));
    return ["<trk>", element("name", escaped(name)) + element("type", type), ...segments, "</trk>"].join("\n");
}

const gpxFile = (tracks) => strToU8([OPENING, ...tracks, "</gpx>\n"].join("\n"));

const typeOf = (sport, assisted) =>
    assisted && sport === "cycling" ? "e_biking" : (SPORTS[sport]?.label.toLowerCase().replace(/[ -]/g, "_") ?? "");

/** The positions from one time until another, with a new line after each pause. */
function linesBetween({ samples, pauses, startAt }, fromSec, toSec) {
    const { timeSec, ...channels } = samples;
    const breaks = pauses.map((pause) => pause.endSec).filter((second) => second > fromSec && second < toSec);
    const rows = [fromSec, ...breaks, toSec].map((second) => indexAtLeast(timeSec, second));
    return rows.slice(1).map((end, line) => {
        const points = [];
        for (let row = rows[line]; row < end; row++) {
            const point = { at: startAt + Math.round(timeSec[row] * 1000) };
            for (const name in channels) point[name] = channels[name][row];
            if (Number.isFinite(point.lat + point.lng)) points.push(point);
        }
        return points;
    });
}

/** An activity's draft as GPX, with a track for each leg. */
export function writeActivityGpx(given) {
    const draft = withCadenceInStrides(given);
    const legs = stretchesOf(draft);
    return gpxFile(
        legs.map(({ sport, startSec }, order) => {
            const lines = linesBetween(draft, startSec, legs[order + 1]?.startSec ?? Infinity);
            return track(draft.title, typeOf(sport, draft.assisted), lines);
        }),
    );
}

/** A route as an untimed track, which more devices accept than a GPX route. */
export const writeRouteGpx = ({ name, sport, points }) => gpxFile([track(name, typeOf(sport), [points])]);
