// Evidence is stored in SI with the name of its format, so that a card follows a later change of units.
import moment from "moment";
import {
    distanceParts,
    formatDuration,
    formatDurationWords,
    formatNumber,
    formatSigned,
    paceParts,
} from "../units/format.js";

export const dayInWords = (day) => moment.utc(day).format("ddd D MMM");

const counted = (unit, digits) => (value) => ({ value: formatNumber(value, digits), unit });

const FORMATS = {
    count: counted(""),
    ratio: counted("", 1),
    ms: counted("ms"),
    bpm: counted("bpm"),
    kcal: counted("kcal"),
    change: (share) => ({ value: formatSigned(100 * share), unit: "%" }),
    day: (day) => ({ value: dayInWords(day) }),
    time: (seconds) => ({ value: formatDurationWords(seconds) }),
    clock: (seconds) => ({ value: formatDuration(seconds) }),
    distance: (metres, units, sport) => distanceParts(metres, units, sport, 1),
    pace: (speedMps, units, sport) => paceParts(speedMps, units, sport),
};

/** `term` is the figure's entry in the glossary. */
export const figure = (label, value, format, term, sport = null) => ({ label, value, format, term, sport });

export const figureParts = ({ value, format, sport }, units) => FORMATS[format](value, units, sport);

export function figureText(shown, units) {
    const { value, unit } = figureParts(shown, units);
    return unit ? `${value} ${unit}` : value;
}

export const percent = (share) => `${formatNumber(100 * Math.abs(share))}\u00a0%`;
