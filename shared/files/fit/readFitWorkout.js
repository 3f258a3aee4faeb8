import { kindOfIntensity } from "../drafts/lapZones.js";
import sportFromWords from "../sportFromWords.js";
import { targetOfFitStep } from "./workoutTargets.js";

const TIMED = ["time", "time_only", "repetition_time"];

function plainStep(step) {
    const { duration_type: type, duration_value: value } = step;
    return {
        kind: kindOfIntensity(step.intensity) ?? "interval",
        durationSec: TIMED.includes(type) && value > 0 ? value / 1000 : null,
        distanceM: type === "distance" && value > 0 ? value / 100 : null,
        ...targetOfFitStep(step),
    };
}

/** A workout file's workout, in the shape that workoutTargets.js describes; null if it has no steps. */
export default function readFitWorkout({ workout: [workout = {}], workout_step: fitSteps }) {
    const placed = [];
    fitSteps.forEach((fitStep, order) => {
        if (!/^repeat_until/.test(fitStep.duration_type)) {
            placed.push({ index: fitStep.message_index?.value ?? order, step: plainStep(fitStep) });
            return;
        }
        // A repeat comes after its steps and points back at the first. One that ends on a condition runs once.
        const first = placed.findIndex(({ index }) => index >= fitStep.duration_value);
        if (first < 0) return;
        const times = (fitStep.duration_type === "repeat_until_steps_cmplt" && fitStep.target_value) || 1;
        const block = placed.splice(first);
        placed.push({ index: block[0].index, step: { kind: "repeat", times, steps: block.map(({ step }) => step) } });
    });
    if (placed.length === 0) return null;
    const { sport } = sportFromWords(workout.sport, workout.sub_sport);
    return { name: workout.wkt_name?.trim() || "Workout", sport, steps: placed.map(({ step }) => step) };
}
