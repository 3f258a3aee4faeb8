import { countOf } from "../../../shared/text/plurals.js";

const NOUNS = {
    activities: ["activity", "activities"],
    routes: ["route"],
    workouts: ["workout"],
    healthDays: ["health day"],
};

/** "12 activities, 1 route"; empty if an import added nothing. */
export default function describeAdded(added) {
    return Object.entries(NOUNS)
        .filter(([kind]) => added[kind] > 0)
        .map(([kind, nouns]) => countOf(added[kind], ...nouns))
        .join(", ");
}
