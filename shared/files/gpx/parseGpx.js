import { blankPoint } from "../drafts/readings.js";
import walkXml from "../xml/walkXml.js";
import { xmlNumber, xmlOffsetMin, xmlSeconds } from "../xml/xmlValues.js";

const POINT_CHANNELS = new Map([
    ["ele", "altitudeM"],
    ["hr", "hr"],
    ["heartrate", "hr"],
    ["cad", "cadence"],
    ["cadence", "cadence"],
    ["power", "powerW"],
    ["powerinwatts", "powerW"],
    ["watts", "powerW"],
]);

function pointAt({ lat, lon }) {
    const point = blankPoint();
    point.lat = xmlNumber(lat);
    point.lng = xmlNumber(lon);
    return point;
}

/** A GPX file's tracks and routes, each as `{ isTrack, name, type, utcOffsetMin, segments: [[point]] }`. */
export default function parseGpx(xml) {
    const paths = [];
    let fileName = "";
    let path = null;
    let point = null;

    const isWhole = walkXml(xml, {
        open(name, getAttributes) {
            if (name === "trkpt" || name === "rtept") {
                point = pointAt(getAttributes());
                path?.segments[path.segments.length - 1].push(point);
            } else if (name === "rpt") {
                // Garmin's planner keeps the road to the next route point inside the one before it.
                path?.segments.at(-1).push(pointAt(getAttributes()));
            } else if (name === "trkseg") {
                path?.segments.push([]);
            } else if (name === "trk" || name === "rte") {
                path = { isTrack: name === "trk", name: "", type: "", segments: [[]] };
                paths.push(path);
            }
        },
        close(name, text, parent) {
            if (point && path) {
                if (name === "trkpt" || name === "rtept") {
                    point = null;
                } else if (name === "time") {
                    point.timeSec = xmlSeconds(text);
                    if (path.utcOffsetMin === undefined) path.utcOffsetMin = xmlOffsetMin(text);
                } else if (POINT_CHANNELS.has(name)) {
                    point[POINT_CHANNELS.get(name)] = xmlNumber(text);
                }
            } else if ((name === "name" || name === "type") && (parent === "trk" || parent === "rte")) {
                path[name] = text.trim();
            } else if (name === "name" && (parent === "metadata" || parent === "gpx")) {
                fileName = text.trim();
            }
        },
    });
    return { isWhole, paths: paths.map((each) => ({ ...each, name: each.name || fileName })) };
}
