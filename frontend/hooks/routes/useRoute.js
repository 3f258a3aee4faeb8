import useDocument from "../data/useDocument.js";
import useAthlete from "../session/useAthlete.js";
import useRoutes from "./useRoutes.js";

/** One route, as useDocument gives it. The list is asked first, because its stored copy is what works offline. */
export default function useRoute(routeId) {
    const { id: uid } = useAthlete();
    const routes = useRoutes();
    const listed = routes.data.find((route) => route.id === routeId);
    const isListLoading = Boolean(routeId) && routes.status === "loading";
    const single = useDocument(routeId && !listed && !isListLoading ? `users/${uid}/routes/${routeId}` : null);
    return listed || isListLoading ? { data: listed ?? null, status: routes.status, retry: routes.retry } : single;
}
