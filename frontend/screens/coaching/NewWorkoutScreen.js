import { useState } from "react";
import { WORKOUT_SPORTS } from "../../../shared/coaching/workoutSchema.js";
import WorkoutBuilder from "../../components/coaching/builder/WorkoutBuilder.js";
import AssignSheet from "../../components/coaching/plans/AssignSheet.js";
import Button from "../../components/common/Button.js";
import FieldRow from "../../components/forms/FieldRow.js";
import useWorkoutBuilder from "../../hooks/coaching/useWorkoutBuilder.js";
import useAthlete from "../../hooks/session/useAthlete.js";
import keepAsTemplate from "../../logic/coaching/keepAsTemplate.js";

export default function NewWorkoutScreen({ route }) {
    const { sports, isCoach } = useAthlete();
    const sport = sports.find((id) => WORKOUT_SPORTS.includes(id)) ?? "running";
    const form = useWorkoutBuilder({ name: "", sport, notes: "", steps: [] }, keepAsTemplate);
    const [built, setBuilt] = useState(null);

    const footer = (
        <FieldRow>
            <Button variant="secondary" label="Save template" {...form.saveButton} />
            <Button
                label={isCoach ? "Assign" : "Schedule"}
                onPress={() => form.handleSubmit((workout) => setBuilt(workout))()}
            />
        </FieldRow>
    );
    return (
        <WorkoutBuilder title="New workout" form={form} footer={footer}>
            <AssignSheet
                offersTemplate
                workout={built}
                athleteId={route.params?.athleteId}
                date={route.params?.date}
                onAssigned={form.close}
                onClose={() => setBuilt(null)}
            />
        </WorkoutBuilder>
    );
}
