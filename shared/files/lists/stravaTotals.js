import { readNumber, tidy } from "../../input/readNumber.js";
import FileError from "../FileError.js";

const [SLOWEST_MPS, FASTEST_MPS] = [0.1, 40];
// Strava cuts its kilometres off after two decimals.
const ROUNDING_M = 11;

function meaningsOf(cell) {
    if (/^[\d.]+e[+-]?\d+$/i.test(cell)) return [Number(cell)];
    const { numbers, word } = readNumber(tidy(cell));
    return word ? [] : numbers;
}

const metresOf = (cell) => meaningsOf(cell).flatMap((number) => [number, number * 1000]);

function onlyOne(numbers, figure, cell) {
    if (new Set(numbers).size === 1) return numbers[0];
    throw new FileError(`Its ${figure}, "${cell}", is not clear as a number or in its unit.`);
}

const secondsOf = (cell) => cell && onlyOne(meaningsOf(cell).filter(Number.isInteger).slice(-1), "time", cell);

/**
 * Strava gives a distance twice: in metres, and as the athlete's language writes kilometres, or a swim's metres. So
 * the metres are the reading that both cells bear out. With one cell, they are the reading that makes a human speed.
 */
function distanceOf(cells, seconds) {
    if (cells.every((cell) => meaningsOf(cell)[0] === 0)) return null;
    const isPossible = (metres) => metres <= FASTEST_MPS * seconds;
    const isIn = (metres) => (cell) => metresOf(cell).some((other) => Math.abs(other - metres) < ROUNDING_M);
    const readings =
        cells.length > 1
            ? cells
                  .flatMap(meaningsOf)
                  .filter((metres) => isPossible(metres) && cells.every(isIn(metres)))
                  .sort((a, b) => a - b)
                  .slice(-1)
            : metresOf(cells[0]).filter((metres) => isPossible(metres) && metres >= SLOWEST_MPS * seconds);
    return onlyOne(readings, "distance", cells[0]);
}

/** The totals of a row, given as the cells of each column that are not empty. */
export default function stravaTotals({ elapsed, moving, distance, gain: [gain] }) {
    const elapsedSec = secondsOf(elapsed[0]) || secondsOf(moving[0]);
    if (!elapsedSec) return {};
    // As Strava writes it, "152.125" has decimals. After a spreadsheet, which drops the ".0" of a time, it may not.
    const gains = gain && (/\.0$/.test(moving[0]) && gain >= 0 ? [Number(gain)] : meaningsOf(gain));
    return {
        elapsedSec,
        movingSec: secondsOf(moving[0]),
        distanceM: distanceOf(distance, elapsedSec),
        elevGainM: gain && onlyOne(gains, "elevation gain", gain),
    };
}
