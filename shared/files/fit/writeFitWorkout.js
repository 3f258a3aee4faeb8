import { SPORTS } from "../../sports.js";
import createFitWriter, { INTENSITIES, fitSportOf } from "./fitWriter.js";
import { fitTargetOf } from "./workoutTargets.js";

const DURATION = { time: 0, distance: 1, open: 5, repeat: 6 };

function durationOf({ durationSec, distanceM }) {
    if (durationSec) return { durationType: DURATION.time, durationValue: durationSec * 1000 };
    if (distanceM) return { durationType: DURATION.distance, durationValue: distanceM * 100 };
    return { durationType: DURATION.open };
}

/** FIT lists steps flat, with each repeat as a step of its own that points back at its first. */
function addSteps(steps, fitSteps) {
    for (const step of steps) {
        if (step.kind === "repeat") {
            const first = fitSteps.length;
            addSteps(step.steps, fitSteps);
            fitSteps.push({ durationType: DURATION.repeat, durationValue: first, targetValue: step.times });
        } else {
            fitSteps.push({ ...durationOf(step), ...fitTargetOf(step), intensity: INTENSITIES[step.kind] });
        }
    }
    return fitSteps;
}

/** A workout, in the shape that workoutTargets.js describes, as a FIT file. Watches tell files apart by `createdAt`. */
export default function writeFitWorkout({ name, sport, steps }, createdAt) {
    const writer = createFitWriter("workout", createdAt);
    const fitSteps = addSteps(steps, []);
    const indoor = SPORTS[sport].places[0] === "indoor";
    writer.write("workout", { name, ...fitSportOf({ sport, indoor }), stepCount: fitSteps.length });
    fitSteps.forEach((step, index) => writer.write("workout_step", { ...step, index }));
    return writer.close();
}
