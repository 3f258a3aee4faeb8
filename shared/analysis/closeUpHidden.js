import { mapColumns } from "../samples/columns.js";

const RUNNING_TOTALS = ["timeSec", "movingSec", "distanceM"];

/**
 * The timeline without its hidden samples, or null when none is left. Time and distance stand still across each cut,
 * so nothing tells how long the hidden stretch was.
 */
export default function closeUpHidden({ hidden, ...timeline }) {
    const kept = [];
    hidden.forEach((isHidden, index) => isHidden || kept.push(index));
    if (kept.length === 0) return null;
    return mapColumns(timeline, (column, name) => {
        if (!RUNNING_TOTALS.includes(name)) return Float64Array.from(kept, (index) => column[index]);
        let total = 0;
        return Float64Array.from(kept, (index) => {
            if (index > 0 && !hidden[index - 1]) total += column[index] - column[index - 1];
            return total;
        });
    });
}
