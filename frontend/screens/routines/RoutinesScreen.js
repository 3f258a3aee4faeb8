import ListChecks from "lucide-react-native/icons/list-checks";
import { ROUTINE_KINDS } from "../../../shared/routines/routines.js";
import Banner from "../../components/common/Banner.js";
import Loaded from "../../components/common/Loaded.js";
import Screen from "../../components/common/Screen.js";
import NewRoutineButton from "../../components/routines/NewRoutineButton.js";
import RoutineGroup from "../../components/routines/RoutineGroup.js";
import useRoutines from "../../hooks/routines/useRoutines.js";

const EMPTY = {
    icon: ListChecks,
    title: "No routines yet",
    message: "Make a checklist for before or after a race, from a starter list or from scratch.",
};

export default function RoutinesScreen() {
    const routines = useRoutines();
    return (
        <Screen title="Routines" footer={<NewRoutineButton />}>
            <Loaded result={routines} empty={EMPTY}>
                {() => (
                    <>
                        {Object.entries(ROUTINE_KINDS).map(([kind, title]) => (
                            <RoutineGroup key={kind} title={title} routines={routines.ofKind(kind)} />
                        ))}
                        <Banner
                            inset
                            message="Tick items off on a race's page. On race day it is one tap from the Feed."
                        />
                    </>
                )}
            </Loaded>
        </Screen>
    );
}
