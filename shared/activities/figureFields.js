import { distanceField, durationField, elevationField, numberField } from "../input/fields.js";
import { SPORTS } from "../sports.js";

/** Every figure that a manual entry can have. A swim has its own distance because it is typed in another unit. */
export const figureFields = (units) => ({
    movingSec: { label: "Time", ...durationField({ required: true }) },
    distanceM: { label: "Distance", ...distanceField(units) },
    elevGainM: { label: "Elevation gain", ...elevationField(units) },
    avgHr: { label: "Average heart rate", ...numberField({ unit: "bpm", min: 30, max: 240 }) },
    avgPowerW: { label: "Average power", ...numberField({ unit: "W", min: 1, max: 2000 }) },
    kcal: { label: "Calories", ...numberField({ unit: "kcal", min: 1, max: 50_000 }) },
    swimSec: { label: "Swim time", ...durationField({ required: true }) },
    swimM: { label: "Swim distance", ...distanceField(units, { sport: "swimming", max: 200_000 }) },
    t1Sec: { label: "T1", ...durationField({ min: 0, max: 3 * 3600 }) },
    bikeSec: { label: "Bike time", ...durationField({ required: true }) },
    bikeM: { label: "Bike distance", ...distanceField(units) },
    t2Sec: { label: "T2", ...durationField({ min: 0, max: 3 * 3600 }) },
    runSec: { label: "Run time", ...durationField({ required: true }) },
    runM: { label: "Run distance", ...distanceField(units) },
});

/** The figures that a sport asks for, in order. Where pool lengths or stations tell the distance, it is not asked. */
export function askedFigures({ sport, indoor }, hasDetailsDistance) {
    if (sport === "triathlon") return ["swimSec", "swimM", "bikeSec", "bikeM", "runSec", "runM", "t1Sec", "t2Sec"];
    const coversGround = Boolean(SPORTS[sport].tempo);
    return [
        "movingSec",
        coversGround && !hasDetailsDistance && (sport === "swimming" ? "swimM" : "distanceM"),
        !indoor && !["swimming", "paddling"].includes(sport) && "elevGainM",
        "avgHr",
        sport === "cycling" && "avgPowerW",
        "kcal",
    ].filter(Boolean);
}

export const TRIATHLON_DISTANCES = [
    { label: "Sprint", figures: { swimM: 750, bikeM: 20_000, runM: 5000 } },
    { label: "Standard", figures: { swimM: 1500, bikeM: 40_000, runM: 10_000 } },
    { label: "Middle", figures: { swimM: 1900, bikeM: 90_000, runM: 21_097 } },
    { label: "Long", figures: { swimM: 3800, bikeM: 180_000, runM: 42_195 } },
];
