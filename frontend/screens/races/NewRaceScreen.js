import RaceForm from "../../components/races/RaceForm.js";

export default function NewRaceScreen() {
    return <RaceForm race={null} />;
}
