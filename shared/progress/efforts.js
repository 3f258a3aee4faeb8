// What an activity offers to the records, as { [record key]: { value, text? } }.
import countedLegs from "../activities/countedLegs.js";
import { sumOf } from "../analysis/numbers.js";
import { tidy } from "../input/readNumber.js";
import { triathlonOf } from "../races/triathlons.js";
import { RACE_PRESET } from "../recording/details.js";
import { gradeRank, hardestSends } from "../recording/grades.js";
import { SPORTS } from "../sports.js";
import { strongestEffort } from "./predictions.js";
import { lead, recordKey } from "./records.js";

const LEAST_CLIMB_M = 20;

function legEfforts({ sport, distanceM, elevGainM, best }, { indoor, assisted }) {
    if (!SPORTS[sport]?.tempo || sport === "other" || (sport === "cycling" && assisted)) return [];
    const each = (kind, values) => Object.entries(values).map(([of, value]) => [recordKey(sport, kind, of), value]);
    // A trainer's power is real, but its speed and hills are whatever its software says.
    if (sport === "cycling" && indoor) return each("power", best.powerW);
    return [
        ...each("fastest", best.fastestSec),
        ...each("power", best.powerW),
        [recordKey(sport, "longest"), distanceM],
        [recordKey(sport, "ascent"), elevGainM >= LEAST_CLIMB_M ? elevGainM : null],
    ];
}

const liftEfforts = (exercises) =>
    exercises.flatMap(({ name, sets }) =>
        sets
            .filter(({ reps }) => reps > 0)
            .map(({ reps, weightKg }) => [
                recordKey("strength", weightKg ? "lift" : "reps", tidy(name)),
                weightKg || reps,
                name,
            ]),
    );

const climbEfforts = (climbs) =>
    hardestSends(climbs).map((climb) => [
        recordKey("climbing", "grade", climb.scale),
        gradeRank(climb) + 1,
        climb.grade,
    ]);

const stationName = ({ kind, name }) => (kind === "run" ? "Run" : name);
const stationSubject = (station) => `${station.distanceM ?? ""}:${tidy(stationName(station))}`;
const courseOf = (stations) => stations.map(stationSubject).join();

function stationEfforts(stations) {
    const timed = stations.filter(({ durationSec }) => durationSec > 0);
    const isFullRace = courseOf(timed) === courseOf(RACE_PRESET);
    return [
        [recordKey("fitnessRacing", "race"), isFullRace ? sumOf(timed, "durationSec") : null, "Full race"],
        ...timed.map((station) => [
            recordKey("fitnessRacing", "station", stationSubject(station)),
            station.durationSec,
            stationName(station),
        ]),
    ];
}

function triathlonEfforts({ elapsedSec, assisted }, legs) {
    const standard = !assisted && triathlonOf(legs.filter((leg) => leg.sport !== "transition"));
    return standard ? [[recordKey("triathlon", "race", standard.distanceM), elapsedSec, standard.label]] : [];
}

const recordLegs = (activity) => (activity.excludeFromRecords ? [] : countedLegs(activity));

export function effortsOf(activity) {
    const legs = recordLegs(activity);
    if (legs.length === 0) return {};
    const { exercises = [], climbs = [], stations = [] } = activity.details ?? {};
    const offered = [
        ...legs.flatMap((leg) => legEfforts(leg, activity)),
        ...triathlonEfforts(activity, legs),
        ...liftEfforts(exercises),
        ...climbEfforts(climbs),
        ...stationEfforts(stations),
    ];

    const efforts = {};
    for (const [key, value, text] of offered) {
        const isBest = value > 0 && (!efforts[key] || lead(key, value, efforts[key].value) > 0);
        if (isBest) efforts[key] = { value, ...(text && { text }) };
    }
    return efforts;
}

/** The stretch of running in an activity that predicts the fastest races, or null. A whole run is such a stretch. */
export function runEffortOf(activity) {
    const runs = recordLegs(activity).filter((leg) => leg.sport === "running");
    const stretches = runs.flatMap((leg) => [[leg.distanceM, leg.durationSec], ...Object.entries(leg.best.fastestSec)]);
    const efforts = stretches.map(([metres, timeSec]) => ({ distanceM: Number(metres), timeSec }));
    return strongestEffort(efforts);
}
