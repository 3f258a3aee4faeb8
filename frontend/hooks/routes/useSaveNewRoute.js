import { useNavigation } from "@react-navigation/native";

import saveRoute from "../../../backend/routes/saveRoute.js";
import useLeaveGuard from "../useLeaveGuard.js";

/** Guards a screen that makes a route while it is `dirty`. The returned function saves the route and opens it. */
export default function useSaveNewRoute(dirty) {
    const navigation = useNavigation();
    const allowLeave = useLeaveGuard(dirty);

    return async (route) => {
        const routeId = await saveRoute(route);
        allowLeave();
        navigation.replace("RouteDetail", { routeId });
    };
}
