// Builds FIT files byte by byte, without the product's own writer, so that tests can give them any device's faults.
import { FitEncoder } from "fit-file-parser";

export const START_AT = Date.parse("2024-05-04T08:00:00Z");
/** START_AT on FIT's clock. */
export const T0 = START_AT / 1000 - 631_065_600;

const sized =
    (baseType, width) =>
    (...values) => ({ baseType, width, values });
export const choice = sized(0x00, 1);
export const u8 = sized(0x02, 1);
export const s16 = sized(0x83, 2);
export const u16 = sized(0x84, 2);
export const u32 = sized(0x86, 4);
export const raw = sized(0x0d, 1);
export const text = (words) => sized(0x07, 1)(...Buffer.from(`${words}\0`));
const degrees = (value) => sized(0x85, 4)((value * 2 ** 31) / 180);

function bytesOf({ width, values }, bigEndian) {
    return values.flatMap((value) => {
        const bytes = Array.from({ length: width }, (_, place) => (Math.round(value) >> (8 * place)) & 0xff);
        return bigEndian ? bytes.reverse() : bytes;
    });
}

/** A definition and its one message. `fields` and `developer` map field numbers to values such as `u16(5)`. */
export function message(number, fields, { bigEndian = false, compressedTime, developer } = {}) {
    const [own, added] = [fields, developer ?? {}].map((table) => Object.entries(table).filter(([, field]) => field));
    const described = (entries, third) => [
        entries.length,
        ...entries.flatMap(([key, field]) => [Number(key), field.width * field.values.length, third ?? field.baseType]),
    ];
    return [
        [developer ? 0x60 : 0x40, 0, Number(bigEndian), ...bytesOf(u16(number), bigEndian)],
        described(own),
        developer ? described(added, 0) : [],
        compressedTime === undefined ? 0 : 0x80 | (compressedTime & 31),
        [...own, ...added].flatMap(([, field]) => bytesOf(field, bigEndian)),
    ].flat();
}

/** A whole file of a FIT file type: 4 is an activity, 5 a workout, 6 a course. */
export function fitFile(messages, { type = 4, maker = 1, createdAt = T0, declaredSize } = {}) {
    const data = [message(0, { 0: choice(type), 1: u16(maker), 4: u32(createdAt) }), messages].flat(Infinity);
    const body = [12, 0x20, 0, 0, ...bytesOf(u32(declaredSize ?? data.length)), ...Buffer.from(".FIT")].concat(data);
    return Uint8Array.from(body.concat(bytesOf(u16(FitEncoder.calculateCRC(body)))));
}

const optional = (type, value, scale = 1) => value !== undefined && type(value * scale);

export function record(second, { lat, distanceM, hr, powerW, cadence, fields }, { compressed, ...options } = {}) {
    const values = {
        253: !compressed && u32(T0 + second),
        0: optional(degrees, lat),
        1: lat !== undefined && degrees(lat && 8),
        3: optional(u8, hr),
        4: optional(u8, cadence),
        5: optional(u32, distanceM, 100),
        7: optional(u16, powerW),
    };
    return message(20, { ...values, ...fields }, { ...options, ...(compressed && { compressedTime: T0 + second }) });
}

/** The messages that `make(second)` gives for each second, both ends included. */
export const eachSecond = (from, to, make) => Array.from({ length: to - from + 1 }, (_, step) => make(from + step));

/** Northwards at 3 m/s and 150 bpm. */
export const steady = (second) => ({ lat: 47 + (3 * second) / 111_195, distanceM: 3 * second, hr: 150 });

const FIT_SPORT = { generic: 0, run: 1, bike: 2, transition: 3, swim: 5, training: 10, eBike: 21, climb: 31 };

const stretch = (second, elapsedSec, { timerSec = elapsedSec, distanceM }) => ({
    253: u32(T0),
    2: u32(T0 + second),
    7: u32(elapsedSec * 1000),
    8: u32(timerSec * 1000),
    9: optional(u32, distanceM, 100),
});

export const session = (sport, second, elapsedSec, { fields, ...totals } = {}, options) =>
    message(18, { 5: choice(FIT_SPORT[sport]), ...stretch(second, elapsedSec, totals), ...fields }, options);

export const lap = (second, elapsedSec, fields) => message(19, { ...stretch(second, elapsedSec, {}), ...fields });

/** A steady run that starts `from` seconds after START_AT. */
export function runFit({ from = 0, seconds = 600, ...options } = {}) {
    const records = eachSecond(0, seconds, (second) => record(from + second, steady(second)));
    return fitFile([records, session("run", from, seconds, { distanceM: 3 * seconds })], options);
}

/** A night that ends at START_AT, with seven hours of sleep and half an hour awake. */
export function sleepFit() {
    const stage = (hoursBefore, level) => message(275, { 253: u32(T0 - hoursBefore * 3600), 0: choice(level) });
    const bedtime = message(21, { 253: u32(T0 - 7.5 * 3600), 0: choice(74), 1: choice(0) });
    return fitFile([bedtime, stage(5, 2), stage(3, 3), stage(2.5, 1), stage(0, 4)], { type: 49 });
}
