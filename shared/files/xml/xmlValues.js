import FileError from "../FileError.js";

const PLAIN_UTC = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{3})?Z$/;
const DATE_TIME =
    /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::(\d\d(?:[.,]\d{1,3})?)\d*)? ?(?:Z|UTC|([+-])(\d\d):?(\d\d)?Z?)?(?:\[.+\])?$/i;

const quoted = (text) => `"${text.trim().slice(0, 40)}"`;

/** NaN for an empty element, which devices write when a sensor gave nothing. */
export function xmlNumber(text = "") {
    const trimmed = text.trim();
    if (trimmed === "") return NaN;
    const value = Number(trimmed);
    if (Number.isFinite(value)) return value;
    if (/^[+-]?\d+,\d+$/.test(trimmed)) return Number(trimmed.replace(",", "."));
    if (/^(nan|null|none|n\/a|-+|-?inf(inity)?)$/i.test(trimmed)) return NaN;
    throw new FileError(`The file has ${quoted(text)} where a number should be.`);
}

/** The UTC offset that a time is written in. Null for UTC, which says nothing about where the athlete was. */
export function xmlOffsetMin(text) {
    const [, , , , sign, hours, minutes = 0] = DATE_TIME.exec(text.trim()) ?? [];
    return (sign === "-" ? -1 : 1) * (hours * 60 + Number(minutes)) || null;
}

/** Seconds since 1970. Both GPX and TCX define a time without a zone as UTC. */
export function xmlSeconds(text = "") {
    if (PLAIN_UTC.test(text)) return Date.parse(text) / 1000;
    if (text.trim() === "") return NaN;
    const [, day, clock, seconds = "0"] = DATE_TIME.exec(text.trim()) ?? [];
    if (!day) throw new FileError(`The file has ${quoted(text)} where a time like 2024-05-31T07:30:00Z should be.`);
    return Date.parse(`${day}T${clock}:00Z`) / 1000 + xmlNumber(seconds) - (xmlOffsetMin(text) ?? 0) * 60;
}
