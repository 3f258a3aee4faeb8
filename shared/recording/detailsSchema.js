import { z } from "zod/v3";

// An editor holds null for a box left empty, and NaN for one whose text cannot be read.
const hasUnreadable = (value) =>
    Number.isNaN(value) || (value !== null && typeof value === "object" && Object.values(value).some(hasUnreadable));

const hasWeightAlone = ({ sets }) => sets.some((set) => set.reps === null && set.weightKg !== null);

const listed = (key, rows) => (rows.length > 0 ? { [key]: rows } : null);

export const withNames = (stations) =>
    stations.map((row) => ({ ...row, name: row.name.trim() || (row.kind === "run" ? "Run" : "Station") }));

function withoutBlanks(details) {
    if (details?.exercises) {
        const filled = details.exercises.map(({ name, sets }) => ({
            name,
            sets: sets.filter((set) => set.reps !== null),
        }));
        return listed(
            "exercises",
            filled.filter(({ sets }) => sets.length > 0),
        );
    }
    if (details?.stations)
        return listed("stations", withNames(details.stations.filter((row) => row.durationSec !== null)));
    if (details?.climbs) return listed("climbs", details.climbs);
    return details?.pool?.lengths > 0 ? details : null;
}

/** Turns what DetailsEditor holds into an activity's `details`. */
export const detailsSchema = z
    .any()
    .refine((details) => !hasUnreadable(details), "Correct the figures marked in red.")
    .refine((details) => !details?.exercises?.some(hasWeightAlone), "A set has a weight but no reps.")
    .refine((details) => !(details?.pool?.lengths > 0 && details.pool.lengthM === null), "Enter the pool's length.")
    .transform(withoutBlanks);
