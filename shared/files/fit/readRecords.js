import FileError from "../FileError.js";
import { NUMBER_TYPES, fieldNumbered, fitBytes, fitColumn, framesOf } from "./fitColumns.js";
import { FIT_EPOCH_SEC, SEMICIRCLES_A_DEGREE } from "./fitUnits.js";
import { RECORD } from "./messageNumbers.js";

/** Each as FIT's field number, scale and offset. */
export const RECORD_FIELDS = {
    lat: [0, SEMICIRCLES_A_DEGREE, 0],
    lng: [1, SEMICIRCLES_A_DEGREE, 0],
    altitudeM: [2, 5, 500],
    hr: [3, 1, 0],
    cadence: [4, 1, 0],
    distanceM: [5, 100, 0],
    speed: [6, 1000, 0],
    powerW: [7, 1, 0],
    cadenceFraction: [53, 128, 0],
    wideSpeed: [73, 1000, 0],
    wideAltitude: [78, 5, 500],
};
const PACKED_SPEED_AND_DISTANCE = 8;
const LONGEST_STEP_SEC = 30;
// Four a second for the longest activity allowed.
const MOST_RECORDS = 1_500_000;

function filledFrom(column, spare) {
    if (!column || !spare) return column ?? spare;
    for (let row = 0; row < column.length; row++) if (!(column[row] > -Infinity)) column[row] = spare[row];
    return column;
}

/** Running and rowing apps add power as a field of their own. */
function developerPower(index, descriptions) {
    const power = descriptions.find(({ field_name: name }) => /^(rp_|running )?power$/i.test(name));
    if (!power) return null;
    const baseType = Object.keys(NUMBER_TYPES).find((number) => NUMBER_TYPES[number].name === power.fit_base_type_id);
    const key = `${power.developer_data_index}:${power.field_definition_number}`;
    const pick = ({ developerFields }) => developerFields.has(key) && { ...developerFields.get(key), baseType };
    return fitColumn(index, RECORD, pick, power.scale || 1, power.offset);
}

/** Older watches keep distance as 12 bits of sixteenths of a metre, which roll over. */
function packedDistance(index) {
    if (!framesOf(index, RECORD).distinctLayouts.some(fieldNumbered(PACKED_SPEED_AND_DISTANCE))) return null;
    let sixteenths = 0;
    return Float64Array.from(fitBytes(index, RECORD, PACKED_SPEED_AND_DISTANCE), (bytes) => {
        if (!bytes || bytes.every((byte) => byte === 0xff)) return NaN;
        sixteenths += (((bytes[1] >> 4) | (bytes[2] << 4)) - sixteenths) & 0xfff;
        return sixteenths / 16;
    });
}

function distanceFromSpeed(timeSec, speeds) {
    let metres = 0;
    return speeds?.map((speed, row) => {
        const stepSec = timeSec[row] - timeSec[row - 1];
        return speed > 0 && stepSec > 0 && stepSec <= LONGEST_STEP_SEC ? (metres += speed * stepSec) : metres;
    });
}

const ifMeasured = (column) => (column?.some(Boolean) ? column : null);

/** A FIT file's record messages as readings. */
export default function readRecords(index, fieldDescriptions) {
    const { times } = framesOf(index, RECORD);
    if (times.length > MOST_RECORDS) throw new FileError("This FIT file is damaged.");
    const timeSec = new Float64Array(times.length);
    for (let row = 0; row < times.length; row++) timeSec[row] = times[row] + FIT_EPOCH_SEC;

    function column(name) {
        const [number, scale, offset] = RECORD_FIELDS[name];
        return ifMeasured(fitColumn(index, RECORD, fieldNumbered(number), scale, offset));
    }
    const lat = column("lat");
    const [cadence, fraction] = [column("cadence"), column("cadenceFraction")];
    if (cadence && fraction) for (let row = 0; row < cadence.length; row++) cadence[row] += fraction[row] || 0;

    const columns = {
        timeSec,
        lat,
        lng: column("lng"),
        altitudeM: filledFrom(column("wideAltitude"), column("altitudeM")),
        distanceM:
            column("distanceM") ??
            ifMeasured(packedDistance(index)) ??
            (lat ? null : ifMeasured(distanceFromSpeed(timeSec, column("wideSpeed") ?? column("speed")))),
        hr: column("hr"),
        powerW: filledFrom(column("powerW"), developerPower(index, fieldDescriptions)),
        cadence,
    };
    return Object.fromEntries(Object.entries(columns).filter(([, values]) => values));
}
