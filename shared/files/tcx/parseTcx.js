import { blankPoint } from "../drafts/readings.js";
import walkXml from "../xml/walkXml.js";
import { xmlNumber, xmlOffsetMin, xmlSeconds } from "../xml/xmlValues.js";

const POINT_CHANNELS = new Map([
    ["latitudedegrees", "lat"],
    ["longitudedegrees", "lng"],
    ["altitudemeters", "altitudeM"],
    ["distancemeters", "distanceM"],
    ["heartratebpm", "hr"],
    ["cadence", "cadence"],
    ["runcadence", "cadence"],
    ["watts", "powerW"],
]);
const LAP_FIGURES = new Map([
    ["totaltimeseconds", "movingSec"],
    ["distancemeters", "distanceM"],
    ["calories", "kcal"],
    ["averageheartratebpm", "avgHr"],
    ["avgwatts", "avgPowerW"],
]);
const ENTRIES = new Set(["activity", "transition", "course"]);
// Between the sports of a multisport session, a transition is an activity and its only lap at once.
const isLap = (name) => name === "lap" || name === "transition";

function keepNumber(target, fields, name, text, parent) {
    const field = fields.get(name === "value" ? parent : name);
    const value = field && xmlNumber(text);
    if (field && !Number.isNaN(value)) target[field] = value;
}

/** A TCX file's activities and courses, each as `{ isCourse, sport, planName, name, notes, utcOffsetMin, laps, points }`. */
export default function parseTcx(xml) {
    const entries = [];
    let entry, lap, point;

    const isWhole = walkXml(xml, {
        open(name, getAttributes) {
            if (point) return;
            if (ENTRIES.has(name)) {
                entry = { isCourse: name === "course", sport: getAttributes().Sport ?? name, laps: [], points: [] };
                entries.push(entry);
            }
            if (entry && name === "trackpoint") point = blankPoint();
            if (entry && isLap(name)) {
                const { StartTime: startTime = "" } = getAttributes();
                entry.laps.push((lap = { start: xmlSeconds(startTime) }));
                entry.utcOffsetMin ??= xmlOffsetMin(startTime);
            }
        },
        close(name, text, parent) {
            if (point && name === "trackpoint") {
                entry.points.push(point);
                if (lap) lap.firstPointAt ??= point.timeSec;
                point = null;
            } else if (point && name === "time") point.timeSec = xmlSeconds(text);
            else if (point) keepNumber(point, POINT_CHANNELS, name, text, parent);
            else if (isLap(name)) lap = null;
            else if (lap && name === "intensity") lap.intensity = text.trim().toLowerCase();
            else if (lap) keepNumber(lap, LAP_FIGURES, name, text, parent);
            else if ((name === "name" || name === "notes") && ENTRIES.has(parent)) entry[name] = text.trim();
            // Polar names there the sports that TCX has no word for.
            else if (entry && name === "name" && parent === "plan") entry.planName = text.trim();
        },
    });
    return { entries, isWhole };
}
