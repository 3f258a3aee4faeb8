import { routesPage } from "../../../shared/queries/routes.js";
import usePagedQuery from "../data/usePagedQuery.js";
import useAthlete from "../session/useAthlete.js";

export default function useRoutes() {
    return usePagedQuery(routesPage({ uid: useAthlete().id }));
}
