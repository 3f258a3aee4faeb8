// A record is named "sport:kind:subject", such as "running:fastest:5000". `bests` maps such keys to
// { value, text?, activityId, day, startAt }, where `text` is a name or grade as the athlete wrote it.
const TIMED_KINDS = ["fastest", "race", "station"];

// The other durations only shape the power curve.
const RECORD_POWER_SEC = [5, 60, 300, 1200, 3600];

export const recordKey = (sport, kind, subject = "") => `${sport}:${kind}:${subject}`;

export function readRecordKey(key) {
    const [sport, kind, ...subject] = key.split(":");
    return { sport, kind, subject: subject.join(":") };
}

/** How far the first value is ahead of the second; negative when it is behind. */
export const lead = (key, value, other) =>
    TIMED_KINDS.includes(readRecordKey(key).kind) ? other - value : value - other;

// A record that is only equalled stays with whoever set it first.
function beats(key, effort, best) {
    const margin = lead(key, effort.value, best.value) || best.startAt - effort.startAt;
    return margin === 0 ? effort.activityId < best.activityId : margin > 0;
}

export function mergeBests(bestsList) {
    const merged = {};
    for (const [key, effort] of bestsList.flatMap(Object.entries)) {
        if (!merged[key] || beats(key, effort, merged[key])) merged[key] = effort;
    }
    return merged;
}

const bestsOfEntry = ({ efforts, activityId, day, startAt }) =>
    Object.fromEntries(Object.entries(efforts).map(([key, effort]) => [key, { ...effort, activityId, day, startAt }]));

export const bestsOf = (entries) => mergeBests(entries.map(bestsOfEntry));

/** From the stored `{ [year]: bests }`. */
export const allTimeBests = (byYear) => mergeBests(Object.values(byYear));

function isRecord(key) {
    const { kind, subject } = readRecordKey(key);
    return kind !== "power" || RECORD_POWER_SEC.includes(Number(subject));
}

export const listRecords = (bests) =>
    Object.keys(bests)
        .filter(isRecord)
        .sort()
        .map((key) => ({ key, ...bests[key] }));

/** The records that an activity holds, in the form in which they are stored on it. */
export const medalsOf = (records, activityId) =>
    records
        .filter((record) => record.activityId === activityId)
        .map(({ key, value, text = null }) => ({ key, value, text }));

/** `{ [sport]: { [seconds]: watts } }` */
export function powerCurves(bests) {
    const curves = {};
    for (const [key, { value }] of Object.entries(bests)) {
        const { sport, kind, subject } = readRecordKey(key);
        if (kind === "power") curves[sport] = { ...curves[sport], [subject]: value };
    }
    return curves;
}
