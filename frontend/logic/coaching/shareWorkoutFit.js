import writeFitWorkout from "../../../shared/files/fit/writeFitWorkout.js";
import { getServices } from "../../state/services.js";
import shareBytes from "../files/shareBytes.js";

export default function shareWorkoutFit(workout) {
    return shareBytes(workout.name, "fit", writeFitWorkout(workout, getServices().clock.now()));
}
