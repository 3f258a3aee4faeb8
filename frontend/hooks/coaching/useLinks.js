import { openLinksAsAthlete, openLinksAsCoach } from "../../../shared/queries/coaching.js";
import useQuery from "../data/useQuery.js";
import useAthlete from "../session/useAthlete.js";

/** The invited and active links in which the user is the "coach" or the "athlete". */
export default function useLinks(role) {
    return useQuery((role === "coach" ? openLinksAsCoach : openLinksAsAthlete)({ uid: useAthlete().id }));
}
