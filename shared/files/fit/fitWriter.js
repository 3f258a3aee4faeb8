import { FitBaseType, FitEncoder, getFitSportId, getFitSubSportId } from "fit-file-parser";
import { NUMBER_TYPES } from "./fitColumns.js";
import { FIT_EPOCH_SEC } from "./fitUnits.js";
import { RECORD, SUMMARY_MESSAGES, TERCET_NOTE } from "./messageNumbers.js";
import { RECORD_FIELDS } from "./readRecords.js";

const { Enum, Byte, Uint8, Uint16, Sint32, Uint32, Uint32z, String: Text } = FitBaseType;

// A field is its type, FIT's number for it, and its scale and offset. Times are given in seconds since 1970.
const time = (number) => [Uint32, number, 1, -FIT_EPOCH_SEC];
const EVENT = { timestamp: time(253), event: [Enum, 0], eventType: [Enum, 1] };
const STRETCH = {
    ...EVENT,
    index: [Uint16, 254],
    start: time(2),
    durationSec: [Uint32, 7, 1000],
    movingSec: [Uint32, 8, 1000],
    distanceM: [Uint32, 9, 100],
};
const RECORD_TYPES = {
    lat: Sint32,
    lng: Sint32,
    altitudeM: Uint16,
    distanceM: Uint32,
    hr: Uint8,
    powerW: Uint16,
    cadence: Uint8,
    cadenceFraction: Uint8,
};
const FIELDS = {
    file_id: {
        type: [Enum, 0],
        maker: [Uint16, 1],
        product: [Uint16, 2],
        serial: [Uint32z, 3],
        created: time(4),
        name: [Text, 8],
    },
    event: EVENT,
    record: {
        timeSec: time(253),
        ...Object.fromEntries(
            Object.entries(RECORD_TYPES).map(([name, type]) => [name, [type, ...RECORD_FIELDS[name]]]),
        ),
    },
    lap: { ...STRETCH, avgHr: [Uint8, 15], avgPowerW: [Uint16, 19], intensity: [Enum, 23], stepIndex: [Uint16, 71] },
    session: {
        ...STRETCH,
        sport: [Enum, 5],
        subSport: [Enum, 6],
        kcal: [Uint16, 11],
        avgHr: [Uint8, 16],
        avgPowerW: [Uint16, 20],
        elevGainM: [Uint16, 22],
        firstLap: [Uint16, 25],
        lapCount: [Uint16, 26],
        poolLengthM: [Uint16, 44, 100],
    },
    activity: {
        timestamp: time(253),
        movingSec: [Uint32, 0, 1000],
        sessionCount: [Uint16, 1],
        type: [Enum, 2],
        localTime: time(5),
    },
    workout: { sport: [Enum, 4], stepCount: [Uint16, 6], name: [Text, 8], subSport: [Enum, 11] },
    workout_step: {
        index: [Uint16, 254],
        durationType: [Enum, 1],
        durationValue: [Uint32, 2],
        targetType: [Enum, 3],
        targetValue: [Uint32, 4],
        targetLow: [Uint32, 5],
        targetHigh: [Uint32, 6],
        intensity: [Enum, 7],
    },
    note: { bytes: [Byte, 0] },
};
const MESSAGE_NUMBERS = { ...SUMMARY_MESSAGES, record: RECORD, note: TERCET_NOTE };

const FILE_TYPES = { activity: 4, workout: 5 };
const DEVELOPMENT_MAKER = 255;
export const INTENSITIES = { interval: 0, warmup: 2, cooldown: 3, recovery: 4 };

// FIT's sport, and its sub-sport outdoors and indoors.
const FIT_SPORTS = {
    running: ["running", "generic", "treadmill"],
    cycling: ["cycling", "generic", "indoor_cycling"],
    swimming: ["swimming", "open_water", "lap_swimming"],
    walking: ["walking", "generic", "indoor_walking"],
    xcSkiing: ["cross_country_skiing", "generic", "indoor_skiing"],
    paddling: ["paddling", "generic", "generic"],
    strength: ["training", "strength_training", "strength_training"],
    fitnessRacing: ["training", "cardio_training", "cardio_training"],
    climbing: ["rock_climbing", "generic", "indoor_climbing"],
    transition: ["transition", "generic", "generic"],
};

export function fitSportOf({ sport, indoor, assisted }) {
    const [name, outdoors, indoors] = FIT_SPORTS[sport] ?? ["generic", "generic", "generic"];
    return {
        sport: getFitSportId(assisted && sport === "cycling" ? "e_biking" : name),
        subSport: getFitSubSportId(indoor ? indoors : outdoors),
    };
}

function encodedField([baseType, number, scale = 1, offset = 0], given) {
    if (baseType === Text || baseType === Byte) {
        const value = baseType === Text ? FitEncoder.string(Array.from(given).slice(0, 60).join("")) : given;
        return { number, baseType, size: value.length, value };
    }
    const { size, invalid } = NUMBER_TYPES[baseType & 0x1f];
    const raw = Math.round(((given ?? NaN) + offset) * scale);
    const fits = baseType === Sint32 ? Math.abs(raw) < invalid : raw >= 0 && raw < 256 ** size;
    return { number, baseType, size, value: fits ? raw : invalid };
}

/** A FIT file under way. `write(message, values)` takes the values that the message has fields for; null is none. */
export default function createFitWriter(type, createdAt) {
    const encoder = new FitEncoder();
    const messages = Object.keys(FIELDS);

    function write(message, values) {
        const fields = [];
        for (const name in FIELDS[message]) {
            if (values[name] !== undefined) fields.push(encodedField(FIELDS[message][name], values[name]));
        }
        encoder.writeMessage(MESSAGE_NUMBERS[message], fields, messages.indexOf(message));
    }

    const created = createdAt / 1000;
    write("file_id", {
        type: FILE_TYPES[type],
        maker: DEVELOPMENT_MAKER,
        product: 0,
        serial: 1,
        created,
        name: "Tercet",
    });
    return { write, close: () => encoder.close() };
}
