import { READING_LIFE_SEC } from "../sensors/profiles.js";
import { distanceAt } from "./timeline.js";

const emptyColumn = (elapsedSec) => new Float64Array(elapsedSec + 1).fill(NaN);

function gpsColumns({ gps: { track } }, elapsedSec) {
    return ["lat", "lng", "altitudeM"].map((name) => {
        const column = emptyColumn(elapsedSec);
        track.timeSec.forEach((timeSec, index) => {
            if (Math.round(timeSec) <= elapsedSec) column[Math.round(timeSec)] = track[name][index] ?? NaN;
        });
        return [name, column];
    });
}

function sensorColumns({ readings, holds }, elapsedSec) {
    return Object.entries(readings).map(([name, series]) => {
        const column = emptyColumn(elapsedSec);
        for (const { timeSec, value } of series) column.fill(value ?? NaN, timeSec, timeSec + READING_LIFE_SEC);
        for (const { startSec, endSec } of holds) column.fill(NaN, startSec + 1, endSec);
        return [name, column];
    });
}

/** The sample columns of a draft: a row for each second that has a fix, a reading or a press. */
export default function toSamples(recording, elapsedSec) {
    const columns = [...gpsColumns(recording, elapsedSec), ...sensorColumns(recording, elapsedSec)].filter(
        ([, column]) => !column.every(Number.isNaN),
    );
    if (columns.length === 0) return null;

    const pressed = new Set([
        ...recording.stageStarts,
        ...recording.laps.map((lap) => lap.startSec),
        ...recording.holds.flatMap((hold) => [hold.startSec, hold.endSec]),
        elapsedSec,
    ]);
    const hasRow = (second) => pressed.has(second) || columns.some((entry) => !Number.isNaN(entry[1][second]));
    const timeSec = emptyColumn(elapsedSec)
        .map((_, second) => second)
        .filter(hasRow);
    const samples = { timeSec };
    for (const [name, column] of columns) samples[name] = timeSec.map((second) => column[second]);
    if (samples.lat) samples.distanceM = timeSec.map((second) => distanceAt(recording, second));
    return samples;
}
