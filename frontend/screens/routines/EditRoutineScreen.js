import { useState } from "react";
import Loaded from "../../components/common/Loaded.js";
import FormScreen from "../../components/forms/FormScreen.js";
import RoutineForm from "../../components/routines/RoutineForm.js";
import useRoutines from "../../hooks/routines/useRoutines.js";

export default function EditRoutineScreen({ route }) {
    const routines = useRoutines();
    // The form outlives its routine, so that it can close itself after a deletion.
    const [routine, setRoutine] = useState(null);
    const found = routines.data.find(({ id }) => id === route.params.routineId);
    if (found && found.editedAt !== routine?.editedAt) setRoutine(found);

    if (routine) return <RoutineForm routine={routine} />;
    return (
        <FormScreen noun="routine">
            <Loaded result={{ ...routines, data: null }} empty={{ title: "This routine has been deleted" }} />
        </FormScreen>
    );
}
