import { GRADE_SCALES } from "../recording/grades.js";
import { SPORTS } from "../sports.js";
import { countOf } from "../text/plurals.js";
import {
    formatDistance,
    formatDuration,
    formatDurationWords,
    formatElevation,
    formatQuantity,
    formatTempo,
    formatWeight,
} from "../units/format.js";
import { readRecordKey } from "./records.js";

const NAMED_DISTANCES = { 1609: "1 mile", 21097: "Half marathon", 42195: "Marathon" };

/** Standard distances go by their own names in any units. */
export const distanceName = (metres) =>
    NAMED_DISTANCES[metres] ?? (metres % 1000 === 0 ? `${metres / 1000} km` : formatQuantity(Number(metres), "m"));

// In the order in which a sport's records are listed.
const KINDS = {
    race: ({ text, value }) => ({ label: text, figure: formatDuration(value) }),
    fastest: ({ sport, subject, value }, units) => ({
        label: distanceName(subject),
        figure: formatDuration(value),
        note: formatTempo(sport, subject / value, units),
    }),
    longest: ({ sport, value }, units) => ({
        label: `Longest ${SPORTS[sport].noun.toLowerCase()}`,
        figure: formatDistance(value, units, sport),
    }),
    ascent: ({ value }, units) => ({ label: "Biggest climb", figure: formatElevation(value, units) }),
    power: ({ subject, value }) => ({
        label: `${formatDurationWords(Number(subject))} power`,
        figure: formatQuantity(value, "W"),
    }),
    lift: ({ text, value }, units) => ({ label: text, figure: formatWeight(value, units) }),
    reps: ({ text, value }) => ({ label: text, figure: countOf(value, "rep") }),
    grade: ({ subject, text }) => ({ label: `Hardest climb (${GRADE_SCALES[subject].label})`, figure: text }),
    station({ subject, text, value }) {
        const [metres] = subject.split(":");
        return { label: metres ? `${text}, ${distanceName(metres)}` : text, figure: formatDuration(value) };
    },
};

const placeIn = (table, id) => Object.keys(table).indexOf(id);

const inListOrder = (a, b) =>
    placeIn(SPORTS, a.sport) - placeIn(SPORTS, b.sport) ||
    placeIn(KINDS, a.kind) - placeIn(KINDS, b.kind) ||
    (a.text ? a.text.localeCompare(b.text) : a.subject - b.subject);

/** Records or medals in list order, each with its `sport`, `label`, `figure` and perhaps a `note`. */
export const describeRecords = (records, units) =>
    records
        .map((record) => ({ ...record, ...readRecordKey(record.key) }))
        .sort(inListOrder)
        .map((record) => ({ ...record, ...KINDS[record.kind](record, units) }));
