import { racePath } from "../../../shared/progress/paths.js";
import useDocument from "../data/useDocument.js";
import useAthlete from "../session/useAthlete.js";
import useRaces from "./useRaces.js";

/** One race. It is taken from the list where possible, since the list has a stored copy for use offline. */
export default function useRace(raceId) {
    const races = useRaces();
    const uid = useAthlete().id;
    const listed = races.data.find(({ id }) => id === raceId);
    const single = useDocument(listed ? null : racePath(uid, raceId));
    return listed ? { ...races, data: listed } : single;
}
