import keepOnPhone from "../../../backend/offline/keepOnPhone.js";
import { routesPage } from "../../../shared/queries/routes.js";
import DrawRoute from "../../screens/routes/DrawRoute.js";
import RouteDetail from "../../screens/routes/RouteDetail.js";
import RouteFromActivity from "../../screens/routes/RouteFromActivity.js";
import Routes from "../../screens/routes/Routes.js";

export default {
    routes: [
        { name: "Routes", component: Routes, path: "routes" },
        { name: "DrawRoute", component: DrawRoute, path: "routes/draw", composer: true },
        { name: "RouteDetail", component: RouteDetail, path: "routes/:routeId" },
        {
            name: "RouteFromActivity",
            component: RouteFromActivity,
            path: "activities/:activityId/route",
            composer: true,
        },
    ],
    whileSignedIn: [keepOnPhone(routesPage)],
};
