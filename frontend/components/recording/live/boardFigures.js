import { detailsDistanceM, strengthTotals } from "../../../../shared/recording/details.js";
import { hardestSends } from "../../../../shared/recording/grades.js";
import { liveDetailsKind } from "../../../../shared/recording/recording.js";
import { completedExercises } from "../../../../shared/recording/strength.js";
import { SPORTS } from "../../../../shared/sports.js";
import { inUnit, weightUnit } from "../../../../shared/units/conversions.js";
import { distanceParts, formatDuration, formatNumber, tempoParts } from "../../../../shared/units/format.js";

const distanceOf = (distanceM, units, sport) => ({
    label: "Distance",
    term: "distance",
    ...distanceParts(distanceM, units, sport),
});

const BY_KIND = {
    exercises({ details }, figures, units) {
        const { sets, volumeKg } = strengthTotals(completedExercises(details?.exercises ?? []));
        const unit = weightUnit(units);
        return [
            { label: "Sets done", term: "sets", value: sets },
            { label: "Volume", term: "liftedVolume", value: formatNumber(inUnit(volumeKg, unit)), unit: unit.label },
        ];
    },
    climbs({ details }) {
        const climbs = details?.climbs ?? [];
        return [
            { label: "Sends", term: "sends", value: climbs.filter((climb) => climb.sent).length },
            { label: "Hardest", term: "hardestSend", value: hardestSends(climbs).at(-1)?.grade },
        ];
    },
    pool({ details }, { whole }) {
        // A swimmer counts in the pool's own unit.
        const units = details?.pool.unit === "yd" ? "imperial" : "metric";
        const distanceM = detailsDistanceM(details) ?? 0;
        return [distanceOf(distanceM, units, "swimming"), tempoParts("swimming", distanceM / whole.movingSec, units)];
    },
    stations: ({ stages }, { stage }) => [
        { label: "Split", term: "stageTime", value: formatDuration(stage.movingSec) },
        { label: "Part", value: `${stage.index + 1}/${stages.length}` },
    ],
};

/** The two large figures under the timer, as Stat's props. Indoors, where nothing is counted, there are none. */
export function leadFigures(recording, figures, units) {
    const kind = liveDetailsKind(recording);
    if (kind) return BY_KIND[kind](recording, figures, units);
    if (recording.setup.indoor) return [];
    const { sport, speedMps, stage, whole } = figures;
    return [
        distanceOf((stage ?? whole).distanceM, units, sport),
        { ...tempoParts(sport, speedMps, units), term: "currentTempo" },
    ];
}

/** The average pace or speed, and then that of the lap or, in a triathlon, the distance of all legs. */
export function averageFigures({ setup }, { sport, whole, lap, stage }, units) {
    if (setup.indoor || SPORTS[sport].tempo === null) return [];
    const tempoOver = (span, label) => ({ ...tempoParts(sport, span.distanceM / span.movingSec, units), label });
    return [
        tempoOver(stage ?? whole, "Average"),
        stage ? { ...distanceOf(whole.distanceM, units), label: "All legs" } : tempoOver(lap, "Lap"),
    ];
}
