import Route from "lucide-react-native/icons/route";

import useRoutes from "../../hooks/routes/useRoutes.js";
import Band from "../common/Band.js";
import Button from "../common/Button.js";
import Loaded from "../common/Loaded.js";
import RouteRow from "./RouteRow.js";

const EMPTY = {
    icon: Route,
    title: "No routes yet",
    message: "Draw one on the map, reuse a past activity, or import a GPX or FIT file.",
};

/** `compact` suits a sheet. */
export default function RouteList({ onChoose, compact = false }) {
    const routes = useRoutes();
    const rows = routes.data.map((route) => (
        <RouteRow key={route.id} route={route} chevron={!compact} onPress={() => onChoose(route)} />
    ));

    return (
        <Loaded result={routes} empty={EMPTY} compact={compact}>
            {() => (
                <>
                    {compact ? rows : <Band flush>{rows}</Band>}
                    {routes.hasMore && <Button label="Show older routes" variant="plain" onPress={routes.loadMore} />}
                </>
            )}
        </Loaded>
    );
}
