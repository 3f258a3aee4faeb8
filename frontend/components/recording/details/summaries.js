// For each kind of details: its headline `stats`, and the `table` below them, of which a Feed card shows `cardRows`.
import { sum } from "../../../../shared/arithmetic.js";
import { detailsDistanceM, strengthTotals } from "../../../../shared/recording/details.js";
import { GRADE_SCALES, hardestSends } from "../../../../shared/recording/grades.js";
import { inUnit, roundTo, UNITS, weightUnit } from "../../../../shared/units/conversions.js";
import { formatDuration, formatNumber, formatQuantity, paceParts } from "../../../../shared/units/format.js";
import setWords from "./setWords.js";

const heavierFirst = (first, second) => second.weightKg - first.weightKg || second.reps - first.reps;

const secondsOf = (rows) => sum(rows, (row) => row.durationSec);

/** A line for each set, with equal neighbours folded into one. */
function setLines(sets, units) {
    const runs = [];
    for (const words of sets.map((set) => setWords(set, units))) {
        if (runs.at(-1)?.words === words) runs.at(-1).count += 1;
        else runs.push({ words, count: 1 });
    }
    return runs.map(({ words, count }) => (count > 1 ? `${count} sets of ${words}` : words)).join("\n");
}

function exercises(rows, { units, compact }) {
    const { sets, reps, volumeKg } = strengthTotals(rows);
    const unit = weightUnit(units);
    const shown = (all) => (compact ? [...all].sort(heavierFirst).slice(0, 1) : all);
    return {
        stats: [
            { label: "Sets", value: sets, term: "sets" },
            { label: "Reps", value: formatNumber(reps), term: "sets" },
            volumeKg > 0 && {
                label: "Volume",
                value: formatNumber(inUnit(volumeKg, unit)),
                unit: unit.label,
                term: "liftedVolume",
            },
        ],
        cardRows: 3,
        table: {
            label: "Exercises",
            columns: [
                { key: "name", label: "Exercise", flex: 3 },
                { key: "count", label: "Sets" },
                { key: "sets", label: compact ? "Best set" : "Lifted", flex: 3 },
            ],
            rows: rows.map((row) => ({
                name: row.name,
                count: row.sets.length,
                sets: setLines(shown(row.sets), units),
            })),
        },
    };
}

function climbs(rows) {
    const hardest = hardestSends(rows).map((climb) => climb.grade);
    return {
        stats: [
            { label: "Climbs", value: rows.length },
            { label: "Sent", value: rows.filter((climb) => climb.sent).length, term: "sends" },
            { label: "Hardest", value: hardest.join(" · ") || null, term: "hardestSend" },
        ],
        table: {
            label: "Climbs",
            columns: [
                { key: "grade", label: "Grade" },
                { key: "scale", label: "Scale", align: "left" },
                { key: "attempts", label: "Attempts" },
                { key: "result", label: "Result" },
            ],
            rows: rows.map((climb) => ({
                ...climb,
                scale: GRADE_SCALES[climb.scale]?.label,
                result: climb.sent ? "Sent" : "Not sent",
            })),
        },
    };
}

function stations(rows, { units }) {
    const runs = rows.filter((row) => row.kind === "run");
    const runSpeedMps = detailsDistanceM({ stations: runs }) / secondsOf(runs.filter((run) => run.distanceM));
    return {
        stats: [
            { label: "Runs", value: formatDuration(secondsOf(runs)), term: "raceSplits" },
            { label: "Stations", value: formatDuration(secondsOf(rows) - secondsOf(runs)), term: "raceSplits" },
            { label: "Run pace", ...paceParts(runSpeedMps, units), term: "pace" },
        ],
        table: {
            label: "Runs and stations",
            columns: [
                { key: "name", label: "Part", flex: 2 },
                { key: "distance", label: "Distance" },
                { key: "time", label: "Split" },
            ],
            rows: rows.map(({ name, distanceM, durationSec }) => ({
                name,
                distance: formatQuantity(distanceM, "m"),
                time: formatDuration(durationSec),
            })),
        },
    };
}

function pool({ lengthM, unit, lengths }, { compact }) {
    const length = inUnit(lengthM, UNITS[unit]);
    return {
        stats: [
            { label: "Pool", value: roundTo(length, 2), unit, term: "poolLengths" },
            { label: "Lengths", value: formatNumber(lengths), term: "poolLengths" },
            !compact && { label: "Swum", value: formatNumber(length * lengths), unit, term: "poolLengths" },
        ],
    };
}

export default { exercises, climbs, stations, pool };
