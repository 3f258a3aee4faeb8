import { racePath } from "../../../shared/progress/paths.js";
import useListedDocument from "../data/useListedDocument.js";
import useAthlete from "../session/useAthlete.js";
import useRaces from "./useRaces.js";

export default function useRace(raceId) {
    const listed = useRaces().data.find(({ id }) => id === raceId);
    return useListedDocument(racePath(useAthlete().id, raceId), listed);
}
