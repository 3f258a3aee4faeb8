import { memo } from "react";

import { distanceUnit, elevationUnit, inUnit, roundTo } from "../../../shared/units/conversions.js";
import { formatQuantity } from "../../../shared/units/format.js";
import useUnits from "../../hooks/session/useUnits.js";
import { mapColors } from "../../theme/mapLook.js";
import LineChart from "../charts/LineChart.js";
import Band from "../common/Band.js";

const SERIES = [{ key: "height", label: "Elevation", color: mapColors.route, area: true }];

/** `onScrub` gets the `{ share }` of the route that lies before the finger, then null. */
function RouteProfile({ route: { profileM, distanceM }, onScrub }) {
    const units = useUnits();
    const [along, up] = [distanceUnit(units), elevationUnit(units)];
    const data = profileM.map((heightM, step) => {
        const share = step / (profileM.length - 1);
        return { x: inUnit(distanceM * share, along), height: inUnit(heightM, up), share };
    });

    return (
        <Band title="Elevation" term="routeClimb">
            <LineChart
                label="Elevation along the route"
                data={data}
                series={SERIES}
                height={150}
                formatX={(x) => `${roundTo(x, 1)} ${along.label}`}
                formatValue={(height) => formatQuantity(height, up.label)}
                onScrub={onScrub}
            />
        </Band>
    );
}

export default memo(RouteProfile);
