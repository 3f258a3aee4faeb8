import Loaded from "../../components/common/Loaded.js";
import FormScreen from "../../components/forms/FormScreen.js";
import RaceForm from "../../components/races/RaceForm.js";
import { RACE_IS_GONE } from "../../components/races/raceWords.js";
import useRace from "../../hooks/races/useRace.js";

export default function EditRaceScreen({ route }) {
    const race = useRace(route.params.raceId);
    if (race.data) return <RaceForm race={race.data} />;
    return (
        <FormScreen noun="race">
            <Loaded result={race} empty={RACE_IS_GONE} />
        </FormScreen>
    );
}
