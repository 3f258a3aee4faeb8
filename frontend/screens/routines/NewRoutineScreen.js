import { useState } from "react";
import newId from "../../../backend/data/newId.js";
import { routineFromStarter } from "../../../shared/routines/routines.js";
import RoutineForm from "../../components/routines/RoutineForm.js";

export default function NewRoutineScreen({ route }) {
    const [routine] = useState(() => routineFromStarter(route.params?.starter, newId));
    return <RoutineForm routine={routine} />;
}
