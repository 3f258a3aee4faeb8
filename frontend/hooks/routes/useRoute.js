import useListedDocument from "../data/useListedDocument.js";
import useAthlete from "../session/useAthlete.js";
import useRoutes from "./useRoutes.js";

export default function useRoute(routeId) {
    const { id: uid } = useAthlete();
    const listed = useRoutes().data.find(({ id }) => id === routeId);
    return useListedDocument(routeId ? `users/${uid}/routes/${routeId}` : null, listed);
}
