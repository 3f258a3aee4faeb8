import { useState } from "react";
import TemplateSheet from "../workouts/TemplateSheet.js";
import AssignSheet from "./AssignSheet.js";

/** Asks which workout, and then for when and whom. */
export default function PlanWorkoutSheets({ open, athleteId, onClose }) {
    const [workout, setWorkout] = useState(null);
    return (
        <>
            <TemplateSheet
                open={open}
                title="Choose a workout"
                builderParams={athleteId && { athleteId }}
                onChoose={setWorkout}
                onClose={onClose}
            />
            <AssignSheet workout={workout} athleteId={athleteId} onClose={() => setWorkout(null)} />
        </>
    );
}
