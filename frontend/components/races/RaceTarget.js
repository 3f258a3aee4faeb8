import { racePredictionSec, targetLegs } from "../../../shared/races/races.js";
import { SPORTS } from "../../../shared/sports.js";
import { formatDuration, formatTempo, tempoParts } from "../../../shared/units/format.js";
import usePredictions from "../../hooks/progress/usePredictions.js";
import useUnits from "../../hooks/session/useUnits.js";
import AppText from "../common/AppText.js";
import DataTable from "../common/DataTable.js";
import StatGrid from "../common/StatGrid.js";
import { againstTarget } from "./raceWords.js";

const LEG_COLUMNS = [
    { key: "leg", label: "Leg" },
    { key: "time", label: "Typical split" },
    { key: "tempo", label: "Needs", term: "targetPace" },
];

function neededTempo({ sport, distanceM, timeSec }, units) {
    const tempo = tempoParts(sport, distanceM / timeSec, units);
    return { ...tempo, label: `${tempo.label} needed`, term: "targetPace" };
}

/** The target time, the pace that it needs, and the prediction where there is one. */
export default function RaceTarget({ race }) {
    const units = useUnits();
    const predictedSec = racePredictionSec(race, usePredictions().data);
    const legs = targetLegs(race);
    const stats = [
        race.targetSec && { label: "Target", value: formatDuration(race.targetSec) },
        legs.length === 1 && neededTempo(legs[0], units),
        predictedSec && {
            label: "Predicted",
            term: "predictions",
            value: formatDuration(predictedSec),
            ...againstTarget(predictedSec, race),
        },
    ];
    const rowOf = ({ sport, distanceM, timeSec }) => ({
        leg: SPORTS[sport].noun,
        time: formatDuration(timeSec),
        tempo: formatTempo(sport, distanceM / timeSec, units),
    });

    return (
        <>
            {stats.some(Boolean) && <StatGrid stats={stats} columns={3} />}
            {legs.length > 1 && <DataTable label="Target by leg" columns={LEG_COLUMNS} rows={legs.map(rowOf)} />}
            {!race.targetSec && (
                <AppText variant="caption" color="muted">
                    No target time yet. Edit the race to set one.
                </AppText>
            )}
        </>
    );
}
